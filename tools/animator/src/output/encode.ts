import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';
import { HEIGHT, WIDTH } from '../draw/camera';
import { FRAMES_PER_SECOND } from '../motion/script';

const FFMPEG_OPTIONS = [
  `-y -v error -f rawvideo -pix_fmt rgba -s ${WIDTH}x${HEIGHT} -r ${FRAMES_PER_SECOND} -i -`,
  '-filter_threads 1 -vf scale=out_color_matrix=bt709:flags=accurate_rnd,format=yuv420p',
  '-c:v libx264 -threads 1 -preset medium -tune animation -refs 3 -level 3.1 -g 600',
  '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -movflags +faststart',
].flatMap((options) => options.split(' '));

/** Writes RGBA frames as a silent H.264 MP4 that starts playing before it has all arrived. */
export async function encode(frames: Iterable<Buffer>, path: string, compression: number): Promise<void> {
  const ffmpeg = spawn('ffmpeg', [...FFMPEG_OPTIONS, '-crf', String(compression), path], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  await once(ffmpeg, 'spawn').catch((cause: unknown) => {
    throw new Error('Drawing clips needs ffmpeg. Install it, and try again.', { cause });
  });
  const [[code]] = await Promise.all([once(ffmpeg, 'close'), pipeline(frames, ffmpeg.stdin)]);
  if (code !== 0) throw new Error(`ffmpeg could not write ${path}`);
}
