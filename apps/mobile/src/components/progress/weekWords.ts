import { WEEK_DAYS, writtenPain, type WeekFigures } from '@back-and-neck/domain';

export function describeWeek({ week, daysDone, averagePain }: WeekFigures): string {
  const pain = averagePain === null ? 'no pain rating' : `average pain ${writtenPain(averagePain)} out of 10`;
  return `Week ${week}: ${daysDone} of ${WEEK_DAYS} sessions done, ${pain}`;
}
