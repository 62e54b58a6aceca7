import { localDirection, localPoint, type Frame } from '../math/frame';
import { lerp, range } from '../math/scalar';
import { add, distance, mean, ORIGIN, scale, subtract, unit, type Vector } from '../math/vector';
import type { Performance } from '../motion/performance';
import type { Move } from '../motion/script';
import type { Arrow } from '../pose/schema';
import { placeOf } from '../rig/landmarks';
import { probesOf } from '../rig/probes';
import type { Skeleton } from '../rig/skeleton';
import type { Ball } from './camera';

/** Points in the camera's axes, flattened onto the picture. */
export interface ArrowPath {
  points: Vector[];
  /** A followed path turns round for the way back. A push does not. */
  follows: boolean;
}

const STEPS = 24;
/** Pixels: an arrow's least length, and the gap that it keeps from the body. */
const SHORTEST = 64;
const CLEARANCE = 20;

function flat([x, y]: Vector): Vector {
  return [x, y, 0];
}

function lengthOf(points: Vector[]): number {
  return points.slice(1).reduce((sum, point, index) => sum + distance(point, points[index]), 0);
}

/** The least shift that takes the whole arrow off the body. */
function shiftClear(points: Vector[], obstacles: Ball[], pixel: number): Vector {
  const samples = points.filter((_, index) => index % 2 === 0);
  const gapAt = (shift: Vector): number =>
    samples.reduce((least, point) => {
      const at = add(point, shift);
      return obstacles.reduce((gap, ball) => Math.min(gap, distance(at, ball.centre) - ball.radius), least);
    }, Infinity);
  for (const ring of range(40)) {
    const shifts = range(16).map((step) =>
      scale([Math.sin((step * Math.PI) / 8), Math.cos((step * Math.PI) / 8), 0], ring * 8 * pixel),
    );
    const gaps = shifts.map(gapAt);
    const widest = Math.max(...gaps);
    if (widest >= CLEARANCE * pixel) return shifts[gaps.indexOf(widest)];
  }
  return ORIGIN;
}

/** Lays out a move's arrows. `pixel` is about the width of a pixel in metres. */
export function arrowPathsOf(move: Move, performance: Performance, axes: Frame, pixel: number): ArrowPath[] {
  if (move.arrows.length === 0) return [];
  const bodiesOver = ([from, to]: [number, number]): Skeleton[] =>
    range(STEPS + 1).map((step) => {
      const share = lerp(from, to, step / STEPS);
      return performance(lerp(move.starts, move.circles ? move.ends : move.arrives, share)).body;
    });
  const bodies = bodiesOver([0, 1]);
  const onPicture = (point: Vector): Vector => flat(localPoint(axes, point));
  const obstacles = bodies
    .filter((_, index) => index % 3 === 0)
    .flatMap(probesOf)
    .map(({ centre, radius }) => ({ centre: onPicture(centre), radius }));

  function pointsOf(arrow: Arrow): Vector[] {
    if ('push' in arrow) {
      const middle = onPicture(placeOf(performance(move.arrives).body, arrow.at));
      const way = unit(flat(localDirection(axes, arrow.push)));
      return range(9).map((step) => add(middle, way, (step / 8 - 0.5) * SHORTEST * pixel));
    }
    const trail = bodiesOver(arrow.span ?? [0, move.circles ? 0.8 : 1]).map((body) =>
      onPicture(placeOf(body, arrow.follow)),
    );
    const middle = mean(trail);
    const growth = Math.max(1, (SHORTEST * pixel * (move.circles ? 3 : 1)) / (lengthOf(trail) + 1e-6));
    return trail.map((point) => add(middle, subtract(point, middle), growth));
  }

  return move.arrows.map((arrow) => {
    const points = pointsOf(arrow);
    const shift = arrow.offset ? onPicture(arrow.offset) : shiftClear(points, obstacles, pixel);
    return { points: points.map((point) => add(point, shift)), follows: 'follow' in arrow };
  });
}
