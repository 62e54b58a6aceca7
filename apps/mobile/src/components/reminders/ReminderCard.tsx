import type { Account } from '@back-and-neck/domain';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, ListRow, Notice, Toggle } from '@/components/ui';
import { useReminderSettings } from '@/lib/reminders/useReminderSettings';
import { PermissionNote } from './PermissionNote';
import { SlotPicker } from './SlotPicker';

export function ReminderCard({ account }: { account: Account }): ReactElement {
  const { save, saving, failure } = useReminderSettings();
  const { reminderEnabled, reminderSlot } = { ...account, ...saving };
  return (
    <Card flush>
      <ListRow
        icon={Bell}
        title="Daily reminder"
        detail="None on a day that’s done"
        trailing={
          <Toggle
            label="Daily reminder"
            value={reminderEnabled}
            onChange={(isOn) => save({ reminderEnabled: isOn })}
          />
        }
      />
      {(reminderEnabled || !!failure) && (
        <View className="gap-3 px-gutter pb-gutter">
          {reminderEnabled && (
            <SlotPicker value={reminderSlot} onChange={(slot) => save({ reminderSlot: slot })} />
          )}
          <PermissionNote isWanted={account.reminderEnabled} />
          {!!failure && <Notice tone="danger" text={failure} alert />}
        </View>
      )}
    </Card>
  );
}
