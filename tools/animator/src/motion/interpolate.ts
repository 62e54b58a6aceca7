import { isDeepStrictEqual } from 'node:util';
import { lerp } from '../math/scalar';
import {
  CHANNELS,
  LIMBS,
  recordOf,
  type LimbBlend,
  type LimbName,
  type Moment,
  type Pose,
} from '../pose/pose';
import { supportsIn } from '../rig/supports';
import { frameCount, type Key, type Script } from './script';

/** The supports and contacts that hold all the way from one pose to another. */
export function sharedContacts(from: Pose, to: Pose, share: number): Pick<Pose, 'keep' | 'touching'> {
  const keep: Pose['keep'] = {};
  for (const [channel, [landmark, measure, value]] of supportsIn(from.keep)) {
    const next = to.keep[channel];
    if (next?.[0] === landmark && next[1] === measure)
      keep[channel] = [landmark, measure, lerp(value, next[2], share)];
  }
  return { keep, touching: from.touching.filter((landmark) => to.touching.includes(landmark)) };
}

/** The key before a frame's span, the two that bound it, and the one after. A loop wraps round. */
function keysAround(script: Script, frame: number): Key[] {
  const { keys, fault } = script;
  const last = keys.length - 1;
  const index = Math.min(
    last - 1,
    keys.findLastIndex((key) => key.frame <= frame),
  );
  const wrapped = (key: Key, laps: number): Key => ({ ...key, frame: key.frame + laps * frameCount(script) });
  return [
    keys[index - 1] ?? wrapped(keys[fault ? 0 : last - 1], -1),
    keys[index],
    keys[index + 1],
    keys[index + 2] ?? wrapped(keys[fault ? last : 1], 1),
  ];
}

/** A monotone cubic: it passes smoothly through a waypoint, and comes to rest wherever it holds or turns back. */
function eased(keys: Key[], values: number[], share: number): number {
  const [before, during, after] = [0, 1, 2].map(
    (index) => (values[index + 1] - values[index]) / (keys[index + 1].frame - keys[index].frame),
  );
  const span = keys[2].frame - keys[1].frame;
  const slopeWith = (other: number): number =>
    other * during > 0 ? (span * 2 * other * during) / (other + during) : 0;
  const rest = 1 - share;
  return (
    lerp(values[1], values[2], share * share * (3 - 2 * share)) +
    share * rest * (slopeWith(before) * rest - slopeWith(after) * share)
  );
}

function limbBlend(keys: Key[], name: LimbName, share: number): LimbBlend {
  const [before, from, to, after] = keys.map((key) => key.pose.limbs[name]);
  if (isDeepStrictEqual(from, to)) return { from, to, share: 0 };
  const carriesOn = (other: unknown): boolean =>
    !isDeepStrictEqual(other, from) && !isDeepStrictEqual(other, to);
  return {
    from,
    to,
    share: eased(keys, [carriesOn(before) ? -1 : 0, 0, 1, carriesOn(after) ? 2 : 1], share),
  };
}

export function momentAt(script: Script, frame: number): Moment {
  const keys = keysAround(script, frame);
  const [, from, to] = keys;
  const share = (frame - from.frame) / (to.frame - from.frame);
  return {
    ...sharedContacts(from.pose, to.pose, eased(keys, [0, 0, 1, 1], share)),
    channels: recordOf(CHANNELS, (name) =>
      eased(
        keys,
        keys.map((key) => key.pose.channels[name]),
        share,
      ),
    ),
    limbs: recordOf(LIMBS, (name) => limbBlend(keys, name, share)),
  };
}
