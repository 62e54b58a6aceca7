import { pointIn } from '../math/frame';
import { lerp } from '../math/scalar';
import { mix, type Vector } from '../math/vector';
import type { BodyPart } from './landmarks';
import type { Side, Skeleton } from './skeleton';

/** A ball just under the skin. Together they stand for the body in framing, shadows and checks. */
export interface Probe {
  name: string;
  part: BodyPart;
  centre: Vector;
  radius: number;
}

const TRUNK_LINKS = [2, 8, 14, 20, 26, 32, 38, 42];

function trunkProbes({ spine, girths, neck, head }: Skeleton): Probe[] {
  const slices = TRUNK_LINKS.flatMap((link) => {
    const { halfWidth, front, back } = girths[link];
    const depth = (front + back) / 2;
    const name = link < 12 ? 'hips' : link < 24 ? 'waist' : 'chest';
    return [-1, 0, 1].map((side): Probe => {
      const radius = side ? depth * 0.7 : depth;
      const centre = pointIn(spine[link], [side * (halfWidth - radius), 0, (front - back) / 2]);
      return { name, part: 'trunk', centre, radius };
    });
  });
  const onHead = (name: string, local: Vector, radius: number): Probe => {
    return { name, part: 'head', centre: pointIn(head, local), radius };
  };
  return [
    ...slices,
    { name: 'neck', part: 'trunk', centre: neck[1].origin, radius: 0.044 },
    onHead('head', [0, 0.03, -0.022], 0.08),
    onHead('head', [0, 0.03, 0.014], 0.074),
    onHead('head', [0, 0.125, -0.032], 0.04),
    onHead('chin', [0, -0.055, 0.048], 0.034),
    onHead('nose', [0, -0.02, 0.09], 0.01),
  ];
}

function limbProbes({ name: side, arm, leg }: Side): Probe[] {
  const row = (name: string, part: BodyPart, from: Vector, to: Vector, radii: [number, number]): Probe[] =>
    [0, 0.25, 0.5, 0.75, 1].map((share) => ({
      name: `${side} ${name}`,
      part,
      centre: mix(from, to, share),
      radius: lerp(...radii, share),
    }));
  const fingertips = pointIn(arm.tip, [0, 0.16 - arm.curl * 0.06, 0.004 + arm.curl * 0.03]);
  const [heel, toes] = [pointIn(leg.tip, [0, -0.018, 0.042]), pointIn(leg.tip, [0, 0.15, 0.054])];
  return [
    ...row('upper arm', `${side}Arm`, arm.root, arm.joint, [0.044, 0.032]),
    ...row('forearm', `${side}Arm`, arm.joint, arm.end, [0.034, 0.022]),
    ...row('hand', `${side}Arm`, arm.end, fingertips, [0.022, 0.009]),
    ...row('thigh', `${side}Leg`, leg.root, leg.joint, [0.084, 0.05]),
    ...row('shin', `${side}Leg`, leg.joint, leg.end, [0.052, 0.029]),
    ...row('foot', `${side}Leg`, heel, toes, [0.029, 0.017]),
  ];
}

export function probesOf(body: Skeleton): Probe[] {
  return [...trunkProbes(body), ...body.sides.flatMap(limbProbes)];
}
