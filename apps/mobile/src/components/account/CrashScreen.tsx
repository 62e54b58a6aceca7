import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, Screen } from '@/components/ui';
import { reportCrash } from '@/lib/services/crash/crashReports';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);
  return (
    <View className="w-full max-w-column flex-1 self-center">
      <Screen title="Back & Neck">
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title="Something went wrong"
          text="Sorry, the app ran into a fault. Your plan and saved sessions are safe."
          action={{ label: 'Back to the app', onPress: retry }}
        />
      </Screen>
    </View>
  );
}
