import { DEGREE } from './scalar';
import { add, cross, dot, ORIGIN, scale, subtract, swing, turnAbout, type Vector } from './vector';

/** A place and its axes. On a standing figure x is its own left, y is up and z is forward. */
export interface Frame {
  origin: Vector;
  x: Vector;
  y: Vector;
  z: Vector;
}

/** Degrees: bend forward, lean to the left, twist to the left. */
export type Angles = readonly [bend: number, side: number, twist: number];

export const WORLD: Frame = { origin: ORIGIN, x: [1, 0, 0], y: [0, 1, 0], z: [0, 0, 1] };

export function directionIn(frame: Frame, local: Vector): Vector {
  return add(add(scale(frame.x, local[0]), frame.y, local[1]), frame.z, local[2]);
}

export function pointIn(frame: Frame, local: Vector): Vector {
  return add(frame.origin, directionIn(frame, local));
}

export function localDirection(frame: Frame, direction: Vector): Vector {
  return [dot(direction, frame.x), dot(direction, frame.y), dot(direction, frame.z)];
}

export function localPoint(frame: Frame, point: Vector): Vector {
  return localDirection(frame, subtract(point, frame.origin));
}

export function moved(frame: Frame, local: Vector): Frame {
  return { ...frame, origin: pointIn(frame, local) };
}

function turnPair(a: Vector, b: Vector, degrees: number): [Vector, Vector] {
  if (degrees === 0) return [a, b];
  const cosine = Math.cos(degrees * DEGREE);
  const sine = Math.sin(degrees * DEGREE);
  return [add(scale(a, cosine), b, sine), add(scale(b, cosine), a, -sine)];
}

export function turned(frame: Frame, [bend, side, twist]: Angles): Frame {
  const [bentY, bentZ] = turnPair(frame.y, frame.z, bend);
  const [y, leantX] = turnPair(bentY, frame.x, side);
  const [z, x] = turnPair(bentZ, leantX, twist);
  return { origin: frame.origin, x, y, z };
}

export function frameFrom(origin: Vector, y: Vector, z: Vector): Frame {
  return { origin, x: cross(y, z), y, z };
}

/** Swings the y axis from one frame to the other, and spreads the twist that is left along the way. */
export function blendAxes(origin: Vector, from: Frame, to: Frame, share: number): Frame {
  const carried = swing(from.z, from.y, to.y);
  const twist = Math.atan2(dot(cross(carried, to.z), to.y), dot(carried, to.z)) / DEGREE;
  const y = swing(from.y, from.y, to.y, share);
  return frameFrom(origin, y, turnAbout(swing(from.z, from.y, to.y, share), y, twist * share));
}
