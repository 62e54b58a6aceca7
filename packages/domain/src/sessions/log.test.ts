import fc from 'fast-check';
import { expect, test } from 'vitest';
import { someLog } from '../../test/builders';
import { mergeLogs } from './log';

test('an unfinished copy never overwrites a finished one', () => {
  const finished = someLog({ revision: 2 });
  expect(mergeLogs([finished], [{ ...finished, revision: 3, finishedAt: null }])).toEqual([finished]);
});

test('whatever the order and the repeats, the last copy that the phone saved is kept', () => {
  const first = someLog({ finishedAt: null });
  const last = someLog({ id: first.id, revision: 4, painAfter: 3 });
  const copies = [first, { ...first, revision: 2 }, { ...last, revision: 3, painAfter: null }, last];
  fc.assert(
    fc.property(fc.shuffledSubarray([...copies, ...copies], { minLength: 7 }), (arrived) => {
      expect(mergeLogs(arrived)).toEqual([last]);
    }),
  );
});
