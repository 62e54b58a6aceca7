import { GUIDE, LIGHT_LEVELS, mixColours, WORKING, WRONG, type Material } from '../figure/materials';
import type { Surface } from '../figure/surface';
import { HEIGHT, WIDTH } from './camera';
import { OVERSAMPLE, type ScreenVertices } from './vertices';

export const COLUMNS = WIDTH * OVERSAMPLE;
export const ROWS = HEIGHT * OVERSAMPLE;
export const EMPTY = -9;
const MARK_OPACITY = 0.95;
const EDGE = -1e-6;

/** The oversampled figure: for each sample, the nearest surface's depth, colour and outline colour. */
export class Raster {
  readonly depths = new Float32Array(COLUMNS * ROWS);
  readonly colours = new Int32Array(COLUMNS * ROWS);
  readonly outlines = new Int32Array(COLUMNS * ROWS);
  /** The first and last column drawn on in each row. */
  readonly lefts = new Int32Array(ROWS);
  readonly rights = new Int32Array(ROWS);

  clear(): void {
    this.depths.fill(EMPTY);
    this.lefts.fill(COLUMNS);
    this.rights.fill(-1);
  }

  /** One flat loop, as most of a clip's time is spent here. */
  draw(surface: Surface, { xs, ys, zs, facings, lights, marks }: ScreenVertices): void {
    const { depths, colours, outlines, lefts, rights } = this;
    const { places, paint } = surface;
    const { triangles } = surface.mesh;
    for (let index = 0; index < triangles.length; index += 3) {
      const a = triangles[index];
      const b = triangles[index + 1];
      const c = triangles[index + 2];
      if (facings[a] < -0.1 && facings[b] < -0.1 && facings[c] < -0.1) continue;
      const left = Math.max(0, Math.ceil(Math.min(xs[a], xs[b], xs[c]))) | 0;
      const right = Math.min(COLUMNS - 1, Math.floor(Math.max(xs[a], xs[b], xs[c]))) | 0;
      const top = Math.max(0, Math.ceil(Math.min(ys[a], ys[b], ys[c]))) | 0;
      const bottom = Math.min(ROWS - 1, Math.floor(Math.max(ys[a], ys[b], ys[c]))) | 0;
      if (left > right || top > bottom) continue;
      const perArea = 1 / ((xs[b] - xs[a]) * (ys[c] - ys[a]) - (ys[b] - ys[a]) * (xs[c] - xs[a]));
      const stepB = (ys[c] - ys[a]) * perArea;
      const stepC = (ys[a] - ys[b]) * perArea;
      const plain = plainMaterial(surface, a, b, c);
      const isMarked = marks[a] !== 0 || marks[b] !== 0 || marks[c] !== 0;

      for (let row = top; row <= bottom; row++) {
        if (left < lefts[row]) lefts[row] = left;
        if (right > rights[row]) rights[row] = right;
        let ofB = (left - xs[a]) * stepB + (row - ys[a]) * (xs[a] - xs[c]) * perArea;
        let ofC = (left - xs[a]) * stepC + (row - ys[a]) * (xs[b] - xs[a]) * perArea;
        const last = row * COLUMNS + right;
        for (let sample = row * COLUMNS + left; sample <= last; sample++, ofB += stepB, ofC += stepC) {
          const ofA = 1 - ofB - ofC;
          if (!(ofA >= EDGE && ofB >= EDGE && ofC >= EDGE)) continue;
          const depth = zs[a] * ofA + zs[b] * ofB + zs[c] * ofC;
          if (depth <= depths[sample]) continue;
          const material =
            plain ??
            paint(
              places[a * 3] * ofA + places[b * 3] * ofB + places[c * 3] * ofC,
              places[a * 3 + 1] * ofA + places[b * 3 + 1] * ofB + places[c * 3 + 1] * ofC,
              places[a * 3 + 2] * ofA + places[b * 3 + 2] * ofB + places[c * 3 + 2] * ofC,
            );
          const level = ((lights[a] * ofA + lights[b] * ofB + lights[c] * ofC) * LIGHT_LEVELS) | 0;
          depths[sample] = depth;
          colours[sample] = material.tones[level];
          outlines[sample] = material.outline;
          if (!isMarked || material === GUIDE) continue;
          const mark = (marks[a] * ofA + marks[b] * ofB + marks[c] * ofC) * MARK_OPACITY;
          const tint = mark < 0 ? WRONG : WORKING;
          colours[sample] = mixColours(colours[sample], tint.tones[level], Math.abs(mark));
          outlines[sample] = mixColours(material.outline, tint.outline, Math.abs(mark));
        }
      }
    }
  }
}

/** The material of a triangle that is all one, which spares painting it sample by sample. */
function plainMaterial(
  { materials, isDetailed }: Surface,
  a: number,
  b: number,
  c: number,
): Material | undefined {
  return !isDetailed && materials[a] === materials[b] && materials[a] === materials[c]
    ? materials[a]
    : undefined;
}
