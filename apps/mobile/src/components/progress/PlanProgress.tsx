import {
  minutesMoved,
  weeklyFigures,
  writtenPain,
  type MemberPlan,
  type SessionLog,
} from '@back-and-neck/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, StatTile } from '@/components/ui';
import { WeekBars } from './WeekBars';

interface PlanProgressProps {
  plan: MemberPlan;
  logs: SessionLog[];
}

export function PlanProgress({ plan, logs }: PlanProgressProps): ReactElement {
  const weeks = weeklyFigures(plan.id, logs);
  const latestRated = weeks.filter(({ averagePain }) => averagePain !== null).at(-1);
  const daysDone = weeks.reduce((sum, week) => sum + week.daysDone, 0);
  const minutes = minutesMoved(logs.filter((log) => log.planId === plan.id));

  return (
    <>
      <Card>
        <View accessible>
          <AppText variant="small" color="muted">
            {latestRated ? `Average pain, week ${latestRated.week}` : 'Average pain'}
          </AppText>
          {latestRated ? (
            <AppText variant="display">
              {writtenPain(latestRated.averagePain)}{' '}
              <AppText color="muted" className="font-normal">
                out of 10
              </AppText>
            </AppText>
          ) : (
            <AppText>Rate your pain after a session, and it shows here.</AppText>
          )}
        </View>
        <WeekBars weeks={weeks} highlightedWeek={latestRated?.week} />
        <AppText variant="caption" color="muted" className="text-center">
          Each week’s average pain, and its sessions done
        </AppText>
      </Card>
      <View className="flex-row flex-wrap gap-2">
        <StatTile value={`${plan.answers.intensity}`} label="pain at intake" />
        <StatTile tone="success" value={`${daysDone}`} label={daysDone === 1 ? 'day done' : 'days done'} />
        <StatTile tone="info" value={`${minutes}`} label={minutes === 1 ? 'minute moved' : 'minutes moved'} />
      </View>
    </>
  );
}
