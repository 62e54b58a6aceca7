import { localDateOf, type ConsultSlot, type LocalDate } from '@back-and-neck/domain';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DayPicker } from '@/components/shared/bookings/DayPicker';
import { TimeGrid } from '@/components/shared/bookings/TimeGrid';
import { clockTime, dateAndTime } from '@/components/shared/dateWords';
import { AppText, Button, Card, IconTile } from '@/components/ui';

interface PhysioCardProps {
  name: string;
  slots: readonly ConsultSlot[];
  disabled: boolean;
  onPick: (slot: ConsultSlot) => void;
}

const dateOf = ({ startsAt }: ConsultSlot): LocalDate => localDateOf(new Date(startsAt));

export function PhysioCard({ name, slots, disabled, onPick }: PhysioCardProps): ReactElement {
  const [chosen, setChosen] = useState<LocalDate>();
  const dates = [...new Set(slots.map(dateOf))];
  const date = dates.find((offered) => offered === chosen) ?? dates[0];
  return (
    <Card role="group" aria-label={name}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={Stethoscope} tone="success" />
        <View className="flex-1">
          <AppText variant="label" heading={3}>
            {name}
          </AppText>
          <AppText variant="small" color="muted">
            Shown in your local time
          </AppText>
        </View>
      </View>
      {date && <DayPicker dates={dates} value={date} onChange={setChosen} />}
      <TimeGrid>
        {slots
          .filter((slot) => dateOf(slot) === date)
          .map((slot) => (
            <Button
              key={slot.id}
              label={clockTime(slot.startsAt)}
              spokenLabel={`Book ${dateAndTime(slot.startsAt)}`}
              variant="secondary"
              disabled={disabled}
              onPress={() => onPick(slot)}
            />
          ))}
      </TimeGrid>
    </Card>
  );
}
