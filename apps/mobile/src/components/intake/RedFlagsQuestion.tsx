import { RED_FLAGS, type RedFlag } from '@back-and-neck/domain';
import type { ReactElement } from 'react';
import { AppText, Card, SegmentedChoice } from '@/components/ui';
import { giveAnswer } from '@/lib/intake/draft';
import type { QuestionProps } from './ChoiceQuestions';

const FLAG_QUESTIONS: Record<RedFlag, string> = {
  injury: 'The pain began suddenly after an injury or a fall',
  numbness: 'Numbness or weakness in an arm or a leg',
  bladder_bowel: 'New trouble with your bladder or bowels',
  fever: 'A fever',
};

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export function RedFlagsQuestion({ answers: { redFlags } }: QuestionProps): ReactElement {
  return (
    <>
      {RED_FLAGS.map((flag, index) => (
        <Card key={flag}>
          <AppText variant="label">{FLAG_QUESTIONS[flag]}</AppText>
          <SegmentedChoice
            label={FLAG_QUESTIONS[flag]}
            options={YES_OR_NO}
            value={redFlags[index] ?? null}
            onChange={(yes) =>
              giveAnswer({ redFlags: redFlags.map((given, at) => (at === index ? yes : given)) })
            }
          />
        </Card>
      ))}
    </>
  );
}
