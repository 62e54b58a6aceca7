import { expect, test } from 'vitest';
import { PLAN_ID, smallCatalog, someAnswers, someExercise } from '../../test/builders';
import type { IntakeAnswers } from '../intake/answers';
import { chooseExercises, describePlan, needsGentleCare } from './generate';

function planFor(changes: Partial<IntakeAnswers>) {
  const answers = someAnswers(changes);
  return describePlan(PLAN_ID, smallCatalog(), answers, chooseExercises(smallCatalog(), answers));
}
const daysOf = (changes: Partial<IntakeAnswers>) => planFor(changes).days.map((day) => day.exerciseIds);

test.each([7, 8])('pain of %i for over 12 weeks eases days 1–7 by one step, and not day 8', (intensity) => {
  const days = daysOf({ duration: 'gt12w', intensity });
  expect(days.slice(0, 7)).toEqual(Array(7).fill(['medium', 'rest']));
  expect(days.slice(7)).toEqual(Array(21).fill(['hard', 'rest']));
});

test.each([
  ['gt12w', 6],
  ['6to12w', 8],
] as const)('%s with pain %i leaves the template unchanged', (duration, intensity) => {
  expect(daysOf({ duration, intensity })).toEqual(Array(28).fill(['hard', 'rest']));
});

test('triggers choose the tips and never the exercises', () => {
  const tipsOf = (changes: Partial<IntakeAnswers>) => new Set(planFor(changes).days.map((day) => day.tip));
  expect(daysOf({ triggers: ['sitting'] })).toEqual(daysOf({ triggers: [] }));
  expect(tipsOf({ triggers: ['sitting'] })).toEqual(new Set(['For sitters', 'For all']));
  expect(tipsOf({ triggers: [] })).toEqual(new Set(['For all']));
});

test('a plan carries every variant that "It hurts" can reach, and nothing else', () => {
  expect(Object.keys(planFor({}).exercises).sort()).toEqual(['easy', 'hard', 'medium', 'rest']);
});

test('a movement is marked "go gently" only where it meets a trigger', () => {
  const exercise = someExercise('hinge', { goGently: ['bending'] });
  expect(needsGentleCare(exercise, ['sitting', 'bending'])).toBe(true);
  expect(needsGentleCare(exercise, ['sitting'])).toBe(false);
});
