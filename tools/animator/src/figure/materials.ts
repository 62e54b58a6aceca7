import { range } from '../math/scalar';

export const LIGHT_LEVELS = 128;
const BASE_LEVEL = 0.72;

/** Colours are packed as 0xBBGGRR, the order of a canvas's bytes. */
export interface Material {
  /** From deepest shade to highlight. */
  tones: Int32Array;
  outline: number;
}

function packed(hex: string): number {
  return Buffer.from(hex.slice(1), 'hex').readUIntLE(0, 3);
}

export function mixColours(from: number, to: number, share: number): number {
  const weight = (share * 256) | 0;
  const outer = ((from & 0xff00ff) * (256 - weight) + (to & 0xff00ff) * weight) >>> 8;
  const green = ((from & 0xff00) * (256 - weight) + (to & 0xff00) * weight) >>> 8;
  return (outer & 0xff00ff) | (green & 0xff00);
}

function material(highlight: string, base: string, shade: string, outline: string): Material {
  const tones = range(LIGHT_LEVELS + 1).map((level) => {
    const light = level / LIGHT_LEVELS;
    return light < BASE_LEVEL
      ? mixColours(packed(shade), packed(base), light / BASE_LEVEL)
      : mixColours(packed(base), packed(highlight), (light - BASE_LEVEL) / (1 - BASE_LEVEL));
  });
  return { tones: Int32Array.from(tones), outline: packed(outline) };
}

export const SKIN = material('#f8cfae', '#eeb891', '#cf8d69', '#a8694b');
export const LIPS = material('#d47f70', '#c46a5e', '#a8544b', '#a8694b');
export const EYE_WHITE = material('#ffffff', '#fbf6f2', '#dccfc8', '#a8694b');
export const HAIR = material('#544660', '#382f45', '#211d2e', '#191623');
export const LASHES = material('#2a2335', '#2a2335', '#211d2e', '#191623');
export const SHIRT = material('#35b6d4', '#119dbf', '#007394', '#005570');
export const TRIM = material('#1499b9', '#0583a4', '#00627f', '#005570');
export const LEGGINGS = material('#256b92', '#125277', '#04334f', '#02223a');
export const SOCK = material('#ffffff', '#fafdff', '#b9d1e0', '#6a90a6');
export const GUIDE = material('#f4fff9', '#e8fdf3', '#cdeee0', '#005570');
export const WOOD = material('#f3dfc0', '#e6c9a0', '#c4a175', '#9c7b52');
export const WORKING = material('#ffe08a', '#ffc94d', '#f7b235', '#b97a12');
export const WRONG = material('#fa7060', '#ee4f42', '#d23a31', '#88221d');
