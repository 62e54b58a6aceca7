import { expect, it } from 'vitest';
import { PLAN_ID, someLog } from '../../test/builders';
import { planRecap, sessionSummary, weekRecap } from './recaps';

const rated = (byDay: Record<number, number | null>) =>
  Object.entries(byDay).map(([day, painAfter]) => someLog({ dayNumber: Number(day), painAfter }));

it('sums up a session, in which 0 is a rating', () => {
  expect(sessionSummary(someLog({ painAfter: 0, swappedExerciseIds: ['a'] }))).toBe(
    '10 minutes · pain 0 out of 10 · 1 exercise eased',
  );
  expect(sessionSummary(someLog({ activeSeconds: 9 }))).toBe('Under a minute');
});

it('recaps a week on its last day only, beside the week before', () => {
  const logs = rated({ 1: 6, 8: 0, 9: null, 14: 4 });
  expect(weekRecap(PLAN_ID, logs, 13)).toBeNull();
  expect(weekRecap(PLAN_ID, logs, 7)?.lines[1]).toBe('Your average pain in week 1 was 6.0.');
  expect(weekRecap(PLAN_ID, logs, 14)?.lines).toEqual([
    'You moved on 3 of 7 days.',
    'Your average pain in week 2 was 2.0, lower than 6.0 in week 1.',
  ]);
});

it('does not scold an empty week', () => {
  expect(weekRecap(PLAN_ID, [], 7)?.lines[0]).toBe('Any day is a good day to begin again.');
});

it.each([
  [{ 1: 6, 28: 5 }, 'lower', 'lower than 6.0 in week 1'],
  [{ 1: 6, 27: 5, 28: 6 }, 'same', '5.5, about the same as 6.0'],
  [{ 1: 3, 28: 6 }, 'higher', 'talk to a doctor'],
  [{ 1: 6, 28: null }, 'unknown', 'we cannot say'],
  [{ 28: 2 }, 'unknown', 'we cannot say'],
])('compares week 1 with week 4 for %j', (ratings, trend, words) => {
  const recap = planRecap(PLAN_ID, rated(ratings));
  expect(recap.trend).toBe(trend);
  expect(recap.lines.join(' ')).toContain(words);
});
