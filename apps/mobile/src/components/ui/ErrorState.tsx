import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  text: string;
  onRetry: () => void;
}

export function ErrorState({ title = 'That didn’t load', text, onRetry }: ErrorStateProps): ReactElement {
  return (
    <View aria-live="polite">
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
