import { expect, test } from 'vitest';
import { copyOfContent, paddedClip } from '../test/folders';
import { loadContent } from './load';
import { writeReviewRecord } from './review';

const REVIEW = { reviewer: 'Test Physio: MSc #1', reviewedOn: '2027-03-01' };

function reviewedCopy() {
  const copy = copyOfContent();
  writeReviewRecord(copy.dir, loadContent(copy.dir).catalog, REVIEW);
  return copy;
}
type Copy = ReturnType<typeof reviewedCopy>;

test('a review names its reviewer, and outlives a comment', () => {
  const copy = reviewedCopy();
  copy.edit('tips.yaml', 'tips:', '# A note\ntips:');
  expect(loadContent(copy.dir).catalog.review).toEqual(REVIEW);
});

test.each([
  ['a step', (copy: Copy) => copy.edit('exercises/bridge.yaml', '  - ', '  - Now. ')],
  ['a day', (copy: Copy) => copy.edit('templates/neck_10.yaml', 'title: ', 'title: Now ')],
  ['a tip', (copy: Copy) => copy.edit('tips.yaml', 'text: ', 'text: Now. ')],
  ['a clip', (copy: Copy) => copy.write('clips/bridge.mp4', paddedClip(copy.path('clips/bridge.mp4'), Buffer.alloc(1)))],
])('changing %s ends the review, with a warning', (_, change) => {
  const copy = reviewedCopy();
  change(copy);
  const { catalog, warnings } = loadContent(copy.dir);
  expect(catalog.review).toBeNull();
  expect(warnings).toMatchObject([{ file: 'review.yaml', message: expect.stringContaining('has changed') }]);
});
