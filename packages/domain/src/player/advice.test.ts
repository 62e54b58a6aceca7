import { expect, it } from 'vitest';
import { someLog } from '../../test/builders';
import { doctorAdviceOn } from './advice';

it.each([
  [[8, null, 9], 'high_twice', 'high_twice'],
  [[8, 7, 9], 'severe', null],
  [[8, 9, 5], null, null],
])('after %j advises %s that day and %s the next', (ratings, thatDay, nextDay) => {
  const logs = ratings.map((painAfter, n) =>
    someLog({ painAfter, localDate: `2027-03-0${n + 1}`, startedAt: `2027-03-0${n + 1}T09:00:00.000Z` }),
  );
  expect([doctorAdviceOn('2027-03-03', logs), doctorAdviceOn('2027-03-04', logs)]).toEqual([
    thatDay,
    nextDay,
  ]);
});

it('advises a doctor on the date of a 9, though the session began the evening before', () => {
  const finishedAt = new Date('2027-03-06T00:08:00').toISOString();
  const logs = [someLog({ painAfter: 9, localDate: '2027-03-05', finishedAt })];
  expect([doctorAdviceOn('2027-03-06', logs), doctorAdviceOn('2027-03-07', logs)]).toEqual(['severe', null]);
});
