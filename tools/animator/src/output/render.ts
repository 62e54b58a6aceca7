import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { filmOf } from '../draw/film';
import type { Animation } from '../library';
import { frameCount, thumbnailFrame, type Script } from '../motion/script';
import { encode } from './encode';
import { recordRendered, staleOutputs } from './freshness';

export const MOST_CLIP_BYTES = 250_000;
/** x264 rate factors, tried in turn until the clip is small enough. */
const COMPRESSIONS = [24, 27, 30, 33];
const THUMBNAIL_QUALITY = 82;

async function writeClip(script: Script, path: string): Promise<void> {
  const film = filmOf(script);
  function* frames(): Generator<Buffer> {
    for (let frame = 0; frame < frameCount(script); frame++) yield Buffer.from(film(frame).data());
  }
  for (const compression of COMPRESSIONS) {
    await encode(frames(), path, compression);
    if (statSync(path).size <= MOST_CLIP_BYTES) return;
  }
  throw new Error(`${path} is over ${MOST_CLIP_BYTES} bytes. Make it shorter, or let less of it move.`);
}

function thumbnailOf(script: Script): Buffer {
  const still = { ...script, guides: script.guides.filter((guide) => guide !== 'ghost') };
  return filmOf(still)(thumbnailFrame(script)).toBuffer('image/jpeg', THUMBNAIL_QUALITY);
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
    else await writeClip(animation[kind], path);
  }
  recordRendered(dir, animation);
}
