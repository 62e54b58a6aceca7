import { describe, expect, it } from 'vitest';
import { PLAN_ID, smallCatalog, someAnswers, someExercise, someLog } from '../../test/builders';
import { chooseExercises, describePlan } from './generate';
import { planStanding } from './standing';
import { mayStartDay, outlineOfDay, showsExercises, todayMode, type PlanGates } from './today';

const plan = { id: PLAN_ID, startDate: '2027-03-01', replacedOn: null };
const gatesOn = (date: string, done: number[], changes: Partial<PlanGates> = {}): PlanGates => ({
  standing: planStanding(
    plan,
    done.map((dayNumber) => someLog({ dayNumber })),
    date,
  ),
  unlocked: true,
  hold: null,
  ...changes,
});
const daysWhere = (gates: PlanGates, rule: typeof mayStartDay) =>
  gates.standing.days.map(({ dayNumber }) => dayNumber).filter((day) => rule(gates, day));

describe('Today', () => {
  it.each([
    ['ready', gatesOn('2027-03-02', [1])],
    ['done', gatesOn('2027-03-02', [2])],
    ['locked', gatesOn('2027-03-02', [2], { unlocked: false })],
    ['complete', gatesOn('2027-03-29', [], { unlocked: false })],
    ['on_hold', gatesOn('2027-03-29', [], { unlocked: false, hold: {} })],
  ])('is %s', (mode, gates) => expect(todayMode(gates)).toBe(mode));
});

describe('a day of the plan', () => {
  it('starts only with access and no hold', () => {
    expect(daysWhere(gatesOn('2027-03-07', [1, 2]), mayStartDay)).toEqual([3, 7]);
    expect(daysWhere(gatesOn('2027-03-07', [1, 2], { unlocked: false }), mayStartDay)).toEqual([]);
    expect(daysWhere(gatesOn('2027-03-07', [1, 2], { hold: {} }), mayStartDay)).toEqual([]);
  });

  it('shows its exercises up to today, and without access only on Day 1 and done days', () => {
    expect(daysWhere(gatesOn('2027-03-04', [3]), showsExercises)).toEqual([1, 2, 3, 4]);
    expect(daysWhere(gatesOn('2027-03-04', [3], { unlocked: false }), showsExercises)).toEqual([1, 3]);
  });

  it('sums its minutes and names each thing that it needs once', () => {
    const catalog = smallCatalog();
    catalog.exercises.hard = someExercise('hard', { needs: ['wall', 'chair'], durationSeconds: 100 });
    catalog.exercises.rest = someExercise('rest', { needs: ['chair'] });
    const content = describePlan(PLAN_ID, catalog, someAnswers(), chooseExercises(catalog, someAnswers()));
    expect(outlineOfDay(content, 2)).toMatchObject({
      title: 'Title 2',
      minutes: 3,
      needs: ['chair', 'wall'],
    });
  });
});
