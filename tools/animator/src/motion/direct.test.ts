import { repSeconds } from '@back-and-neck/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { scriptsOf } from '../../test/scripts';
import { placeOf } from '../rig/landmarks';
import { perform } from './performance';
import { frameCount, FRAMES_PER_SECOND } from './script';

const doses = fc.record({
  sides: fc.constantFrom('none' as const, 'each' as const, 'alternating' as const),
  reps: fc.integer({ min: 1, max: 30 }),
  holdSeconds: fc.option(fc.integer({ min: 1, max: 30 })),
  moveSeconds: fc.integer({ min: 2, max: 40 }).map((halves) => halves / 2),
});

describe('a demonstration', () => {
  it('lasts one repetition, or two when the sides alternate', () => {
    fc.assert(
      fc.property(doses, (dose) => {
        const seconds = repSeconds(dose) * (dose.sides === 'alternating' ? 2 : 1);
        expect(frameCount(scriptsOf({}, dose).demonstration)).toBe(seconds * FRAMES_PER_SECOND);
      }),
      { seed: 3, numRuns: 40 },
    );
  });

  it('works the left side, then the right as its mirror image', () => {
    const { demonstration } = scriptsOf({ end: { neck: { twist: 30 } } }, { sides: 'alternating' });
    const [left, right] = demonstration.moves.map(
      ({ arrives }) => placeOf(perform(demonstration)(arrives).body, 'nose')[0],
    );
    expect(left).toBeGreaterThan(0.03);
    expect(right).toBeCloseTo(-left, 6);
  });

  it('shows the same poses on the way back, so each is drawn once', () => {
    const { demonstration } = scriptsOf({ end: { leftArm: { upper: 'forward' } } });
    const performance = perform(demonstration);
    expect(performance(frameCount(demonstration) - 10).body).toBe(performance(10).body);
  });
});

describe('a mistake clip', () => {
  it.each([false, true])('goes wrong, then ends on the right form (replay: %s)', (replay) => {
    const { demonstration, mistake } = scriptsOf({
      mistake: { region: 'neck', replay, pose: { upperBack: { bend: 25 } } },
    });
    const right = perform(demonstration)(demonstration.moves[0].arrives).body.channels;
    expect(perform(mistake)(mistake.moves[0].arrives).body.channels).toMatchObject({
      wrong: 1,
      'upperBack.bend': 25,
    });
    expect(perform(mistake)(frameCount(mistake)).body.channels).toEqual(right);
    expect(frameCount(mistake) - mistake.fault!.mendedAt).toBeGreaterThan(2 * FRAMES_PER_SECOND);
  });
});

describe('a pose file', () => {
  it('is refused for an unknown preset, with the names to choose from', () => {
    expect(() => scriptsOf({ end: { arms: 'akimbo' } })).toThrow(/No preset is named "akimbo".*onHip/);
  });

  it('is refused for moving a limb that is not pinned', () => {
    expect(() => scriptsOf({ end: { arms: { use: 'hanging', move: [0, 1, 0] } } })).toThrow(
      /only a pinned limb/,
    );
  });
});
