import { pointIn } from '../math/frame';
import { lerp, range, smoothstep } from '../math/scalar';
import type { Breath } from '../motion/breath';
import type { Fault } from '../motion/script';
import type { Skeleton } from '../rig/skeleton';
import { project, type Ball, type Camera, type Pixel } from './camera';
import { COLOURS, drawSign, fillShape, strokeLines, type Pen } from './pen';

const CROSS: Pixel[][] = [
  [
    [-0.36, -0.36],
    [0.36, 0.36],
  ],
  [
    [0.36, -0.36],
    [-0.36, 0.36],
  ],
];
const TICK: Pixel[][] = [
  [
    [-0.44, 0.04],
    [-0.12, 0.36],
    [0.45, -0.32],
  ],
];
const PAUSE: Pixel[][] = [
  [
    [-0.24, -0.36],
    [-0.24, 0.36],
  ],
  [
    [0.24, -0.36],
    [0.24, 0.36],
  ],
];
const BADGE = { centre: [54, 54] as Pixel, radius: 34, swapFrames: 6 };

/** The cross shrinks away as the form is mended, and the tick grows in its place. */
export function drawVerdict(pen: Pen, fault: Fault, frame: number): void {
  const since = frame - (fault.mendedAt - BADGE.swapFrames);
  const radius = BADGE.radius * smoothstep(0, BADGE.swapFrames, Math.abs(since));
  if (radius > 0)
    drawSign(pen, BADGE.centre, radius, since < 0 ? COLOURS.wrong : COLOURS.right, since < 0 ? CROSS : TICK);
}

/** Points from the first pixel to the last, with a white edge that keeps it clear on any ground. */
export function drawArrow(pen: Pen, line: Pixel[], colour: string, width: number): void {
  const [tipX, tipY] = line[line.length - 1];
  const size = width * 2.8;
  const neck = line.findLastIndex(([x, y]) => Math.hypot(x - tipX, y - tipY) > size);
  if (neck < 0) return;
  const heading = Math.atan2(tipY - line[neck][1], tipX - line[neck][0]);
  const behind = (angle: number, by: number): Pixel => [
    tipX - by * Math.cos(heading + angle),
    tipY - by * Math.sin(heading + angle),
  ];
  const shaft = [...line.slice(0, neck + 1), behind(0, size * 0.6)];
  for (const [ink, edge] of [
    [COLOURS.white, 4],
    [colour, 0],
  ] as const) {
    strokeLines(pen, [shaft], ink, width + edge);
    fillShape(pen, [[tipX, tipY], behind(0.55, size), behind(-0.55, size)], ink, 3 + edge);
  }
}

/** The space in front of the face where the breath is drawn. */
export function breathBall({ head }: Skeleton): Ball {
  return { centre: pointIn(head, [0, -0.05, 0.2]), radius: 0.075 };
}

/** Three streams of air flow to or from the face, or a red pause sign shows that none does. */
export function drawBreath(pen: Pen, camera: Camera, body: Skeleton, { flow, progress }: Breath): void {
  if (flow === 'held') {
    pen.globalAlpha = body.channels.wrong;
    drawSign(pen, project(camera, breathBall(body).centre), 24, COLOURS.wrong, PAUSE);
    return;
  }
  pen.globalAlpha = smoothstep(0, 0.15, progress) * smoothstep(1, 0.85, progress);
  for (const fan of [-1, 0, 1]) {
    const stream = range(9).map((step) => {
      const travelled = progress * 0.35 + (step / 8) * 0.65;
      const out = flow === 'out' ? travelled : 1 - travelled;
      const spread = fan * (0.022 + 0.05 * out * out + 0.02 * out);
      return project(camera, pointIn(body.head, [spread * 0.6, -0.04 + spread, lerp(0.12, 0.27, out)]));
    });
    drawArrow(pen, stream, COLOURS.air, 4.5);
  }
}
