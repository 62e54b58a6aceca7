import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, Screen } from '@/components/ui';
import { leaveCallScreen } from './leave';

export function CallPage({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen
      title="Consultation"
      footer={<Button label="Back" variant="secondary" onPress={leaveCallScreen} />}
    >
      {children}
    </Screen>
  );
}

/** Why there is no call, and the way back. */
export function CallStop({
  children,
  ...reason
}: ComponentProps<typeof EmptyState> & { children?: ReactNode }): ReactElement {
  return (
    <CallPage>
      <View role="alert">
        <EmptyState {...reason} />
      </View>
      {children}
    </CallPage>
  );
}
