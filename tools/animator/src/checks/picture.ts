import { framedIn, pixelsOutside, project } from '../draw/camera';
import type { Shot } from '../draw/shot';
import { distance } from '../math/vector';
import { frameCount, type Script } from '../motion/script';
import { spotsOf } from '../rig/landmarks';
import { probesOf, type Probe } from '../rig/probes';
import type { Skeleton } from '../rig/skeleton';
import { millimetres, type Finding } from './finding';

const MOST_MILLIMETRES_A_FRAME = 75;
/** The least movement that a viewer notices. */
const NOTICEABLE_PIXELS = 8;

export function outOfFrame({ camera, script }: Shot, probes: Probe[]): Finding[] {
  return framedIn(script.view, probes).map((probe) => ({
    rule: 'framing',
    subject: `${probe.name} out of frame`,
    amount: pixelsOutside(camera, probe),
    limit: 0,
    unit: 'px',
  }));
}

export function jumps(before: Probe[], after: Probe[], frames: number): Finding[] {
  return after.map(({ name, centre }, index) =>
    millimetres(
      'jump',
      `${name} moves in one frame`,
      distance(centre, before[index].centre) / frames,
      MOST_MILLIMETRES_A_FRAME,
    ),
  );
}

export function openLoop({ script, performance }: Shot): Finding[] {
  const [first, last] = [0, frameCount(script)].map((frame) => probesOf(performance(frame).body));
  const gap = Math.max(...first.map(({ centre }, index) => distance(centre, last[index].centre)));
  return [millimetres('loop', 'the end is away from the start', gap, 1)];
}

function pixelsApart({ camera }: Shot, bodies: Skeleton[], counts: (probe: Probe) => boolean): number {
  const [first, second] = bodies.map(probesOf);
  const gaps = first.map((probe, index) => {
    const [[x, y], [nextX, nextY]] = [probe, second[index]].map(({ centre }) => project(camera, centre));
    return counts(probe) ? Math.hypot(nextX - x, nextY - y) : 0;
  });
  return Math.max(...gaps);
}

function tooSlight(rule: 'visible' | 'mistake', subject: string, pixels: number): Finding {
  return { rule, subject, amount: NOTICEABLE_PIXELS - pixels, limit: 0, unit: 'px' };
}

/** Where little moves, a glow or the breath has to show the work. */
export function unseenMovement(shot: Shot): Finding[] {
  const { script, performance } = shot;
  return script.moves
    .filter((move) => move.glow.length === 0 && !script.breathing)
    .map(({ starts, arrives }) => {
      const bodies = [starts, arrives].map((frame) => performance(frame).body);
      return tooSlight(
        'visible',
        'the movement is too small to see, by',
        pixelsApart(shot, bodies, () => true),
      );
    });
}

function isAboutPaceOrBreath({ fault, keys, moves }: Script, demonstration: Script): boolean {
  const [{ starts, arrives, leaves }] = moves;
  const bounces = keys.some(({ frame }) => frame > arrives && frame < leaves);
  return (
    Boolean(fault?.breathing) ||
    bounces ||
    arrives - starts < Math.min(30, demonstration.moves[0].arrives / 2)
  );
}

/** The marked region must lie visibly elsewhere than in the right form, on which the clip ends. */
export function unseenMistake(shot: Shot, demonstration: Script): Finding[] {
  const { script, performance } = shot;
  if (!script.fault || isAboutPaceOrBreath(script, demonstration)) return [];
  const bodies = [script.moves[0].arrives, frameCount(script)].map((frame) => performance(frame).body);
  const spots = script.fault.region.flatMap((landmark) => spotsOf(bodies[0], landmark));
  const isMarked = (probe: Probe): boolean =>
    spots.some(({ centre, radius }) => distance(centre, probe.centre) < radius + probe.radius + 0.03);
  return [
    tooSlight(
      'mistake',
      'the marked region is too like the right form, by',
      pixelsApart(shot, bodies, isMarked),
    ),
  ];
}
