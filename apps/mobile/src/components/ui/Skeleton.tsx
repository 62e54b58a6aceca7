import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Still blocks in the shape of what is loading, one for each height. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {heights.map((height, index) => (
        <View key={index} style={{ height }} className="rounded-lg bg-line/50" />
      ))}
    </View>
  );
}
