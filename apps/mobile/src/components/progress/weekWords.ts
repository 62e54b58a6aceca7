import { WEEK_DAYS, type WeekFigures } from '@back-and-neck/domain';

export function describeWeek({ week, daysDone, averagePain }: WeekFigures): string {
  const pain = averagePain === null ? 'no pain rating' : `average pain ${averagePain.toFixed(1)} out of 10`;
  return `Week ${week}: ${daysDone} of ${WEEK_DAYS} sessions done, ${pain}`;
}
