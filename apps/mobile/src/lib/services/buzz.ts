import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A tap that can be felt through the floor. Not every device can give one. */
export function buzz(): void {
  impactAsync(ImpactFeedbackStyle.Heavy).catch(() => {});
}
