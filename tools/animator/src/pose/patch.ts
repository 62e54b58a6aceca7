import { add } from '../math/vector';
import type { LimbPatch } from './limb-schema';
import { CHANNELS, LIMBS, recordOf, type Channel, type LimbName, type LimbPose, type Pose } from './pose';
import type { Chair, PosePatch, Presets, View, Wall } from './schema';

export interface Props {
  mat?: boolean;
  chair?: Chair;
  wall?: Wall;
}

interface Posture extends Props {
  pose: Pose;
  view: View;
}

const NO_POSTURE: Posture = {
  view: { turn: 90, tilt: 8, frame: 'body' },
  pose: {
    channels: recordOf(CHANNELS, () => 0),
    limbs: recordOf(LIMBS, () => ({})),
    keep: {},
    touching: [],
  },
};

function presetIn<Preset>(presets: Record<string, Preset>, name: string): Preset {
  if (Object.hasOwn(presets, name)) return presets[name];
  throw new Error(`No preset is named "${name}". Choose from: ${Object.keys(presets).join(', ')}`);
}

function patchLimb(limb: LimbPose, patch: LimbPatch, presets: Record<string, LimbPatch>): LimbPose {
  const { use, move, ...changes } = patch;
  const base = use ? patchLimb({}, presetIn(presets, use), presets) : limb;
  // Directions that suited a pinned limb would mislead an aimed one, and the other way round.
  const changesKind = base.at ? changes.upper : changes.at;
  const patched = { ...(changesKind ? {} : base), ...changes };
  if (patched.at) return move ? { ...patched, at: add(patched.at, move) } : patched;
  if (!patched.upper || move)
    throw new Error('Pin a limb with "at", or aim it; only a pinned limb can "move"');
  return patched;
}

function channelIn(patch: PosePatch, channel: Channel): number | undefined {
  if (channel === 'work' || channel === 'wrong') return patch[channel];
  const [group, field] = channel.split('.');
  const groups = patch as Record<string, Record<string, number> | undefined>;
  return groups[group]?.[field] ?? (group.endsWith('Shoulder') ? groups.shoulders?.[field] : undefined);
}

export function patchPose(pose: Pose, patch: PosePatch, presets: Presets): Pose {
  const limbFor = (name: LimbName): LimbPose => {
    const pair = name.endsWith('Arm') ? 'arms' : 'legs';
    return [patch[pair], patch[name]].reduce<LimbPose>(
      (limb, change) => (change ? patchLimb(limb, change, presets[pair]) : limb),
      pose.limbs[name],
    );
  };
  return {
    channels: recordOf(CHANNELS, (channel) => channelIn(patch, channel) ?? pose.channels[channel]),
    limbs: recordOf(LIMBS, limbFor),
    keep: { ...pose.keep, ...patch.keep },
    touching: patch.touching ?? pose.touching,
  };
}

export function postureNamed(name: string, presets: Presets): Posture {
  const { use, pose, view, ...props } = presetIn(presets.postures, name);
  const base = use ? postureNamed(use, presets) : NO_POSTURE;
  return { ...base, ...props, view: { ...base.view, ...view }, pose: patchPose(base.pose, pose, presets) };
}
