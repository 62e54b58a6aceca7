import { boxAround } from '../figure/mesher';
import { chairCorners, wallFrame } from '../figure/props';
import { localPoint, pointIn, turned, WORLD, type Frame } from '../math/frame';
import { range } from '../math/scalar';
import type { Vector } from '../math/vector';
import type { Props } from '../pose/patch';
import type { Wall } from '../pose/schema';
import { HEIGHT, project, WIDTH, type Ball, type Camera, type Pixel } from './camera';
import { COLOURS, fillShape, type Pen } from './pen';

const FLOOR = turned(WORLD, [-90, 0, 0]);
const WALL = { height: 2.6, thickness: 0.07, skirting: 0.09, margin: 0.3 };
/** Shadows are soft, so they are worked out at a fraction of the picture's size. */
export const SHADOW_SHRINK = 4;

/** The corners of a mat that lies under everything that comes near the floor. */
export function matCorners(balls: Ball[], { chair }: Props): Vector[] {
  const near = balls.filter(({ centre, radius }) => centre[1] - radius < 0.2).map((ball) => ball.centre);
  const { low, high } = boxAround(
    [...near, ...(chair ? chairCorners(chair) : []), [0.22, 0, 0], [-0.22, 0, 0]],
    0.075,
  );
  return [
    [low[0], 0, low[2]],
    [high[0], 0, low[2]],
    [high[0], 0, high[2]],
    [low[0], 0, high[2]],
  ];
}

function drawFloor(pen: Pen, camera: Camera, props: Props, balls: Ball[]): void {
  const corners = matCorners(balls, props);
  if (props.mat) {
    const top = corners.map((corner) => project(camera, corner));
    fillShape(
      pen,
      top.map(([x, y]): Pixel => [x, y + 0.014 * camera.pixelsPerMetre]),
      COLOURS.matEdge,
      10,
    );
    fillShape(pen, top, COLOURS.mat, 10);
    return;
  }
  const { low, high } = boxAround(corners, 0.125);
  const rim = range(72).map((step) => {
    const angle = (step * Math.PI) / 36;
    const on = (axis: number, wave: number): number =>
      (low[axis] + high[axis] + (high[axis] - low[axis]) * wave * 1.15) / 2;
    return project(camera, [on(0, Math.cos(angle)), 0, on(2, Math.sin(angle))]);
  });
  fillShape(pen, rim, COLOURS.floor, 4);
}

function drawWall(pen: Pen, camera: Camera, wall: Wall, balls: Ball[]): void {
  const frame = wallFrame(wall);
  const { low, high } = boxAround(
    balls.map((ball) => localPoint(frame, ball.centre)),
    WALL.margin,
  );
  const panel = ([x, z]: Pixel, [nextX, nextZ]: Pixel, height: number, colour: string): void => {
    const corners: Vector[] = [
      [x, 0, z],
      [nextX, 0, nextZ],
      [nextX, height, nextZ],
      [x, height, z],
    ];
    fillShape(
      pen,
      corners.map((corner) => project(camera, pointIn(frame, corner))),
      colour,
    );
  };
  for (const x of [low[0], high[0]]) panel([x, 0], [x, -WALL.thickness], WALL.height, COLOURS.wallEdge);
  panel([low[0], 0], [high[0], 0], WALL.height, COLOURS.wall);
  panel([low[0], 0], [high[0], 0], WALL.skirting, COLOURS.skirting);
}

/** What stays still behind the figure. `balls` stand for the body all through the clip. */
export function drawStage(pen: Pen, camera: Camera, props: Props, balls: Ball[]): void {
  pen.fillStyle = COLOURS.background;
  pen.fillRect(0, 0, WIDTH, HEIGHT);
  drawFloor(pen, camera, props, balls);
  if (props.wall) drawWall(pen, camera, props.wall, balls);
}

/** A soft blot on a plane (z = 0 in its frame), darker and tighter the nearer the ball is. */
function drawBlot(pen: Pen, camera: Camera, plane: Frame, { centre, radius }: Ball, reach: number): void {
  const [x, y, z] = localPoint(plane, centre);
  const gap = Math.max(0, z - radius);
  if (gap > reach) return;
  const size = radius * 1.5 + 0.012 + gap * 0.2;
  const [middle, across, along] = [
    [x, y],
    [x + size, y],
    [x, y + size],
  ].map(([u, v]) => project(camera, pointIn(plane, [u, v, 0])).map((value) => value / SHADOW_SHRINK));
  pen.setTransform(
    across[0] - middle[0],
    across[1] - middle[1],
    along[0] - middle[0],
    along[1] - middle[1],
    middle[0],
    middle[1],
  );
  const fade = pen.createRadialGradient(0, 0, 0, 0, 0, 1);
  fade.addColorStop(
    0,
    `rgba(0,64,96,${((0.07 + 0.36 * Math.exp(-gap * 16)) * (1 - gap / reach)).toFixed(3)})`,
  );
  fade.addColorStop(1, 'rgba(0,64,96,0)');
  pen.fillStyle = fade;
  pen.fillRect(-1, -1, 2, 2);
}

export function drawShadows(pen: Pen, camera: Camera, { chair, wall }: Props, balls: Ball[]): void {
  const feet = chair ? chairCorners(chair).map((centre) => ({ centre, radius: 0.025 })) : [];
  for (const ball of [...balls, ...feet]) drawBlot(pen, camera, FLOOR, ball, 1);
  if (wall) for (const ball of balls) drawBlot(pen, camera, wallFrame(wall), ball, 0.25);
}
