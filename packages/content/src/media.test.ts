import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CONTENT_DIR, copyOfContent, paddedClip } from '../test/folders';
import { loadContent } from './load';
import { whyUnplayable } from './mp4';

const CLIP = 'clips/bridge.mp4';
const clip = readFileSync(join(CONTENT_DIR, CLIP));

test('missing and unplayable files are all named', () => {
  const copy = copyOfContent();
  copy.write(CLIP, 'Not a video');
  rmSync(copy.path('clips/bridge.mistake.mp4'));
  copy.write('clips/bridge.jpg', '\x89PNG');
  expect(() => loadContent(copy.dir)).toThrow(
    [
      `${CLIP}: This clip won't play on phones: it is not a complete MP4 file`,
      'clips/bridge.mistake.mp4: The file is missing',
      'clips/bridge.jpg: A thumbnail must be a JPEG picture',
    ].join('\n'),
  );
});

test('footage takes the place of one clip, under a new key', () => {
  const copy = copyOfContent();
  const before = loadContent(copy.dir).catalog.exercises.bridge!;
  const filmed = paddedClip(copy.path(CLIP), Buffer.from('filmed'));
  copy.write('clips/Take 2.mp4', filmed);
  copy.edit('exercises/bridge.yaml', 'steps:', 'footage: { demonstration: Take 2.mp4 }\nsteps:');

  const { catalog, media } = loadContent(copy.dir);
  const { videoKey } = catalog.exercises.bridge!;
  expect(videoKey).not.toBe(before.videoKey);
  expect(catalog.exercises.bridge).toEqual({ ...before, videoKey });
  expect(media.find(({ key }) => key === videoKey)!.read().equals(filmed)).toBe(true);
});

describe('a clip that phones cannot play', () => {
  const header = clip.indexOf('moov') - 4;
  const headerEnd = header + clip.readUInt32BE(header);
  const changed = (change: (bytes: Buffer) => unknown) => {
    const bytes = Buffer.from(clip);
    change(bytes);
    return bytes;
  };
  const sampleEntry = clip.indexOf('avc1', header);

  test.each([
    ['not H.264 in 8-bit 4:2:0', changed((bytes) => bytes.writeUInt8(110, clip.indexOf('avcC') + 5))],
    ['its video is mp4v', changed((bytes) => bytes.write('mp4v', sampleEntry))],
    ['it is 3840×2160', changed((bytes) => bytes.writeUInt32BE(3840 * 0x10000 + 2160, sampleEntry + 28))],
    ['"fast start"', Buffer.concat([clip.subarray(0, header), clip.subarray(headerEnd), clip.subarray(header, headerEnd)])],
    ['it is cut short', clip.subarray(0, headerEnd + 100)],
    ['not a complete MP4', clip.subarray(0, header + 100)],
    ['not a complete MP4', Buffer.alloc(0)],
  ])('%s', (reason, bytes) => {
    expect(whyUnplayable(bytes)).toContain(reason);
  });

  test('any other bytes get a reason, not a crash', () => {
    fc.assert(fc.property(fc.uint8Array({ maxLength: 200 }), (bytes) => whyUnplayable(bytes) !== null));
  });
});
