import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { TONES, type Tone } from './tones';

interface StatTileProps {
  value: string;
  label: string;
  tone?: Tone;
}

/** Set several in a `flex-row flex-wrap gap-2` view. */
export function StatTile({ value, label, tone = 'plain' }: StatTileProps): ReactElement {
  return (
    <View accessible className={`grow basis-[4rem] rounded-md px-3 py-2.5 ${TONES[tone].fill}`}>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </View>
  );
}
