import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { AppText, Button, Notice } from '@/components/ui';
import { askPushPermission, usePushPermission } from '@/lib/reminders/usePushPermission';

/** Says why a reminder can't come on this device. `isWanted` is whether reminders are on. */
export function PermissionNote({ isWanted }: { isWanted: boolean }): ReactElement | null {
  const permission = usePushPermission();
  if (permission === 'unavailable') {
    return (
      <AppText variant="small" color="muted">
        Reminders come on the phone app, not in the browser.
      </AppText>
    );
  }
  if (!isWanted || !permission || permission === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      text="Notifications are off for this app, so no reminder can come."
      alert
    >
      {permission === 'denied' ? (
        <Button label="Allow in Settings" variant="secondary" onPress={() => Linking.openSettings()} />
      ) : (
        <Button label="Allow notifications" variant="secondary" onPress={askPushPermission} />
      )}
    </Notice>
  );
}
