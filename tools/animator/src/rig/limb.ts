import { blendAxes, directionIn, frameFrom, pointIn, type Frame } from '../math/frame';
import { lerp } from '../math/scalar';
import {
  add,
  cross,
  distance,
  mix,
  scale,
  sided,
  squareTo,
  subtract,
  swing,
  turnAbout,
  unit,
  type Vector,
} from '../math/vector';
import type { Anchor, LimbBlend, LimbPose } from '../pose/pose';
import { ARM_BONES, LEG_BONES, type Bones } from './proportions';

/** Where a limb hangs from, and what it can be pinned to. */
export interface Socket {
  kind: 'arm' | 'leg';
  sign: number;
  root: Vector;
  anchor: (name: Anchor) => Frame;
}

interface Joints {
  root: Vector;
  joint: Vector;
  end: Vector;
  /** From the root to the pin, which is more than the limb's length when the pin is out of reach. */
  reach: number;
}

export interface Limb extends Joints {
  /** The hand or foot: y runs to the fingers or toes, and z leaves the palm or sole. */
  tip: Frame;
  curl: number;
}

const RELAXED_CURL = 0.25;

function bonesOf(socket: Socket): Bones {
  return socket.kind === 'arm' ? ARM_BONES : LEG_BONES;
}

function reachFor(socket: Socket, pin: Vector, bendToward: Vector): Joints {
  const { root } = socket;
  const [upper, lower] = bonesOf(socket);
  const reach = distance(pin, root);
  const line = unit(subtract(pin, root));
  const span = Math.min(reach, upper + lower - 1e-5);
  const along = (upper ** 2 - lower ** 2 + span ** 2) / (2 * span);
  const aside = Math.sqrt(Math.max(0, upper ** 2 - along ** 2));
  const joint = add(add(root, line, along), squareTo(bendToward, line), aside);
  return { root, joint, end: add(root, line, span), reach };
}

function aim(socket: Socket, upper: Vector, lower: Vector): Joints {
  const joint = add(socket.root, upper, bonesOf(socket)[0]);
  const end = add(joint, lower, bonesOf(socket)[1]);
  return { root: socket.root, joint, end, reach: distance(end, socket.root) };
}

export function boneDirections({ root, joint, end }: Joints): [upper: Vector, lower: Vector] {
  return [unit(subtract(joint, root)), unit(subtract(end, joint))];
}

function directionOf(socket: Socket, pose: LimbPose, local: Vector): Vector {
  return unit(directionIn(socket.anchor(pose.on ?? 'world'), sided(local, socket.sign)));
}

function pinOf(socket: Socket, pose: LimbPose, at: Vector): [pin: Vector, bendToward: Vector] {
  const natural: Vector = socket.kind === 'arm' ? [0.5, -0.5, -1] : [0.05, 0.3, 1];
  const pin = pointIn(socket.anchor(pose.on ?? 'world'), sided(at, socket.sign));
  return [pin, directionOf(socket, pose, pose.joint ?? natural)];
}

function jointsOf(socket: Socket, pose: LimbPose): Joints {
  if (pose.at) return reachFor(socket, ...pinOf(socket, pose, pose.at));
  const { upper = [0, -1, 0], lower = upper } = pose;
  return aim(socket, directionOf(socket, pose, upper), directionOf(socket, pose, lower));
}

/** Left alone, a hand carries on from the forearm with its palm inward, and a foot is square to the shin. */
function tipOf(socket: Socket, pose: LimbPose, joints: Joints): Frame {
  const [, lower] = boneDirections(joints);
  const isArm = socket.kind === 'arm';
  const across = socket.anchor(isArm ? 'chest' : 'hips').x;
  const natural = isArm ? lower : turnAbout(unit(cross(lower, across)), across, pose.point ?? 15);
  const tip = pose.tip ? directionOf(socket, pose, pose.tip) : natural;
  const naturalFace = isArm ? scale(across, -socket.sign) : cross(across, tip);
  const face = pose.face ? directionOf(socket, pose, pose.face) : naturalFace;
  return frameFrom(joints.end, tip, squareTo(face, tip));
}

/** Between two pins on one anchor the hand or foot slides in a line. Otherwise the bones swing. */
export function limbOf(socket: Socket, { from, to, share }: LimbBlend): Limb {
  const [first, last] = [jointsOf(socket, from), jointsOf(socket, to)];
  let joints = share < 1 ? first : last;
  if (from.at && to.at && from.on === to.on) {
    const [pins, nextPins] = [pinOf(socket, from, from.at), pinOf(socket, to, to.at)];
    joints = reachFor(socket, mix(pins[0], nextPins[0], share), mix(pins[1], nextPins[1], share));
  } else if (share > 0 && share < 1) {
    const targets = boneDirections(last);
    const [upper, lower] = boneDirections(first).map((bone, index) =>
      swing(bone, bone, targets[index], share),
    );
    joints = aim(socket, upper, lower);
  }
  return {
    ...joints,
    tip: blendAxes(joints.end, tipOf(socket, from, first), tipOf(socket, to, last), share),
    curl: lerp(from.curl ?? RELAXED_CURL, to.curl ?? RELAXED_CURL, share),
  };
}
