import { frameFrom, pointIn, WORLD, type Frame } from '../math/frame';
import { cross, subtract, unit } from '../math/vector';
import type { Anchor, Channels, Moment } from '../pose/pose';
import { limbOf, type Limb } from './limb';
import { shoulderJoint, trunkOf, type Trunk } from './trunk';

export interface Side {
  name: 'left' | 'right';
  /** The sign of x on this side. */
  sign: number;
  arm: Limb;
  leg: Limb;
}

export interface Skeleton extends Trunk {
  channels: Channels;
  sides: Side[];
}

const SIDES = [
  { name: 'left', sign: 1 },
  { name: 'right', sign: -1 },
] as const;

function thighFrame(leg: Limb, hips: Frame): Frame {
  const up = unit(subtract(leg.root, leg.joint));
  return frameFrom(leg.root, up, unit(cross(hips.x, up)));
}

export function skeletonOf({ channels, limbs }: Moment): Skeleton {
  const trunk = trunkOf(channels);
  const [hips] = trunk.spine;
  const legs = SIDES.map(({ name, sign }) => {
    const anchor = (on: Anchor): Frame => (on === 'world' ? WORLD : hips);
    return limbOf(
      { kind: 'leg', sign, anchor, root: pointIn(hips, [sign * 0.082, 0, 0]) },
      limbs[`${name}Leg`],
    );
  });
  const sides = SIDES.map(({ name, sign }, index) => {
    const anchors: Record<Anchor, Frame> = {
      world: WORLD,
      hips,
      belly: { ...trunk.spine[17], origin: pointIn(trunk.spine[17], [0, 0, trunk.girths[17].front]) },
      chest: trunk.spine[45],
      head: trunk.head,
      thigh: thighFrame(legs[index], hips),
      otherThigh: thighFrame(legs[1 - index], hips),
    };
    const root = shoulderJoint(trunk, channels, sign);
    const arm = limbOf({ kind: 'arm', sign, root, anchor: (on) => anchors[on] }, limbs[`${name}Arm`]);
    return { name, sign, arm, leg: legs[index] };
  });
  return { ...trunk, channels, sides };
}
