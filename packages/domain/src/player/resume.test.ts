import { expect, it } from 'vitest';
import { PLAN_ID, someLog } from '../../test/builders';
import { planStanding } from '../plan/standing';
import type { SessionLog } from '../sessions/log';
import { canResume } from './resume';

const PLAN = { id: PLAN_ID, startDate: '2027-03-01', replacedOn: null };

type Changes = Partial<Parameters<typeof canResume>[1]> & {
  stage?: 'exercise' | 'rating';
  logs?: SessionLog[];
};

function resumable(
  dayNumber: number,
  startedAt: string,
  now: string,
  { stage = 'exercise', logs = [someLog()], ...changes }: Changes = {},
) {
  const log = someLog({ dayNumber, startedAt, finishedAt: null });
  const standing = planStanding(PLAN, logs, now.slice(0, 10));
  const situation = { planId: PLAN_ID, standing, hasAccess: true, onHold: false, now: new Date(now) };
  return canResume({ log, stage, index: 0, exerciseIds: ['a'] }, { ...situation, ...changes });
}

it('resumes a running session past midnight, past the plan’s end and past an expiry', () => {
  expect(resumable(5, '2027-03-05T23:55Z', '2027-03-06T00:08Z')).toBe(true);
  expect(resumable(28, '2027-03-28T23:55Z', '2027-03-29T00:08Z')).toBe(true);
  expect(resumable(5, '2027-03-05T08:55Z', '2027-03-05T09:05Z', { hasAccess: false })).toBe(true);
});

it('resumes an old session only where its day could be started', () => {
  expect(resumable(2, '2027-03-02T09:00Z', '2027-03-06T09:00Z')).toBe(true);
  expect(resumable(5, '2027-03-05T09:00Z', '2027-03-06T09:00Z')).toBe(false);
  expect(resumable(2, '2027-03-02T09:00Z', '2027-03-06T09:00Z', { hasAccess: false })).toBe(false);
});

it('never resumes on hold, in a replaced plan, or on a day done elsewhere', () => {
  const soon = [2, '2027-03-02T09:00Z', '2027-03-02T09:05Z'] as const;
  expect(resumable(...soon, { onHold: true })).toBe(false);
  expect(resumable(...soon, { planId: 'another' })).toBe(false);
  expect(resumable(...soon, { logs: [someLog({ dayNumber: 2 })] })).toBe(false);
});

it('asks for a missing rating only soon after the session', () => {
  expect(resumable(1, '2027-03-01T09:00Z', '2027-03-01T09:30Z', { stage: 'rating' })).toBe(true);
  expect(resumable(1, '2027-03-01T09:00Z', '2027-03-01T19:00Z', { stage: 'rating' })).toBe(false);
});
