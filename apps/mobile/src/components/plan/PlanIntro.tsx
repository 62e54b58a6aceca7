import { easesFirstWeek, LOCATION_LABELS, PLAN_DAYS, TRIGGER_LABELS } from '@back-and-neck/domain';
import Feather from 'lucide-react-native/icons/feather';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Point } from '@/components/shared/Point';
import { AppText, Card } from '@/components/ui';
import type { PlanView } from '@/lib/query/useCurrentPlan';
import { ReviewLine } from './ReviewLine';

const WEEK_BAR_HEIGHTS = ['h-2', 'h-3.5', 'h-5', 'h-7'];

/** The member's own plan, and which of their answers shaped it. */
export function PlanIntro({ view: { plan, content } }: { view: PlanView }): ReactElement {
  const { location, minutesPref, triggers } = plan.answers;
  const triggerWords = triggers.map((trigger) => TRIGGER_LABELS[trigger].toLowerCase()).join(', ');
  return (
    <Card>
      <AppText variant="section" heading={2}>
        Your {PLAN_DAYS}-day plan
      </AppText>
      <Point
        icon={LocateFixed}
        title={LOCATION_LABELS[location]}
        text="Movements chosen for where it hurts."
      />
      <Point icon={Timer} title={`${minutesPref} minutes a day`} text="The time that you said you have." />
      {easesFirstWeek(plan.answers) && (
        <Point
          icon={Feather}
          title="A gentler first week"
          text="Your pain is strong and long-lasting, so you begin with easier versions."
        />
      )}
      {!!triggerWords && (
        <Point icon={Lightbulb} title="Daily tips for you" text={`About ${triggerWords}.`} />
      )}
      <View className="flex-row flex-wrap gap-1.5">
        {content.weeks.map(({ name }, index) => (
          <View key={name} accessible className="grow basis-[3.75rem]">
            <View className="mb-1 h-7 justify-end">
              <View className={`rounded-sm bg-teal ${WEEK_BAR_HEIGHTS[index]}`} />
            </View>
            <AppText variant="caption" color="muted">
              Week {index + 1}
            </AppText>
            <AppText variant="caption">{name}</AppText>
          </View>
        ))}
      </View>
      <ReviewLine review={content.review} />
    </Card>
  );
}
