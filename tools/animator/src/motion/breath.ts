import { smoothstep } from '../math/scalar';
import type { Channels } from '../pose/pose';
import { frameCount, FRAMES_PER_SECOND, type Script } from './script';

const BREATH_SECONDS = 5;
const IN_SHARE = 0.4;
/** Few enough that a hold reuses its pictures, and enough that the steps cannot be seen. */
const FULLNESS_STEPS = 24;

export interface Breath {
  flow: 'in' | 'out' | 'held';
  /** How far through this in-breath or out-breath, from 0 to 1. */
  progress: number;
}

/** A whole number of breaths fits the clip, so that it loops. */
export function breathAt(script: Script, frame: number): Breath | undefined {
  const { fault } = script;
  if (fault?.breathing === 'held' && frame < fault.mendedAt) return { flow: 'held', progress: 0 };
  if (!script.breathing && !fault?.breathing) return undefined;
  const first = fault?.breathing === 'held' ? fault.mendedAt : 0;
  const frames = frameCount(script) - first;
  const breaths = Math.max(1, Math.round(frames / FRAMES_PER_SECOND / BREATH_SECONDS));
  const phase = (((frame - first) * breaths) / frames) % 1;
  return phase < IN_SHARE
    ? { flow: 'in', progress: phase / IN_SHARE }
    : { flow: 'out', progress: (phase - IN_SHARE) / (1 - IN_SHARE) };
}

export function withBreath(channels: Channels, script: Script, frame: number): Channels {
  const breath = breathAt(script, frame);
  if (!breath) return channels;
  const filled = smoothstep(0, 1, breath.flow === 'out' ? 1 - breath.progress : breath.progress);
  const fullness = Math.round(filled * FULLNESS_STEPS) / FULLNESS_STEPS;
  const inChest = script.fault?.breathing ? channels.wrong : 0;
  return {
    ...channels,
    'swell.belly': channels['swell.belly'] + fullness * (1 - inChest),
    'swell.chest': channels['swell.chest'] + inChest * (breath.flow === 'held' ? 1 : fullness),
  };
}
