import { AccessibilityInfo, type Text } from 'react-native';

export function moveFocusTo(text: Text): void {
  AccessibilityInfo.sendAccessibilityEvent(text, 'focus');
}
