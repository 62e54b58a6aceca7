import { expect, it } from 'vitest';
import { PLAN_ID, smallCatalog, someAnswers, someLog } from '../../test/builders';
import { chooseExercises, describePlan } from '../plan/generate';
import type { SessionLog } from '../sessions/log';
import { easierOffer } from './offer';

function offerOn(dayNumber: number, logs: Partial<SessionLog>[], answers = someAnswers()) {
  const content = describePlan(PLAN_ID, smallCatalog(), answers, chooseExercises(smallCatalog(), answers));
  const dated = logs.map((log, n) => someLog({ startedAt: `2027-03-0${n + 1}T09:00:00.000Z`, ...log }));
  return easierOffer(content, content.days[dayNumber - 1]!, answers, dated);
}
const hurtOn = (...ids: string[]) => ({
  swappedExerciseIds: ids,
  painEvents: ids.map((exerciseId) => ({ id: PLAN_ID, exerciseId, replacementId: null, at: '' })),
});

it('offers nothing without a reason, or when nothing easier exists', () => {
  expect(offerOn(2, [{ painAfter: 7 }])).toBeNull();
  expect(offerOn(2, [hurtOn('rest')])).toBeNull();
});

it('offers the first version that did not hurt', () => {
  expect(offerOn(2, [hurtOn('hard')])).toEqual({ reason: 'hurt_before', exerciseIds: ['medium', 'rest'] });
  expect(offerOn(2, [hurtOn('hard', 'medium')])?.exerciseIds).toEqual(['easy', 'rest']);
});

it('remembers what hurt until the member has done it without pain', () => {
  expect(offerOn(3, [hurtOn('hard'), { swappedExerciseIds: ['hard'] }])).not.toBeNull();
  expect(offerOn(3, [hurtOn('hard'), { finishedAt: null }])).not.toBeNull();
  expect(offerOn(3, [hurtOn('hard'), {}])).toBeNull();
});

it('eases everything while the latest rating is high', () => {
  expect(offerOn(3, [{ painAfter: 8 }, {}])).toEqual({
    reason: 'high_rating',
    exerciseIds: ['medium', 'rest'],
  });
  expect(offerOn(3, [{ painAfter: 8 }, { painAfter: 3 }])).toBeNull();
});

it('offers to stay eased for the first session after an eased week', () => {
  const eased = someAnswers({ duration: 'gt12w', intensity: 7 });
  expect(offerOn(7, [], eased)).toBeNull();
  expect(offerOn(9, [{ dayNumber: 7 }], eased)?.reason).toBe('eased_week_over');
  expect(offerOn(9, [{ dayNumber: 8 }], eased)).toBeNull();
  expect(offerOn(8, [])).toBeNull();
});
