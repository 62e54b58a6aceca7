import { createFile, MP4BoxBuffer, type ISOFile } from 'mp4box';

/** H.264 Baseline, Main or High: the 8-bit 4:2:0 profiles, which every phone decodes. */
const PHONE_VIDEO = /^avc1\.(42|4d|64)/i;
const PHONE_AUDIO = /^mp4a\.40/;
const FULL_HD_PIXELS = 1920 * 1080;

function parse(bytes: Uint8Array): ISOFile | null {
  if (new TextDecoder().decode(bytes.subarray(4, 8)) !== 'ftyp') return null;
  const file = createFile();
  // Without a handler the library prints its errors. A failed parse shows in what is missing below.
  file.onError = (): void => undefined;
  try {
    file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(new Uint8Array(bytes).buffer, 0), true);
    return file.getInfo().hasMoov ? file : null;
  } catch {
    return null;
  }
}

/** Why this file would not play on every phone, or null when it will. */
export function whyUnplayable(bytes: Uint8Array): string | null {
  const file = parse(bytes);
  if (!file) return 'it is not a complete MP4 file';
  const { videoTracks, audioTracks, isProgressive } = file.getInfo();
  const [track] = videoTracks;
  if (!track?.video || track.nb_samples === 0) return 'it holds no video';
  if (!PHONE_VIDEO.test(track.codec)) return `its video is ${track.codec}, not H.264 in 8-bit 4:2:0`;
  const { width, height } = track.video;
  if (width * height > FULL_HD_PIXELS) return `it is ${width}×${height}, larger than 1920×1080`;
  const audio = audioTracks.find(({ codec }) => !PHONE_AUDIO.test(codec));
  if (audio) return `its sound is ${audio.codec}, not AAC`;
  if (!isProgressive) return 'it was saved without "fast start", so it cannot begin while it loads';
  const isCutShort = file.getTrackSamplesInfo(track.id).some(({ offset, size }) => offset + size > bytes.length);
  return isCutShort ? 'it is cut short' : null;
}
