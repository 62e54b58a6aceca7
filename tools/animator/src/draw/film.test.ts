import type { Canvas } from '@napi-rs/canvas';
import { describe, expect, it } from 'vitest';
import { scriptsOf } from '../../test/scripts';
import { frameCount } from '../motion/script';
import { filmOf } from './film';
import { COLOURS } from './pen';

const BADGE_RIM = [54, 28] as const;

function colourAt(canvas: Canvas, x: number, y: number) {
  return `#${Buffer.from(canvas.getContext('2d').getImageData(x, y, 1, 1).data).toString('hex', 0, 3)}`;
}

function redOnFigure(canvas: Canvas) {
  const { data } = canvas.getContext('2d').getImageData(120, 0, 600, 540);
  return data.filter((red, at) => at % 4 === 0 && red > 190 && data[at + 1] < 100).length;
}

describe('the pictures', () => {
  const { demonstration, mistake } = scriptsOf();

  it('show the mistake in red under a cross, and end with no red under a tick', () => {
    const film = filmOf(mistake);
    const wrong = film(mistake.moves[0].arrives);
    expect(colourAt(wrong, ...BADGE_RIM)).toBe(COLOURS.wrong);
    expect(redOnFigure(wrong)).toBeGreaterThan(200);
    const last = film(frameCount(mistake) - 1);
    expect(colourAt(last, ...BADGE_RIM)).toBe(COLOURS.right);
    expect(redOnFigure(last)).toBeLessThan(20);
  });

  it('leave the demonstration without a badge, since the player mirrors it', () => {
    expect(colourAt(filmOf(demonstration)(0), ...BADGE_RIM)).toBe(COLOURS.background);
  });

  it('do not depend on what was drawn before', () => {
    const first = Buffer.from(filmOf(demonstration)(12).data());
    filmOf(scriptsOf({ posture: 'allFours' }).demonstration)(0);
    filmOf(demonstration)(11);
    expect(first.equals(filmOf(demonstration)(12).data())).toBe(true);
  });
});
