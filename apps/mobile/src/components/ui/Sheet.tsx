import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScrollArea } from './ScrollArea';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Leave it out to show the sheet for as long as it is mounted. */
  visible?: boolean;
  /** Pinned under the part that scrolls. */
  footer?: ReactNode;
  /** Takes the full height, so that it stays still when its content changes. */
  tall?: boolean;
  children: ReactNode;
}

/** A bottom sheet. The backdrop, Escape and Android's back button close it. */
export function Sheet({
  title,
  onClose,
  visible = true,
  footer,
  tall,
  children,
}: SheetProps): ReactElement | null {
  const { top, bottom } = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  if (!visible) return null;
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, { paddingTop: top + 24 }]}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          className="absolute inset-0 bg-ink/50"
        />
        <View
          onAccessibilityEscape={onClose}
          style={{ paddingBottom: bottom }}
          className={`mt-auto w-full max-w-column shrink self-center rounded-t-xl bg-white ${tall ? 'grow' : ''}`}
        >
          <View className="flex-row items-center gap-2 pl-gutter pr-1 pt-2">
            <AppText variant="title" heading={2} className="flex-1">
              {title}
            </AppText>
            <IconButton label="Close" icon={X} color="muted" onPress={onClose} />
          </View>
          <ScrollArea>
            <View className="gap-3 px-gutter pb-gutter pt-1">{children}</View>
          </ScrollArea>
          {footer && <View className="gap-2 px-gutter pb-gutter pt-2">{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
