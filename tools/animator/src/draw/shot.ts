import { chairCorners } from '../figure/props';
import { pointIn } from '../math/frame';
import { range } from '../math/scalar';
import type { Vector } from '../math/vector';
import { perform, type Performance } from '../motion/performance';
import { frameCount, type Script } from '../motion/script';
import { probesOf } from '../rig/probes';
import { arrowPathsOf } from './arrow-paths';
import { axesOf, cameraOn, framedIn, type Ball, type Camera } from './camera';
import { breathBall } from './signs';
import { matCorners } from './stage';

/** A script with its camera placed and its arrows laid out. */
export interface Shot {
  script: Script;
  performance: Performance;
  camera: Camera;
  /** Stand for the body all through the clip. */
  balls: Ball[];
  /** For each move, in the world. */
  arrows: { points: Vector[]; follows: boolean }[][];
}

const FRAMING_STEP = 6;

export function shotOf(script: Script): Shot {
  const { view, props } = script;
  const performance = perform(script);
  const frames = range(Math.ceil(frameCount(script) / FRAMING_STEP)).map((step) => step * FRAMING_STEP);
  const bodies = [
    ...new Set([...frames, ...script.keys.map((key) => key.frame)].map((frame) => performance(frame).body)),
  ];
  const probes = bodies.map(probesOf);
  const balls = probes.flat();
  const scenery = [
    ...(props.chair ? chairCorners(props.chair) : []),
    ...(props.mat && view.tilt < 25 ? matCorners(balls, props) : []),
  ];
  const subject = [
    ...probes.flatMap((ofBody) => framedIn(view, ofBody)),
    ...(view.frame === 'body' ? scenery.map((centre) => ({ centre, radius: -0.015 })) : []),
    ...(script.breathing || script.fault?.breathing ? bodies.map(breathBall) : []),
  ];
  const axes = axesOf(view);
  const pixel = 1 / cameraOn(view, subject).pixelsPerMetre;
  const arrows = script.moves.map((move) =>
    arrowPathsOf(move, performance, axes, pixel).map(({ points, follows }) => ({
      follows,
      points: points.map((point) => pointIn(axes, point)),
    })),
  );
  const arrowBalls = arrows
    .flat()
    .flatMap(({ points }) => points.map((centre) => ({ centre, radius: 6 * pixel })));
  return { script, performance, balls, arrows, camera: cameraOn(view, [...subject, ...arrowBalls]) };
}
