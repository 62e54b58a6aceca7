import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GradientPanel } from './GradientPanel';

/** A screen's navy top, which runs under the status bar. Pass it as a Screen's `hero`. */
export function GradientHeader({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <GradientPanel style={{ paddingTop: top }}>
      <StatusBar style={top > 0 ? 'light' : 'dark'} />
      <View className="gap-3 px-gutter pb-5 pt-3">{children}</View>
    </GradientPanel>
  );
}
