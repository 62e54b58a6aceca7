import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { TONES, type Tone } from './tones';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Tag({ label, tone = 'info', icon }: TagProps): ReactElement {
  const { fill, color } = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 self-start rounded-sm px-2 py-1 ${fill}`}>
      {icon && <Glyph icon={icon} color={color} size={14} />}
      <AppText variant="caption" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
