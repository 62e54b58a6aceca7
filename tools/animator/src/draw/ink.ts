import { mixColours } from '../figure/materials';
import { clamp } from '../math/scalar';
import { HEIGHT, WIDTH } from './camera';
import { COLUMNS, EMPTY, ROWS, type Raster } from './raster';
import { OVERSAMPLE } from './vertices';

/** Samples, and the metres by which the surface beside one must drop away for it to be outlined. */
const OUTLINE_WIDTH = 2;
const OUTLINE_DROP = 0.014;
/** Metres toward the light at which to look for something that overhangs a pixel. */
const SHADOW_REACHES = [0.004, 0.008, 0.012, 0.017, 0.022, 0.028];
const SHADOW_STRENGTH = 0.085;

function shadowOn(depths: Float32Array, sample: number, offsets: number[]): number {
  let shadow = 0;
  for (let index = 0; index < offsets.length; index++) {
    if (sample < offsets[index]) break;
    const overhang = depths[sample - offsets[index]] - depths[sample] - SHADOW_REACHES[index] * 1.2;
    if (overhang > 0) shadow += Math.min(1, overhang * 40) * SHADOW_STRENGTH;
  }
  return shadow;
}

function outlineOn(depths: Float32Array, sample: number): number {
  const above = sample - OUTLINE_WIDTH * COLUMNS;
  const below = sample + OUTLINE_WIDTH * COLUMNS;
  if (above < 0 || below >= COLUMNS * ROWS) return 0;
  // The second difference ignores a steep but unbroken slope.
  const drop =
    2 * depths[sample] -
    Math.min(depths[above] + depths[below], depths[sample - OUTLINE_WIDTH] + depths[sample + OUTLINE_WIDTH]);
  return clamp(drop / OUTLINE_DROP - 0.6, 0, 1);
}

/** Outlines the raster, shades it under overhangs and shrinks it to RGBA pixels on a clear ground. */
export function ink(
  { depths, colours, outlines, lefts, rights }: Raster,
  pixelsPerMetre: number,
): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(WIDTH * HEIGHT * 4);
  const offsets = SHADOW_REACHES.map((reach) => {
    const samples = reach * pixelsPerMetre * OVERSAMPLE;
    return Math.round(samples * 0.88) * COLUMNS + Math.round(samples * 0.48);
  });
  for (let y = 0; y < HEIGHT; y++) {
    const last = Math.max(rights[y * 2], rights[y * 2 + 1]) >> 1;
    for (let x = Math.min(lefts[y * 2], lefts[y * 2 + 1]) >> 1; x <= last; x++) {
      const corner = (y * COLUMNS + x) * OVERSAMPLE;
      let outer = 0;
      let green = 0;
      let covered = 0;
      let shadow = 0;
      for (let part = 0; part < OVERSAMPLE * OVERSAMPLE; part++) {
        const sample = corner + (part & 1) + (part >> 1) * COLUMNS;
        if (depths[sample] === EMPTY) continue;
        if (covered++ === 0) shadow = shadowOn(depths, sample, offsets);
        const colour = mixColours(
          colours[sample],
          outlines[sample],
          Math.max(shadow, outlineOn(depths, sample)),
        );
        outer += colour & 0xff00ff;
        green += colour & 0xff00;
      }
      if (covered === 0) continue;
      const out = (y * WIDTH + x) * 4;
      pixels[out] = (outer & 0xffff) / covered;
      pixels[out + 1] = (green >> 8) / covered;
      pixels[out + 2] = (outer >> 16) / covered;
      pixels[out + 3] = (255 * covered) / (OVERSAMPLE * OVERSAMPLE);
    }
  }
  return pixels;
}
