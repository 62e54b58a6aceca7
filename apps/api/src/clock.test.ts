import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isTimeZone, localDateIn } from './clock';

test("the local date agrees with the runtime's own calendar in every zone", () => {
  const moments = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(
      fc.constantFrom('UTC', 'Etc/GMT+12', ...Intl.supportedValuesOf('timeZone')),
      moments,
      (timeZone, now) => {
        expect(isTimeZone(timeZone)).toBe(true);
        expect(localDateIn(timeZone, now)).toBe(now.toLocaleDateString('sv', { timeZone }));
      },
    ),
    { numRuns: 1000 },
  );
});

test('a zone whose name holds a sign keeps its own offset', () => {
  expect(localDateIn('Etc/GMT-14', new Date('2027-03-01T10:00:00Z'))).toBe('2027-03-02');
});
