import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title?: string;
  text: string;
  onRetry: () => void;
}

export function ErrorState({ title = 'That didn’t load', text, onRetry }: ErrorStateProps): ReactElement {
  useAnnouncement(`${title}. ${text}`);
  return (
    <View role="status" aria-live="polite">
      <EmptyState
        icon={CloudAlert}
        tone="warning"
        title={title}
        text={text}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}
