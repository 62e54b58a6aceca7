import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Glyph } from './Glyph';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  large?: boolean;
}

export function IconTile({ icon, tone = 'info', large }: IconTileProps): ReactElement {
  const { fill, color } = TONES[tone];
  return (
    <View
      className={`items-center justify-center ${fill} ${large ? 'h-16 w-16 rounded-lg' : 'h-10 w-10 rounded-md'}`}
    >
      <Glyph icon={icon} color={color} size={large ? 30 : 20} />
    </View>
  );
}
