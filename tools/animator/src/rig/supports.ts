import { clamp, solveLinear } from '../math/scalar';
import type { Channel, Moment, Support } from '../pose/pose';
import { placeOf, spotsOf } from './landmarks';
import { skeletonOf, type Skeleton } from './skeleton';

const MOST_STEPS = 20;
const CLOSE_ENOUGH = 2e-5;

export function supportsIn(keep: Moment['keep']): [Channel, Support][] {
  return Object.entries(keep).filter((entry): entry is [Channel, Support] => Boolean(entry[1]));
}

/** Metres by which the body misses a support. Of a pair of limbs, the one that reaches further counts. */
export function missOf(body: Skeleton, [landmark, measure, value]: Support): number {
  if (measure !== 'reach') return placeOf(body, landmark)['xyz'.indexOf(measure)] - value;
  const parts = spotsOf(body, landmark).flatMap((spot) => spot.parts);
  const reaches = body.sides.flatMap(({ name, arm, leg }) => [
    parts.includes(`${name}Arm`) ? arm.reach : 0,
    parts.includes(`${name}Leg`) ? leg.reach : 0,
  ]);
  return Math.max(...reaches) - value;
}

/** Newton's method: adjusts the channels named in `keep` until every support is met. */
export function settle(moment: Moment): Skeleton {
  const supports = supportsIn(moment.keep);
  const missesOf = (body: Skeleton): number[] => supports.map(([, support]) => missOf(body, support));
  const largestSteps = supports.map(([channel]) => (/\.(x|y|z|up)$/.test(channel) ? 0.06 : 12));
  let body = skeletonOf(moment);
  for (let step = 0; step < MOST_STEPS; step++) {
    const { channels } = body;
    const misses = missesOf(body);
    if (Math.hypot(...misses) < CLOSE_ENOUGH) break;
    const slopes = supports.map(([channel], index) => {
      const nudge = largestSteps[index] / 1000;
      const nudged = skeletonOf({
        ...moment,
        channels: { ...channels, [channel]: channels[channel] + nudge },
      });
      return missesOf(nudged).map((miss, row) => (miss - misses[row]) / nudge);
    });
    const changes = solveLinear(misses.map((miss, row) => [...slopes.map((slope) => slope[row]), -miss]));
    if (!changes.every(Number.isFinite)) break;
    const next = { ...channels };
    supports.forEach(([channel], index) => {
      next[channel] += clamp(changes[index], -largestSteps[index], largestSteps[index]);
    });
    body = skeletonOf({ ...moment, channels: next });
  }
  return body;
}
