import { router } from 'expo-router';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ExerciseList } from '@/components/exercise/ExerciseList';
import { AppText, Button } from '@/components/ui';
import type { PlanView } from '@/lib/query/useCurrentPlan';
import { DayCard } from './DayCard';

export function LockedDay({ view }: { view: PlanView }): ReactElement {
  return (
    <DayCard view={view} dayNumber={1} preview>
      <View className="gap-3 px-gutter pb-1 pt-gutter">
        <AppText>
          {view.plan.startDate
            ? `Your subscription has ended. Your history is kept, and you can carry on from Day ${view.standing.dayNumber}.`
            : 'Your plan waits for you. Day 1 begins on the day you unlock it.'}
        </AppText>
        <Button label="Unlock your plan" icon={LockOpen} onPress={() => router.navigate('/paywall')} />
      </View>
      <ExerciseList view={view} dayNumber={1} />
    </DayCard>
  );
}
