import { PLAN_DAYS, WEEK_DAYS, writtenPain, type MemberSummary } from '@back-and-neck/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui';
import { SummaryLine, SummaryPart } from './SummaryPart';

export function ProgressSummary({
  progress,
}: {
  progress: NonNullable<MemberSummary['progress']>;
}): ReactElement {
  const { dayNumber, planCompleted, weeks, hurt } = progress;
  return (
    <SummaryPart
      title={`Progress · ${planCompleted ? 'plan completed' : `day ${dayNumber} of ${PLAN_DAYS}`}`}
    >
      <View className="flex-row flex-wrap gap-1.5">
        {weeks.map(({ week, averagePain, daysDone }) => (
          <View key={week} accessible className="grow basis-[3.75rem] items-center rounded-md bg-page py-2">
            <AppText variant="caption" color="muted">
              Week {week}
            </AppText>
            <AppText variant="section">{writtenPain(averagePain)}</AppText>
            <AppText variant="caption" color="muted">
              {daysDone}/{WEEK_DAYS} done
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="muted">
        Average pain after sessions, out of 10
      </AppText>
      <SummaryLine
        label="Exercises that hurt"
        value={hurt.map(({ title, times }) => `${title} (${times}×)`).join(', ') || 'None reported'}
      />
    </SummaryPart>
  );
}
