import { lerp } from '../math/scalar';
import { patchPose } from '../pose/patch';
import { CHANNELS, momentOf, recordOf, type Channels, type Pose } from '../pose/pose';
import type { PosePatch, Presets } from '../pose/schema';
import { settle } from '../rig/supports';
import { sharedContacts } from './interpolate';
import { FRAMES_PER_SECOND, type Key } from './script';

/** The first and last legs of a path get longer, as they speed up and slow down. */
const EASING_SHARE = 0.25;

export function settled(pose: Pose): Pose {
  return { ...pose, channels: settle(momentOf(pose)).channels };
}

export function withChannels(pose: Pose, changes: Partial<Channels>): Pose {
  return { ...pose, channels: { ...pose.channels, ...changes } };
}

/** The poses after `from`. Numbers that a waypoint leaves out are on their way; limbs that it leaves out wait. */
export function pathOf(from: Pose, waypoints: PosePatch[], to: Pose, presets: Presets): Pose[] {
  let { limbs } = from;
  const passed = waypoints.map((patch, index) => {
    const share = (index + 1) / (waypoints.length + 1);
    const channels = recordOf(CHANNELS, (name) => lerp(from.channels[name], to.channels[name], share));
    const pose = settled(patchPose({ ...sharedContacts(from, to, share), channels, limbs }, patch, presets));
    limbs = pose.limbs;
    return pose;
  });
  return [...passed, to];
}

export function retraced(from: Pose, path: Pose[]): Pose[] {
  return [...path.slice(0, -1).reverse(), from];
}

export class Timeline {
  readonly keys: Key[];
  private seconds = 0;

  constructor(start: Pose) {
    this.keys = [{ frame: 0, pose: start }];
  }

  get pose(): Pose {
    return this.keys[this.keys.length - 1].pose;
  }

  /** Passes through the poses, and returns the frame of the last. */
  travel(path: Pose[], seconds: number): number {
    const begun = this.seconds;
    path.forEach((pose, index) => {
      const isLast = index === path.length - 1;
      const share = isLast ? 1 : (index + 1 + EASING_SHARE) / (path.length + 2 * EASING_SHARE);
      this.seconds = begun + seconds * share;
      if (seconds > 0) this.keys.push({ frame: Math.round(this.seconds * FRAMES_PER_SECOND), pose });
    });
    return Math.round(this.seconds * FRAMES_PER_SECOND);
  }

  wait(seconds: number): number {
    return this.travel([this.pose], seconds);
  }
}
