import type { Dose } from '@back-and-neck/domain';
import { clamp, range } from '../math/scalar';
import { mirrorArrow, mirrorPose, otherSide } from '../pose/mirror';
import { patchPose, postureNamed } from '../pose/patch';
import type { Pose } from '../pose/pose';
import type { PoseFile, PosePatch, Presets, Repetition } from '../pose/schema';
import type { Move, Script } from './script';
import { pathOf, retraced, settled, Timeline, withChannels } from './timeline';

export interface Scripts {
  demonstration: Script;
  mistake: Script;
}

interface Pace {
  oneWay: number;
  hold: number;
  alternate: boolean;
}

interface Scene {
  file: PoseFile;
  presets: Presets;
  pace: Pace;
  start: Pose;
}

const MISTAKE_SECONDS = { leadIn: 0.4, wrong: 1.8, mending: 1.3, right: 2.2 };
const RESTING_LOOP = { seconds: 6, hold: 0, alternate: false };

function paceOf(dose: Dose, file: PoseFile): Pace {
  if (dose.reps === null) {
    const { seconds, hold, alternate } = file.loop ?? RESTING_LOOP;
    return { oneWay: seconds / (alternate ? 4 : 2), hold, alternate };
  }
  return {
    oneWay: dose.moveSeconds / 2,
    hold: dose.holdSeconds ?? 0,
    alternate: dose.sides === 'alternating',
  };
}

function endOf({ start, presets }: Scene, patch: PosePatch): Pose {
  return settled(patchPose(withChannels(start, { work: 1 }), patch, presets));
}

function demonstrate(scene: Scene): Pick<Script, 'keys' | 'moves'> {
  const { file, presets, pace, start } = scene;
  const timeline = new Timeline(start);
  const repeat = ({ via, end, back, arrows, glow, view }: Repetition, mirrored: boolean): Move => {
    const facing = (path: Pose[]): Pose[] => (mirrored ? path.map(mirrorPose) : path);
    const peak = endOf(scene, end);
    const wayOut = pathOf(start, via, peak, presets);
    const wayBack = back ? pathOf(peak, back, start, presets) : retraced(start, wayOut);
    return {
      starts: timeline.wait(0),
      arrives: timeline.travel(facing(wayOut), pace.oneWay),
      leaves: timeline.wait(pace.hold),
      ends: timeline.travel(facing(wayBack), pace.oneWay),
      arrows: mirrored ? arrows.map(mirrorArrow) : arrows,
      glow: mirrored ? glow.map(otherSide) : glow,
      circles: back !== undefined,
      view,
    };
  };
  const sides = pace.alternate ? [false, true] : [false];
  const repetitions = range(file.loop?.times ?? 1).flatMap(() => [file, ...file.then]);
  const moves = repetitions.flatMap((one) => sides.map((mirrored) => repeat(one, mirrored)));
  return { keys: timeline.keys, moves };
}

/** Goes wrong under a cross, then mends it, or starts again, and ends on the right form under a tick. */
function blunder(scene: Scene): Pick<Script, 'keys' | 'moves' | 'fault'> {
  const { file, presets, pace } = scene;
  const { mistake } = file;
  const ends = [scene.start, endOf(scene, file.end)];
  const [from, right] = mistake.reverse ? ends.toReversed() : ends;
  const via = mistake.reverse ? file.via.toReversed() : file.via;
  const spoil = (pose: Pose, patch: PosePatch, wrong = 1): Pose =>
    settled(withChannels(patchPose(pose, patch, presets), { work: 0, wrong }));
  const first = spoil(from, mistake.start ?? {}, mistake.start ? 1 : 0);
  const wrong = spoil(right, mistake.pose);
  const wrongWay = pathOf(first, mistake.via ?? via, wrong, presets);
  const seconds = clamp(pace.oneWay, 1, 2.5);

  const timeline = new Timeline(first);
  const starts = timeline.wait(MISTAKE_SECONDS.leadIn);
  const arrives = timeline.travel(wrongWay, mistake.seconds ?? seconds);
  for (const step of mistake.then) timeline.travel([spoil(wrong, step.pose)], step.seconds);
  const leaves = timeline.wait(MISTAKE_SECONDS.wrong / (mistake.then.length > 0 ? 2 : 1));
  const mended = mistake.replay
    ? timeline.travel(retraced(from, wrongWay), seconds)
    : timeline.travel([right], MISTAKE_SECONDS.mending);
  if (mistake.replay) {
    timeline.wait(MISTAKE_SECONDS.leadIn);
    timeline.travel(pathOf(from, via, right, presets), seconds);
  }
  timeline.wait(MISTAKE_SECONDS.right);
  return {
    keys: timeline.keys,
    moves: [{ starts, arrives, leaves, ends: leaves, arrows: mistake.arrows, glow: file.glow }],
    fault: { region: mistake.region, breathing: mistake.breathing, mendedAt: mended },
  };
}

/** Turns a pose file and the exercise's dose into the scripts of its two clips. */
export function direct(file: PoseFile, dose: Dose, presets: Presets): Scripts {
  const posture = postureNamed(file.posture, presets);
  const start = settled(patchPose(posture.pose, file.start, presets));
  const scene = { file, presets, start, pace: paceOf(dose, file) };
  const { mat = posture.mat, chair = posture.chair, wall = posture.wall, guides, breathing, mistake } = file;
  const view = { ...posture.view, ...file.view };
  return {
    demonstration: {
      ...demonstrate(scene),
      view,
      props: { mat, chair, wall },
      guides,
      breathing,
      thumbnail: file.thumbnail,
    },
    mistake: {
      ...blunder(scene),
      view: { ...view, ...mistake.view },
      props: { mat, chair: mistake.chair ?? chair, wall },
      guides: mistake.guides ?? guides.filter((guide) => guide !== 'ghost'),
      breathing,
    },
  };
}
