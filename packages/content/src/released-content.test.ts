import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { loadContent } from './load';

// Never edit this folder: a later release must open it as it is, or migrate it.
const RELEASED = fileURLToPath(new URL('../test/fixtures/content-0.1.0', import.meta.url));

test('a content folder of release 0.1.0 opens whole', () => {
  const { catalog, media } = loadContent(RELEASED);

  expect(Object.values(catalog.exercises).map(({ id, easierVariantId }) => [id, easierVariantId])).toEqual([
    ['prone_on_elbows', 'prone_rest'],
    ['prone_press_up', 'prone_on_elbows'],
    ['prone_rest', null],
    ['slow_breathing', null],
  ]);
  expect(catalog.exercises.slow_breathing).toMatchObject({
    title: 'Slow breathing',
    position: 'on_back',
    holdSeconds: 45,
    durationSeconds: 60,
    cue: 'Breathe in softly, breathe out long',
  });
  expect(catalog.templates).toHaveLength(6);
  for (const { minutes, days } of catalog.templates) {
    expect(days.map((day) => day.exerciseIds.length)).toEqual(Array(28).fill(minutes));
    expect(days[6]).toMatchObject({ title: 'Day 7', light: true });
  }
  expect(catalog.tips).toEqual([
    { text: 'A short walk counts.', trigger: null, region: null },
    { text: 'Get up about every half hour.', trigger: 'sitting', region: 'neck' },
  ]);
  expect(new Set(media.map(({ key }) => key)).size).toBe(12);
});
