import { clamp, lerp, range, smoothstep } from '../math/scalar';

/** The spine is a chain of 1 cm links, so a link's number is its height above the hip joints. */
export const SPINE_LINKS = 52;
export const LINK_LENGTH = 0.01;

export type Bones = readonly [upper: number, lower: number];
export const ARM_BONES: Bones = [0.28, 0.245];
export const LEG_BONES: Bones = [0.42, 0.41];

export interface Girth {
  halfWidth: number;
  front: number;
  back: number;
}

const OUTLINE = [
  { link: 0, halfWidth: 0.152, front: 0.078, back: 0.112 },
  { link: 4, halfWidth: 0.152, front: 0.084, back: 0.112 },
  { link: 10, halfWidth: 0.146, front: 0.09, back: 0.096 },
  { link: 18, halfWidth: 0.124, front: 0.088, back: 0.08 },
  { link: 26, halfWidth: 0.128, front: 0.096, back: 0.085 },
  { link: 34, halfWidth: 0.138, front: 0.118, back: 0.096 },
  { link: 43, halfWidth: 0.134, front: 0.082, back: 0.096 },
  { link: 52, halfWidth: 0.12, front: 0.06, back: 0.086 },
];
const SMOOTHING = [1, 3, 5, 7, 8, 7, 5, 3, 1].map((weight) => weight / 40);

function outlineAt(link: number, measure: keyof Girth): number {
  const above = Math.max(
    1,
    OUTLINE.findIndex((row) => row.link >= link),
  );
  const [low, high] = [OUTLINE[above - 1], OUTLINE[above]];
  return lerp(low[measure], high[measure], (link - low.link) / (high.link - low.link));
}

function smoothedAt(link: number, measure: keyof Girth): number {
  return SMOOTHING.reduce(
    (sum, weight, index) => sum + weight * outlineAt(clamp(link + index - 4, 0, SPINE_LINKS), measure),
    0,
  );
}

const RESTING_GIRTHS = range(SPINE_LINKS + 1).map((link) => ({
  halfWidth: smoothedAt(link, 'halfWidth'),
  front: smoothedAt(link, 'front'),
  back: smoothedAt(link, 'back'),
}));

/** The trunk's cross-section at each link, with the belly and the chest swollen by a breath. */
export function girthsWith(belly: number, chest: number): Girth[] {
  return RESTING_GIRTHS.map(({ halfWidth, front, back }, link) => {
    const swell =
      belly * 0.028 * smoothstep(14, 0, Math.abs(link - 17)) +
      chest * 0.024 * smoothstep(15, 0, Math.abs(link - 35));
    return { halfWidth: halfWidth + swell * 0.25, front: front + swell, back };
  });
}
