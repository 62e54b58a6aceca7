import { exerciseIn, suggestsHelp } from '@back-and-neck/domain';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { goToConsult } from '@/components/shared/exits';
import { Button, Notice } from '@/components/ui';
import { useSession } from './useSession';

/** What to do after a skip or a third "It hurts". It never waits for a touch, and `quietly` it is not announced. */
export function PainAdvice({ quietly }: { quietly?: boolean }): ReactElement | null {
  const { skipped, needsHelp, exercising } = useSession(({ notice, log, stage }, library) => ({
    skipped: notice?.kind === 'skipped' && exerciseIn(library, notice.exerciseId).title,
    needsHelp: suggestsHelp(log),
    exercising: stage === 'exercise',
  }));
  if (!skipped && !needsHelp) return null;
  const skipTitle = skipped && `We skipped ${skipped}`;
  const text = needsHelp
    ? `It has hurt several times today${exercising ? ', and it is fine to stop' : ''}. Please book a consultation or see a doctor.`
    : 'It has no easier version. Rest, breathe slowly, and carry on only if the pain settles.';
  return (
    <Notice
      tone="warning"
      icon={HeartHandshake}
      title={skipTitle || 'Time to ask for advice'}
      text={text}
      alert={!quietly}
    >
      {needsHelp && exercising && (
        <Button label="Book a consultation" variant="secondary" onPress={goToConsult} />
      )}
    </Notice>
  );
}
