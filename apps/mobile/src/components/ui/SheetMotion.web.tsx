import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SheetMotionProps } from './SheetMotion';

/** In a browser a sheet only fades, which keeps two large libraries out of the download. */
export function SheetMotion({ style, header, children }: SheetMotionProps): ReactElement {
  return (
    <View style={style}>
      {header}
      {children}
    </View>
  );
}
