import { expect, it } from 'vitest';
import { someExercise } from '../../test/builders';
import { playSession } from '../../test/player';
import type { Exercise } from '../content/exercise';
import { clipStartBeat, currentBeat, describeBeat, describeCountdown, msUntilChange } from './readout';

function follow(dose: Partial<Exercise>) {
  const exercise = someExercise('a', { title: 'Bird dog', steps: ['Kneel.', 'Reach.'], reps: 2, ...dose });
  const player = playSession([exercise], ['a']);
  const shown = new Set<string>();
  const clipStarts = new Set<number>();
  while (player.state.stage === 'exercise') {
    shown.add(describeBeat(currentBeat(player.state), exercise));
    clipStarts.add(clipStartBeat(player.state, exercise).startMs / 1000);
    player.act('tick', msUntilChange(player.state));
  }
  return { heard: player.heard.join(' '), shown: [...shown], clipStarts: [...clipStarts] };
}

it('talks the member through holds on one side, then the other', () => {
  const side = 'Slowly. Hold. Release. Last one. Hold. Release.';
  expect(follow({ sides: 'each' })).toEqual({
    heard: `Get ready: Bird dog. Kneel. Reach. Begin on the left. ${side} Switch sides. Begin on the right. ${side} And rest. That is all for this session. How is your pain now?`,
    shown: [
      'Get ready',
      'Left side · 1 of 2',
      'Left side · 2 of 2',
      'Switch sides',
      'Right side · 1 of 2',
      'Right side · 2 of 2',
      'Rest',
    ],
    clipStarts: [0, 12, 18, 24, 29, 35],
  });
});

it('starts the clip of an alternating exercise once for each pair', () => {
  const { heard, clipStarts } = follow({ sides: 'alternating', holdSeconds: null });
  expect(heard).toContain('Slowly. Right. Last one. Left. Right. And rest.');
  expect(clipStarts).toEqual([0, 12, 18]);
});

it('counts nothing in a continuous exercise', () => {
  expect(follow({ reps: null, holdSeconds: 40 }).heard).toContain('Begin. Slowly. And rest.');
});

it('says the mistake, a pause, a swap and a skip', () => {
  const player = playSession([someExercise('a', { easierVariantId: 'b' }), someExercise('b')], ['a', 'a']);
  for (const action of ['showMistake', 'closeMistake', 'pause', 'resume', 'hurt', 'hurt', 'hurt'] as const) {
    player.act(action);
  }
  expect(player.heard.slice(1)).toEqual([
    'Avoid this: Rushing. Slow down.',
    'Paused.',
    'Carry on.',
    'Here is an easier one: b.',
    'We will leave that one out. Let it settle. Get ready: a. Move.',
    'Consider stopping, and asking for advice. Here is an easier one: b. Move.',
  ]);
});

it('writes the timer in minutes and seconds', () => {
  expect([5, 60, 75].map(describeCountdown)).toEqual(['0:05', '1:00', '1:15']);
});
