import { expect, test } from 'vitest';
import { PLAN_ID, smallCatalog, someAnswers, someExercise, someLog } from '../../test/builders';
import { clipKeysOfDays, wantedClips } from './clips';
import { describePlan } from './generate';
import { planStanding } from './standing';

test("a day's clips cover every variant and mistake, demonstrations first", () => {
  const content = describePlan(PLAN_ID, smallCatalog(), someAnswers(), [['medium', 'rest']]);
  expect(clipKeysOfDays(content, [1])).toEqual([
    'medium.mp4',
    'rest.mp4',
    'easy.mp4',
    'medium.mistake.mp4',
    'rest.mistake.mp4',
    'easy.mistake.mp4',
  ]);
});

test("today's, tomorrow's and the earliest missed day's clips come before the rest", () => {
  const ids = Array.from({ length: 28 }, (_, index) => `d${index + 1}`);
  const catalog = {
    ...smallCatalog(),
    exercises: Object.fromEntries(ids.map((id) => [id, someExercise(id)])),
  };
  const content = describePlan(
    PLAN_ID,
    catalog,
    someAnswers(),
    ids.map((id) => [id]),
  );
  const standing = planStanding(
    { id: PLAN_ID, startDate: '2027-03-01', replacedOn: null },
    [someLog()],
    '2027-03-09',
  );

  const { soon, all } = wantedClips(content, standing);

  expect(soon).toEqual(['d9', 'd10', 'd2'].flatMap((id) => [`${id}.mp4`, `${id}.mistake.mp4`]));
  expect(all.slice(0, 7)).toEqual([...soon, 'd11.mp4']);
  expect(all).toHaveLength(56);
});
