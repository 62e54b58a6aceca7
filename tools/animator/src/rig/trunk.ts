import { moved, pointIn, turned, WORLD, type Angles, type Frame } from '../math/frame';
import { DEGREE } from '../math/scalar';
import { scale, type Vector } from '../math/vector';
import type { Channels, SpineJoint } from '../pose/pose';
import { girthsWith, LINK_LENGTH, SPINE_LINKS, type Girth } from './proportions';

export interface Trunk {
  spine: Frame[];
  girths: Girth[];
  neck: Frame[];
  head: Frame;
}

const LOW_BACK = { from: 6, to: 26 };
const UPPER_BACK = { from: 26, to: 48 };
const NECK_LEAN = 12;
const NECK_BEND_SHARES = [0.7, 0.3, 0];
const NECK_LINK = 0.04;
const COLLARBONE = 0.156;

function anglesOf(channels: Channels, joint: SpineJoint): Angles {
  return [channels[`${joint}.bend`], channels[`${joint}.side`], channels[`${joint}.twist`]];
}

function spineOf(channels: Channels): Frame[] {
  const low = scale(anglesOf(channels, 'lowBack'), 1 / (LOW_BACK.to - LOW_BACK.from));
  const upper = scale(anglesOf(channels, 'upperBack'), 1 / (UPPER_BACK.to - UPPER_BACK.from));
  const hips = moved(WORLD, [channels['hips.x'], channels['hips.y'], channels['hips.z']]);
  const spine = [turned(hips, anglesOf(channels, 'hips'))];
  for (let link = 0; link < SPINE_LINKS; link++) {
    const next = moved(spine[link], [0, LINK_LENGTH, 0]);
    const isRigid = link < LOW_BACK.from || link >= UPPER_BACK.to;
    spine.push(isRigid ? next : turned(next, link < LOW_BACK.to ? low : upper));
  }
  return spine;
}

export function trunkOf(channels: Channels): Trunk {
  const spine = spineOf(channels);
  // The head tips back as far as the neck leans, so `head.forward` glides it with the eyes level.
  const lean = NECK_LEAN + channels['head.forward'];
  const [bend, side, twist] = anglesOf(channels, 'neck');
  const neck: Frame[] = [];
  let top = moved(spine[49], [0, 0, -0.025]);
  for (const share of NECK_BEND_SHARES) {
    const link = turned(top, [(bend + lean) * share, side / 3, twist / 3]);
    neck.push(link);
    top = moved(link, [0, NECK_LINK, 0]);
  }
  const skull = turned(turned(top, [-lean, 0, 0]), anglesOf(channels, 'head'));
  return {
    spine,
    girths: girthsWith(channels['swell.belly'], channels['swell.chest']),
    neck: [...neck, top],
    head: moved(skull, [0, 0.035, 0.014]),
  };
}

export function shoulderJoint(trunk: Trunk, channels: Channels, sign: number): Vector {
  const shoulder = sign > 0 ? 'leftShoulder' : 'rightShoulder';
  const back = channels[`${shoulder}.back`] * DEGREE;
  const up = channels[`${shoulder}.up`];
  return pointIn(trunk.spine[45], [
    sign * (COLLARBONE * Math.cos(back) - Math.max(0, up) * 0.2),
    up - 0.016,
    -0.008 - COLLARBONE * Math.sin(back),
  ]);
}
