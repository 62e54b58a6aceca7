import { easesFirstWeek, TRIGGER_LABELS, type MemberPlan } from '@back-and-neck/domain';
import Feather from 'lucide-react-native/icons/feather';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { Point } from '@/components/shared/Point';
import { Card } from '@/components/ui';

const SORE_PLACES = { low_back: 'lower back', neck: 'neck', both: 'back and neck' };

/** Which of the member's answers shaped the plan. */
export function PlanReasons({ plan: { answers } }: { plan: MemberPlan }): ReactElement {
  const triggerWords = answers.triggers.map((trigger) => TRIGGER_LABELS[trigger].toLowerCase()).join(', ');
  return (
    <Card>
      <Point
        icon={LocateFixed}
        title={`Chosen for your ${SORE_PLACES[answers.location]}`}
        text={`To fit your ${answers.minutesPref} minutes a day.`}
      />
      {easesFirstWeek(answers) && (
        <Point
          icon={Feather}
          title="A gentler first week"
          text="Your pain is strong and long-lasting, so you begin with easier versions."
        />
      )}
      {!!triggerWords && <Point icon={Lightbulb} title="A tip each day" text={`About ${triggerWords}.`} />}
    </Card>
  );
}
