import { describe, expect, it } from 'vitest';
import { scriptsOf, type PoseInput } from '../../test/scripts';
import { shotOf } from '../draw/shot';
import { faultsOf, faultsOfShot } from './check';

const messagesOf = (faults: { message: string }[]) => faults.map(({ message }) => message).join('\n');

const BAD_POSES: [fault: string, pose: PoseInput][] = [
  ['left foot through the floor', { end: { leftLeg: { move: [0, -0.04, 0] } } }],
  ['through the chair', { end: { hips: { y: 0.48 } } }],
  ['through the wall', { wall: { side: 'front', away: 0.45 } }],
  ['left hand through the waist', { end: { leftArm: { use: 'onBelly', move: [0, 0, -0.07] } } }],
  ['left leg short of its pin', { end: { leftLeg: { move: [0, 0, 0.5] } } }],
  ['hips not touching anything', { start: { hips: { y: 0.58 } } }],
  ['hips.x cannot keep hips y 1', { start: { keep: { 'hips.x': ['hips', 'y', 1] } } }],
  ['neck.twist 70', { end: { neck: { twist: 70 } } }],
  [
    'left knee bent backward',
    { posture: 'standing', end: { leftLeg: { thigh: 'down', shin: 'down forward' } } },
  ],
  ['left foot upside down', { end: { leftLeg: { move: [0, 0.1, 0], sole: 'up' } } }],
  ['left wrist bent', { end: { leftArm: { upper: 'down', forearm: 'forward', fingers: 'up back' } } }],
  ['left hand twisted', { end: { leftArm: { upper: 'down', forearm: 'forward', palm: 'out' } } }],
  [
    'moves in one frame',
    { mistake: { region: 'leftArm', seconds: 0.1, pose: { leftArm: { upper: 'forward' } } } },
  ],
  ['the movement is too small to see', { end: { neck: { bend: 1 } } }],
  ['the marked region is too like', { mistake: { region: 'knees', pose: { upperBack: { bend: 25 } } } }],
];

describe('the pose checks', () => {
  it('pass a sound pose', () => {
    expect(faultsOf(scriptsOf())).toEqual([]);
  });

  it.each(BAD_POSES)('find "%s"', (fault, pose) => {
    expect(messagesOf(faultsOf(scriptsOf(pose)))).toContain(fault);
  });

  it('find a loop that does not close, as when a lopsided start is mirrored', () => {
    const scripts = scriptsOf({ start: { neck: { side: 15 } } }, { sides: 'alternating' });
    expect(messagesOf(faultsOf(scripts))).toContain('the end is away from the start');
  });

  it('find a figure that leaves the frame', () => {
    const shot = shotOf(scriptsOf().demonstration);
    const camera = { ...shot.camera, pixelsPerMetre: shot.camera.pixelsPerMetre * 1.3 };
    expect(messagesOf(faultsOfShot({ ...shot, camera }, []))).toContain('head out of frame');
  });

  it('accept a still pose whose work is shown by a glow or the breath', () => {
    expect(faultsOf(scriptsOf({ end: {}, glow: 'belly' }))).toEqual([]);
    expect(
      faultsOf(scriptsOf({ end: {}, mistake: { region: 'chest', breathing: 'held' }, breathing: true })),
    ).toEqual([]);
  });
});
