import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Divider(): ReactElement {
  return <View className="mx-gutter h-px bg-line/70" />;
}
