import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

export interface SheetMotionProps {
  style: ViewStyle;
  /** The part that can be pulled. */
  header: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

const RISE = 120;
const CLOSING_PULL = 80;

/** Lets a sheet rise into view, and close when its header is pulled down. */
export function SheetMotion({ style, header, onClose, children }: SheetMotionProps): ReactElement {
  const drop = useSharedValue(RISE);
  const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0)), [drop]);

  const pull = Gesture.Pan()
    .withTestId('sheet-pull')
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      drop.set(withTiming(0));
      if (translationY > CLOSING_PULL) onClose();
    });

  return (
    <Animated.View style={[style, dropped]}>
      {/* On Android a modal is a window of its own, and needs its own root for gestures. */}
      <GestureHandlerRootView style={{ flex: 0 }}>
        <GestureDetector gesture={pull}>
          <View collapsable={false}>
            <View className="mt-2 h-1 w-10 self-center rounded-full bg-line" />
            {header}
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      {children}
    </Animated.View>
  );
}
