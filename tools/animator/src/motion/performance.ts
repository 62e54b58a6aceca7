import { roundedJson } from '../math/rounded';
import type { Moment } from '../pose/pose';
import type { Skeleton } from '../rig/skeleton';
import { settle } from '../rig/supports';
import { withBreath } from './breath';
import { momentAt } from './interpolate';
import type { Script } from './script';

export interface Instant {
  moment: Moment;
  body: Skeleton;
}

/** The figure at any frame of a script. Frames that show the same pose share one `body`. */
export type Performance = (frame: number) => Instant;

export function perform(script: Script): Performance {
  const bodies = new Map<string, Skeleton>();
  return (frame) => {
    const posed = momentAt(script, frame);
    const moment = { ...posed, channels: withBreath(posed.channels, script, frame) };
    // A way back that retraces the way out blends the same limbs in the opposite order.
    const limbs = Object.values(moment.limbs).map(({ from, to, share }) =>
      [roundedJson([from, 1 - share]), roundedJson([to, share])].sort(),
    );
    const key = roundedJson(Object.values(moment.channels)) + limbs.join();
    const body = bodies.get(key) ?? settle(moment);
    bodies.set(key, body);
    return { moment, body };
  };
}
