import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, IconTile } from '@/components/ui';

interface PointProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

/** One item of a short list of reasons. */
export function Point({ icon, title, text }: PointProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} />
      <View className="flex-1">
        <AppText variant="row">{title}</AppText>
        <AppText variant="small" color="muted">
          {text}
        </AppText>
      </View>
    </View>
  );
}
