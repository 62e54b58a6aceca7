import type { ReactElement } from 'react';
import { AppText, Button, Sheet } from '@/components/ui';
import { tellPlayer } from '@/lib/stores/player';
import { returnToToday } from './exits';

export function LeaveSheet({ onClose }: { onClose: () => void }): ReactElement {
  const closeThen = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Sheet title="Stop for now?" onClose={onClose}>
      <AppText>
        Finish later, and Today keeps your place. End the session, and we ask about your pain. Either way the
        day stays open.
      </AppText>
      <Button label="Keep going" onPress={closeThen(() => tellPlayer('resume'))} />
      <Button label="Finish later" variant="secondary" onPress={closeThen(returnToToday)} />
      <Button label="End session" variant="danger" onPress={closeThen(() => tellPlayer('end'))} />
    </Sheet>
  );
}
