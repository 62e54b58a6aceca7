import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { Painter } from '../draw/painter';
import { shotOf } from '../draw/shot';
import type { Animation } from '../library';
import { frameCount, peakFrame, type Script } from '../motion/script';
import { encode } from './encode';
import { recordRendered, staleOutputs } from './freshness';

const THUMBNAIL_QUALITY = 82;

function* framesOf(script: Script): Generator<Buffer> {
  const painter = new Painter(shotOf(script));
  for (let frame = 0; frame < frameCount(script); frame++) yield Buffer.from(painter.paint(frame).data());
}

function thumbnailOf(script: Script): Buffer {
  const still = { ...script, guides: script.guides.filter((guide) => guide !== 'ghost') };
  return new Painter(shotOf(still))
    .paint(peakFrame(script.moves[0]))
    .toBuffer('image/jpeg', THUMBNAIL_QUALITY);
}

/** Draws whichever of an exercise's files are missing or out of date. */
export default async function render({
  dir,
  animation,
}: {
  dir: string;
  animation: Animation;
}): Promise<void> {
  for (const { kind, path } of staleOutputs(dir, animation)) {
    mkdirSync(dirname(path), { recursive: true });
    if (kind === 'thumbnail') writeFileSync(path, thumbnailOf(animation.demonstration));
    else await encode(framesOf(animation[kind]), path);
  }
  recordRendered(dir, animation);
}
