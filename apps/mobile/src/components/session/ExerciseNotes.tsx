import { exerciseAt } from '@back-and-neck/domain';
import Check from 'lucide-react-native/icons/check';
import Feather from 'lucide-react-native/icons/feather';
import type { ReactElement } from 'react';
import { NumberedSteps } from '@/components/shared/NumberedSteps';
import { AppText, Card, Notice } from '@/components/ui';
import { STOP_SIGNS } from './PainAdvice';
import { useSession } from './useSession';

/** Under the buttons: the last swap or fix, the steps during a pause, and always the signs to stop. */
export function ExerciseNotes(): ReactElement {
  const { exercise, noticeKind, paused } = useSession((session, library) => ({
    exercise: exerciseAt(session, library),
    noticeKind: session.notice?.kind,
    paused: session.paused,
  }));
  return (
    <>
      {noticeKind === 'fix' && <Notice tone="success" icon={Check} text={exercise.fix} />}
      {noticeKind === 'eased' ? (
        <Notice icon={Feather} title="This is an easier version" text={STOP_SIGNS} alert />
      ) : (
        <AppText variant="small" color="muted" className="text-center">
          {STOP_SIGNS}
        </AppText>
      )}
      {paused && (
        <Card>
          <NumberedSteps steps={exercise.steps} />
        </Card>
      )}
    </>
  );
}
