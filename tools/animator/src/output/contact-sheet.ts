import { createCanvas } from '@napi-rs/canvas';
import { describeDose } from '@back-and-neck/domain';
import { HEIGHT, WIDTH } from '../draw/camera';
import { filmOf } from '../draw/film';
import { COLOURS, type Pen } from '../draw/pen';
import type { Animation } from '../library';
import { range } from '../math/scalar';
import { frameCount, peakFrame, type Script } from '../motion/script';

const TEXT = { width: 250, margin: 8, lineHeight: 16 };
const COLUMNS = 5;

export interface SheetOptions {
  /** Of one picture, in pixels. */
  width: number;
  /** Shows each clip as this many evenly spaced frames, in place of the key frames. */
  frames?: number;
}

type Still = [script: Script, frame: number];

function stillsOf({ demonstration, mistake }: Animation, frames?: number): Still[] {
  if (frames) {
    return [demonstration, mistake].flatMap((script) =>
      range(frames).map((step): Still => [script, Math.round((step * frameCount(script)) / frames)]),
    );
  }
  const [move] = demonstration.moves;
  return [
    [demonstration, 0],
    [demonstration, Math.round(move.arrives / 2)],
    [demonstration, peakFrame(move)],
    [mistake, peakFrame(mistake.moves[0])],
    [mistake, frameCount(mistake) - 1],
  ];
}

function wrapped(pen: Pen, paragraph: string): string[] {
  const lines = [''];
  for (const word of paragraph.split(' ')) {
    const longer = `${lines[lines.length - 1]}${word} `;
    if (pen.measureText(longer).width > TEXT.width - TEXT.margin) lines.push(`${word} `);
    else lines[lines.length - 1] = longer;
  }
  return lines;
}

function writeSteps(pen: Pen, { exercise }: Animation, top: number): void {
  const paragraphs = [
    [`${exercise.id}: ${describeDose(exercise)}`, COLOURS.right],
    ...exercise.steps.map((step, index) => [`${index + 1}. ${step}`, COLOURS.arrow]),
    [exercise.mistake, COLOURS.wrong],
    [exercise.fix, COLOURS.right],
  ];
  pen.font = '13px Inter, Arial, "DejaVu Sans", sans-serif';
  paragraphs
    .flatMap(([text, colour]) => wrapped(pen, text).map((line) => [line, colour]))
    .forEach(([line, colour], index) => {
      pen.fillStyle = colour;
      pen.fillText(line, TEXT.margin, top + (index + 1) * TEXT.lineHeight);
    });
}

/** A PNG with each exercise's words beside its start, halfway, end, mistake and mended form. */
export function contactSheet(animations: Animation[], { width, frames }: SheetOptions): Buffer {
  const height = (width * HEIGHT) / WIDTH;
  const stills = animations.map((animation) => stillsOf(animation, frames));
  const columns = Math.min(COLUMNS, stills[0].length);
  const blockHeight = Math.ceil(stills[0].length / columns) * height;
  const sheet = createCanvas(TEXT.width + columns * width, animations.length * blockHeight);
  const pen = sheet.getContext('2d');
  pen.fillStyle = COLOURS.white;
  pen.fillRect(0, 0, sheet.width, sheet.height);
  pen.imageSmoothingQuality = 'high';
  animations.forEach((animation, block) => {
    writeSteps(pen, animation, block * blockHeight);
    for (const script of [animation.demonstration, animation.mistake]) {
      const film = filmOf(script);
      stills[block].forEach(([of, frame], index) => {
        const [x, y] = [
          TEXT.width + (index % columns) * width,
          block * blockHeight + Math.floor(index / columns) * height,
        ];
        if (of === script) pen.drawImage(film(frame), x, y, width - 2, height - 2);
      });
    }
  });
  return sheet.toBuffer('image/png');
}
