import { expect, test } from 'vitest';
import { CONTENT_DIR } from '../../test/folders';
import { loadContent } from '../load';
import { renderReviewSheet } from './sheet';

test('the sheet holds both clips of every exercise and every day of every template', () => {
  const content = loadContent(CONTENT_DIR);
  const page = renderReviewSheet(content);
  const embedded = [...page.matchAll(/data-clip="([^"]+)"/g)].map(([, data]) => data);
  const clips = content.media.filter(({ key }) => key.endsWith('.mp4'));
  expect(embedded).toHaveLength(clips.length);
  expect(clips.every((clip) => embedded.includes(clip.read().toString('base64')))).toBe(true);
  expect(page.match(/scope="row"/g)).toHaveLength(6 * 28);
});

test("the content's text stays text", () => {
  const content = loadContent(CONTENT_DIR);
  const text = '"><img src=x>';
  const { exercises, templates, tips } = content.catalog;
  Object.assign(exercises.bridge!, { title: text, steps: [text], cue: text });
  templates[0]!.days[0]!.title = templates[0]!.weeks[0]!.aim = tips[0]!.text = text;
  content.catalog.review = { reviewer: text, reviewedOn: '2027-03-01' };
  const page = renderReviewSheet(content);
  expect([page.includes('<img'), page.includes('&quot;&gt;&lt;img src=x&gt;')]).toEqual([false, true]);
});
