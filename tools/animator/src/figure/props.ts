import { localPoint, moved, pointIn, turned, WORLD, type Frame } from '../math/frame';
import type { Vector } from '../math/vector';
import type { Chair, Wall } from '../pose/schema';
import { melt, rod, roundedBox, type Field } from './fields';
import { WOOD } from './materials';
import { meshOf, type Box } from './mesher';
import { painted, rigid, type Surface } from './surface';

const SEAT_HEIGHT = 0.44;
const BACKREST_HEIGHT = 0.86;
const CHAIR_BOX: Box = { low: [-0.23, -0.02, -0.22], high: [0.23, 0.88, 0.28] };

function chairField(backrest: boolean): Field {
  const seat = roundedBox([0, SEAT_HEIGHT - 0.018, 0.055], [0.205, 0.018, 0.205], 0.016);
  const legs = [1, -1].flatMap((sign) => [
    rod([sign * 0.17, 0.41, 0.21], [sign * 0.185, 0.012, 0.235], 0.017, 0.012),
    rod([sign * 0.17, 0.41, -0.125], [sign * 0.185, 0.012, -0.185], 0.017, 0.012),
  ]);
  const back = [
    roundedBox([0, BACKREST_HEIGHT - 0.06, -0.145], [0.2, 0.06, 0.015], 0.014),
    ...[1, -1].map((sign) => rod([sign * 0.17, 0.41, -0.125], [sign * 0.17, 0.78, -0.146], 0.016, 0.013)),
  ];
  return melt(0.004, seat, ...legs, ...(backrest ? back : []));
}

const CHAIR_FIELDS = { withBackrest: chairField(true), stool: chairField(false) };

function kindOf(chair: Chair): keyof typeof CHAIR_FIELDS {
  return chair.backrest ? 'withBackrest' : 'stool';
}

function chairFrame({ x, z, turn }: Chair): Frame {
  return turned(moved(WORLD, [x, 0, z]), [0, 0, turn]);
}

export function chairSurface(chair: Chair): Surface {
  const kind = kindOf(chair);
  return rigid(kind, chairFrame(chair), () =>
    painted(meshOf(CHAIR_FIELDS[kind], CHAIR_BOX, 0.009), () => WOOD),
  );
}

export function distanceToChair(chair: Chair, point: Vector): number {
  return CHAIR_FIELDS[kindOf(chair)](...localPoint(chairFrame(chair), point));
}

export function chairCorners(chair: Chair): Vector[] {
  const top = chair.backrest ? BACKREST_HEIGHT : SEAT_HEIGHT;
  const corners: Vector[] = [
    [0.185, 0, 0.235],
    [0.185, 0, -0.185],
    [0.2, SEAT_HEIGHT, 0.26],
    [0.2, top, -0.16],
  ];
  return corners.flatMap(([x, y, z]) => [x, -x].map((side) => pointIn(chairFrame(chair), [side, y, z])));
}

/** On the wall's face at floor level, with z pointing into the room. */
export function wallFrame({ side, away }: Wall): Frame {
  const turn = { back: 0, right: 90, front: 180, left: -90 }[side];
  return moved(turned(WORLD, [0, 0, turn]), [0, 0, -away]);
}
