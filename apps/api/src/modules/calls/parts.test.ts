import fc from 'fast-check';
import { expect, it } from 'vitest';
import { joinParts, splitIntoParts } from './parts';

function received(parts: string[]) {
  const texts: string[] = [];
  parts.forEach(joinParts((text) => texts.push(text)));
  return texts;
}

it('carries any text in distinct parts of under 8,000 bytes', () => {
  const longText = fc
    .tuple(fc.string({ unit: 'grapheme' }), fc.nat(3000))
    .map(([text, times]) => text.repeat(times));
  fc.assert(
    fc.property(longText, (text) => {
      const parts = splitIntoParts(text);
      expect(parts.every((part) => Buffer.byteLength(part) < 8000)).toBe(true);
      expect(new Set(parts).size).toBe(parts.length);
      expect(received(parts)).toEqual([text]);
    }),
  );
});

it('drops a message that lost its start or its end, and carries on', () => {
  const parts = splitIntoParts('x'.repeat(20_000));
  expect(received([...parts.slice(1), ...parts.slice(0, -1), ...splitIntoParts('whole')])).toEqual(['whole']);
});
