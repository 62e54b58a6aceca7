import { doseSeconds, easedId, exerciseIn, totalSeconds, withVariants } from '@back-and-neck/domain';
import { describe, expect, test } from 'vitest';
import { CONTENT_DIR } from '../test/folders';
import { loadContent } from './load';

const { catalog, media, warnings } = loadContent(CONTENT_DIR);
const library = catalog.exercises;
const exercises = Object.values(library);
const chainOf = (id: string) => withVariants(library, [id]).map((exercise) => exercise.id);
const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

const STRENGTH = ['bridge_march', 'dead_bug', 'bird_dog', 'side_plank', 'hip_hinge', 'chair_touch_squat', 'wall_press_up', 'wall_chin_tuck', 'four_way_press', 'all_fours_head_lift', 'prone_w_lift'].flatMap(chainOf);
const strengthSeconds = (ids: string[]) => totalSeconds(library, ids.filter((id) => STRENGTH.includes(id)));

test('the content holds at least 60 exercises and six templates, and draws no warning', () => {
  expect(exercises.length).toBeGreaterThanOrEqual(60);
  expect(catalog.templates).toHaveLength(6);
  expect(warnings).toEqual([]);
});

test('no clip or thumbnail stands in for another', () => {
  expect(new Set(media.map(({ key }) => key)).size).toBe(exercises.length * 3);
});

test.each(exercises)('$id fills its time, and its variant is as long and no more provoking', (exercise) => {
  const easier = exerciseIn(library, easedId(library, exercise.id));
  expect(doseSeconds(exercise)).toBeGreaterThanOrEqual(exercise.durationSeconds - 20);
  expect(easier.durationSeconds).toBe(exercise.durationSeconds);
  expect(exercise.goGently).toEqual(expect.arrayContaining(easier.goGently));
});

test('nothing promises a cure', () => {
  expect(JSON.stringify(catalog)).not.toMatch(/\b(cures?|heals?|pain-free|guarantee)\b/i);
});

describe.each(catalog.templates)('$location, $minutes minutes', ({ location, minutes, weeks, days }) => {
  const byWeek = weeks.map((_, week) => days.slice(week * 7, week * 7 + 7));
  const written = days.map(({ exerciseIds }) => exerciseIds);
  const eased = written.map((ids, index) => (index < 7 ? ids.map((id) => easedId(library, id)) : ids));

  test('every week has its own name, and every day its own title', () => {
    expect(new Set(weeks.map(({ name }) => name)).size).toBe(4);
    expect(new Set(days.map(({ title }) => title)).size).toBe(28);
  });

  test('each week sits higher on the chains than the last', () => {
    const stepsBelowHardest = (id: string) => exercises.filter((other) => chainOf(other.id).includes(id)).length - 1;
    const ease = byWeek.map((week) => mean(week.flatMap((day) => day.exerciseIds).map(stepsBelowHardest)));
    for (const week of [1, 2, 3]) expect(ease[week]).toBeLessThan(ease[week - 1]!);
  });

  test('days 4 and 7 of each week are light, with less strength work than any other', () => {
    for (const week of byWeek) {
      const strengthOf = (light: boolean) =>
        week.filter((day) => day.light === light).map((day) => strengthSeconds(day.exerciseIds));
      expect(week.map(({ light }) => light)).toEqual([false, false, false, true, false, false, true]);
      expect(Math.max(...strengthOf(true))).toBeLessThan(Math.min(...strengthOf(false)));
    }
  });

  test('in days 1–7 everything but the wind-down has an easier variant', () => {
    const ids = written.slice(0, 7).flatMap((day) => day.slice(0, -1));
    expect(ids.filter((id) => exerciseIn(library, id).easierVariantId === null)).toEqual([]);
  });

  describe.each([
    ['as written', written],
    ['eased', eased],
  ])('%s', (_, lists) => {
    const daysThatFail = (holds: (ids: string[], index: number) => boolean) =>
      lists.flatMap((ids, index) => (holds(ids, index) ? [] : index + 1));

    test('a day lasts its minutes', () => {
      const [min, max] = minutes === 10 ? [600, 660] : [840, 900];
      expect(daysThatFail((ids) => totalSeconds(library, ids) >= min && totalSeconds(library, ids) <= max)).toEqual([]);
    });

    test('a warm-up comes first and the wind-down last', () => {
      const warmUps = chainOf('brisk_march');
      expect(daysThatFail((ids) => warmUps.includes(ids[0]!) && ids.at(-1) === 'slow_breathing')).toEqual([]);
    });

    test('there is one trip to the floor', () => {
      const isUp = (id: string) => ['standing', 'sitting'].includes(exerciseIn(library, id).position);
      expect(daysThatFail((ids) => ids.findLastIndex(isUp) < ids.findIndex((id) => !isUp(id)))).toEqual([]);
    });

    test('no day holds the same exercises as the day before', () => {
      expect(daysThatFail((ids, index) => `${ids.toSorted()}` !== `${lists[index - 1]?.toSorted()}`)).toEqual([]);
    });

    test('no chain comes twice in a day, so a swap never repeats an exercise', () => {
      expect(daysThatFail((ids) => new Set(ids.map((id) => chainOf(id).at(-1))).size === ids.length)).toEqual([]);
    });

    test.each(location === 'both' ? ['low_back', 'neck'] : [location])('every day trains %s', (region) => {
      expect(daysThatFail((ids) => ids.filter((id) => exerciseIn(library, id).region === region).length >= 2)).toEqual([]);
    });
  });
});
