import { cross, degreesBetween, dot, scale, swing } from '../math/vector';
import type { Channel } from '../pose/pose';
import { boneDirections } from '../rig/limb';
import type { Side, Skeleton } from '../rig/skeleton';
import type { Finding } from './finding';

/** Degrees that an ordinary adult can reach. */
const SPINE_RANGES: [Channel, least: number, most: number][] = [
  ['lowBack.bend', -50, 55],
  ['lowBack.side', -30, 30],
  ['lowBack.twist', -32, 32],
  ['upperBack.bend', -30, 45],
  ['upperBack.side', -28, 28],
  ['upperBack.twist', -55, 55],
  ['neck.bend', -48, 52],
  ['neck.side', -38, 38],
  ['neck.twist', -48, 48],
  ['head.bend', -32, 28],
  ['head.side', -18, 18],
  ['head.twist', -42, 42],
  ['head.forward', -25, 35],
];
/** A limb straighter than this does not show which way its hinge lies. */
const CLEARLY_BENT = 30;

function degrees(subject: string, amount: number, limit: number): Finding {
  return { rule: 'joint', subject, amount, limit, unit: '°' };
}

function armStrains({ name, sign, arm }: Side): Finding[] {
  const [upper, forearm] = boneDirections(arm);
  const elbow = degreesBetween(upper, forearm);
  const palm = swing(arm.tip.z, arm.tip.y, forearm);
  const twist = elbow > CLEARLY_BENT ? degreesBetween(palm, scale(cross(upper, forearm), sign)) : 0;
  return [
    degrees(`${name} elbow bent`, elbow, 155),
    degrees(`${name} wrist bent`, degreesBetween(forearm, arm.tip.y), 100),
    degrees(`${name} hand twisted`, twist, 135),
  ];
}

function legStrains({ name, leg }: Side, body: Skeleton): Finding[] {
  const [thigh, shin] = boneDirections(leg);
  const knee = degreesBetween(thigh, shin);
  const isBackward = dot(cross(thigh, shin), body.spine[0].x) < 0;
  const ankle = degreesBetween(shin, leg.tip.y);
  return [
    degrees(`${name} knee bent`, knee, 160),
    degrees(`${name} knee bent backward`, isBackward ? knee : 0, 8),
    degrees(`${name} ankle bent`, ankle, 128),
    degrees(`${name} foot upside down`, degreesBetween(cross(leg.tip.y, leg.tip.z), body.spine[0].x), 90),
  ];
}

export function strains(body: Skeleton): Finding[] {
  return [
    ...SPINE_RANGES.map(([channel, least, most]) => {
      const angle = body.channels[channel];
      return degrees(channel, Math.abs(angle), angle < 0 ? -least : most);
    }),
    ...body.sides.flatMap((side) => [...armStrains(side), ...legStrains(side, body)]),
  ];
}
