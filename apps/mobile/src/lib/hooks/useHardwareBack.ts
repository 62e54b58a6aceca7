import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Offers Android's back button to `handle`, which returns true when it took it. */
export function useHardwareBack(handle: () => boolean): void {
  useEffect(() => BackHandler.addEventListener('hardwareBackPress', handle).remove, [handle]);
}
