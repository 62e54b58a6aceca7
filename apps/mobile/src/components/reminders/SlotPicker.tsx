import { REMINDER_TIMES, type ReminderSlot } from '@back-and-neck/domain';
import type { ReactElement } from 'react';
import { SegmentedChoice } from '@/components/ui';

const SLOT_OPTIONS = [
  { value: 'morning', label: `Morning ${REMINDER_TIMES.morning}` },
  { value: 'midday', label: `Midday ${REMINDER_TIMES.midday}` },
  { value: 'evening', label: `Evening ${REMINDER_TIMES.evening}` },
] as const;

interface SlotPickerProps {
  value: ReminderSlot | null;
  onChange: (slot: ReminderSlot) => void;
}

export function SlotPicker(props: SlotPickerProps): ReactElement {
  return <SegmentedChoice label="Reminder time" options={SLOT_OPTIONS} {...props} />;
}
