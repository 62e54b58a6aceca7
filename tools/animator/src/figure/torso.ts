import { pointIn } from '../math/frame';
import { clamp, lerp } from '../math/scalar';
import { mix, type Vector } from '../math/vector';
import { LINK_LENGTH } from '../rig/proportions';
import type { Skeleton } from '../rig/skeleton';
import { ellipsoidDistance, melt, rod, smoothMin, type Field } from './fields';

export interface Torso {
  field: Field;
  /** Metres to the left of the spine, up the spine, and in front of it. */
  placeOf: (x: number, y: number, z: number) => Vector;
}

const LOWEST_LINK = 2;
const HIGHEST_LINK = 42;
const SEAT_DEPTH = 0.105;
const YOKE_HEIGHT = 0.088;
/** Each link packs its origin and its x, y and z axes. */
const STRIDE = 12;
const ACROSS = 3;
const UP = 6;
const FORWARD = 9;

/** An oval swept along the spine, closed by a dome at each end. */
function sweptTrunk({ spine, girths }: Skeleton): Torso {
  const links = Float64Array.from(spine.flatMap(({ origin, x, y, z }) => [...origin, ...x, ...y, ...z]));
  const place = new Float64Array(3);
  // Points come in runs of neighbours, so each search starts from the last one's link.
  let link = 20;

  function offset(from: number, axis: number, x: number, y: number, z: number): number {
    const at = from * STRIDE;
    return (
      (x - links[at]) * links[at + axis] +
      (y - links[at + 1]) * links[at + axis + 1] +
      (z - links[at + 2]) * links[at + axis + 2]
    );
  }

  function field(x: number, y: number, z: number): number {
    let above = offset(link, UP, x, y, z);
    for (let attempt = 0; attempt < 8; attempt++) {
      const next = clamp(link + Math.floor(above * (attempt < 2 ? 90 : 60)), LOWEST_LINK, HIGHEST_LINK);
      if (next === link) break;
      link = next;
      above = offset(link, UP, x, y, z);
    }
    const aboveNext = offset(link + 1, UP, x, y, z);
    const under = link === LOWEST_LINK && above < 0 ? above : 0;
    const over = link === HIGHEST_LINK && aboveNext > 0 ? aboveNext : 0;
    const share = under ? 0 : over ? 1 : clamp(above / Math.max(0.002, above - aboveNext), -1, 2);
    place[0] = lerp(offset(link, ACROSS, x, y, z), offset(link + 1, ACROSS, x, y, z), share);
    place[1] = (link + share) * LINK_LENGTH + under + over;
    place[2] = lerp(offset(link, FORWARD, x, y, z), offset(link + 1, FORWARD, x, y, z), share);
    // The upper dome carries on the chest's taper, so that no ridge shows where it starts.
    const taper = share + Math.min(over, YOKE_HEIGHT) / LINK_LENGTH;
    const front = lerp(girths[link].front, girths[link + 1].front, taper);
    const back = lerp(girths[link].back, girths[link + 1].back, taper);
    const halfWidth = lerp(girths[link].halfWidth, girths[link + 1].halfWidth, taper);
    const dome = over ? YOKE_HEIGHT : SEAT_DEPTH;
    return ellipsoidDistance(
      place[0],
      under + over,
      place[2] - (front - back) / 2,
      halfWidth,
      dome,
      (front + back) / 2,
    );
  }

  return {
    field,
    placeOf: (x, y, z) => {
      field(x, y, z);
      return [place[0], place[1], place[2]];
    },
  };
}

/** The trunk with its sloping shoulders and its neck. */
export function torsoOf(body: Skeleton): Torso {
  const { spine, neck, sides } = body;
  const trunk = sweptTrunk(body);
  const [left, right] = sides.map(({ sign, arm }) => {
    const nape = pointIn(spine[49], [sign * 0.02, 0.002, -0.028]);
    return rod(nape, mix(arm.root, nape, 0.07), 0.033, 0.038);
  });
  const column = melt(
    0.002,
    rod(neck[0].origin, neck[2].origin, 0.044, 0.04),
    rod(neck[2].origin, neck[3].origin, 0.04, 0.041),
  );
  const [collarX, collarY, collarZ] = spine[49].origin;
  const field: Field = (x, y, z) => {
    const below = trunk.field(x, y, z);
    if ((x - collarX) ** 2 + (y - collarY) ** 2 + (z - collarZ) ** 2 > 0.1) return below;
    const shoulders = smoothMin(below, Math.min(left(x, y, z), right(x, y, z)), 0.035);
    return smoothMin(shoulders, column(x, y, z), 0.022);
  };
  return { field, placeOf: trunk.placeOf };
}
