import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  text: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, tone, title, text, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-3 px-4 py-10">
      <IconTile icon={icon} tone={tone} large />
      <AppText variant="section" heading={2} className="text-center">
        {title}
      </AppText>
      <AppText color="muted" className="text-center">
        {text}
      </AppText>
      {action && <Button {...action} className="mt-1 min-w-40" />}
    </View>
  );
}
