import { digestOf } from './digest';
import type { ExerciseFile } from './exercise-files';
import { readBytes } from './folder';
import { readAll, reject } from './issues';
import { whyUnplayable } from './mp4';

const MAX_KILOBYTES = { mp4: 25_000, jpg: 1000 };
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

export interface MediaFile {
  key: string;
  /** Reads the file again, so that a whole library is never in memory at once. */
  read: () => Buffer;
}

function inspect(dir: string, name: string, kind: 'mp4' | 'jpg'): MediaFile {
  const file = `clips/${name}`;
  const bytes = readBytes(dir, file, MAX_KILOBYTES[kind]);
  if (kind === 'jpg' && !bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) {
    reject(file, 'A thumbnail must be a JPEG picture');
  }
  const reason = kind === 'mp4' && whyUnplayable(bytes);
  if (reason) reject(file, `This clip won't play on phones: ${reason}`);

  const digest = digestOf(bytes);
  return {
    key: `${digest}.${kind}`,
    read: () => {
      const current = readBytes(dir, file, MAX_KILOBYTES[kind]);
      return digestOf(current) === digest ? current : reject(file, 'The file changed while it was being read');
    },
  };
}

export function inspectMedia(
  dir: string,
  { id, footage }: ExerciseFile,
): [demonstration: MediaFile, mistake: MediaFile, thumbnail: MediaFile] {
  return readAll([
    () => inspect(dir, footage?.demonstration ?? `${id}.mp4`, 'mp4'),
    () => inspect(dir, footage?.mistake ?? `${id}.mistake.mp4`, 'mp4'),
    () => inspect(dir, footage?.thumbnail ?? `${id}.jpg`, 'jpg'),
  ]);
}
