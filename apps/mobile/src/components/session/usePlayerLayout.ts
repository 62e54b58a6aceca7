import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 760;
/** The bars, the buttons, the signs to stop and the timer's padding. */
const FIXED_HEIGHT = 300;
const UP_NEXT_HEIGHT = 56;

interface PlayerLayout {
  narrow: boolean;
  /** What comes next then moves into the bar. */
  short: boolean;
  ringSize: number;
  /** The clip gives way to everything else, since nobody is there to scroll. */
  roomForClip: number;
}

export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const safeHeight = height - top - bottom;
  const narrow = width < NARROW_WIDTH;
  const short = safeHeight < SHORT_HEIGHT;
  const ringSize = narrow ? 108 : 136;
  const roomForClip = safeHeight - FIXED_HEIGHT - ringSize - (short ? 0 : UP_NEXT_HEIGHT);
  return { narrow, short, ringSize, roomForClip };
}
