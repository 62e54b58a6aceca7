import { GUIDE, LIGHT_LEVELS, mixColours, WORKING, WRONG } from '../figure/materials';
import type { Surface } from '../figure/surface';
import { HEIGHT, WIDTH } from './camera';
import { DEPTH, FACING, FAULT, LIGHT, OVERSAMPLE, VERTEX_SIZE, WORK, X, Y } from './vertices';

export const COLUMNS = WIDTH * OVERSAMPLE;
export const ROWS = HEIGHT * OVERSAMPLE;
export const EMPTY = -9;
const MARK_OPACITY = 0.92;

/** The oversampled figure: for each sample, the nearest surface's depth, colour and outline colour. */
export class Raster {
  readonly depths = new Float32Array(COLUMNS * ROWS);
  readonly colours = new Int32Array(COLUMNS * ROWS);
  readonly outlines = new Int32Array(COLUMNS * ROWS);

  clear(): void {
    this.depths.fill(EMPTY);
  }

  draw(surface: Surface, vertices: Float32Array): void {
    const { triangles } = surface.mesh;
    for (let index = 0; index < triangles.length; index += 3) {
      this.fill(surface, vertices, triangles[index], triangles[index + 1], triangles[index + 2]);
    }
  }

  private fill(
    { places, paint }: Surface,
    vertices: Float32Array,
    first: number,
    second: number,
    third: number,
  ): void {
    const a = first * VERTEX_SIZE;
    const b = second * VERTEX_SIZE;
    const c = third * VERTEX_SIZE;
    if (Math.max(vertices[a + FACING], vertices[b + FACING], vertices[c + FACING]) < -0.1) return;
    const x = vertices[a + X];
    const y = vertices[a + Y];
    const bX = vertices[b + X] - x;
    const bY = vertices[b + Y] - y;
    const cX = vertices[c + X] - x;
    const cY = vertices[c + Y] - y;
    const perArea = 1 / (bX * cY - bY * cX);
    const left = Math.max(0, Math.ceil(x + Math.min(0, bX, cX))) | 0;
    const right = Math.min(COLUMNS - 1, Math.floor(x + Math.max(0, bX, cX))) | 0;
    const top = Math.max(0, Math.ceil(y + Math.min(0, bY, cY))) | 0;
    const bottom = Math.min(ROWS - 1, Math.floor(y + Math.max(0, bY, cY))) | 0;
    const { depths, colours, outlines } = this;

    for (let row = top; row <= bottom; row++) {
      for (let column = left; column <= right; column++) {
        const ofB = ((column - x) * cY - (row - y) * cX) * perArea;
        const ofC = ((row - y) * bX - (column - x) * bY) * perArea;
        const ofA = 1 - ofB - ofC;
        if (!(ofA >= -1e-6 && ofB >= -1e-6 && ofC >= -1e-6)) continue;
        const sample = row * COLUMNS + column;
        const depth = vertices[a + DEPTH] * ofA + vertices[b + DEPTH] * ofB + vertices[c + DEPTH] * ofC;
        if (depth <= depths[sample]) continue;
        const material = paint(
          places[first * 3] * ofA + places[second * 3] * ofB + places[third * 3] * ofC,
          places[first * 3 + 1] * ofA + places[second * 3 + 1] * ofB + places[third * 3 + 1] * ofC,
          places[first * 3 + 2] * ofA + places[second * 3 + 2] * ofB + places[third * 3 + 2] * ofC,
        );
        const light = vertices[a + LIGHT] * ofA + vertices[b + LIGHT] * ofB + vertices[c + LIGHT] * ofC;
        const work = vertices[a + WORK] * ofA + vertices[b + WORK] * ofB + vertices[c + WORK] * ofC;
        const fault = vertices[a + FAULT] * ofA + vertices[b + FAULT] * ofB + vertices[c + FAULT] * ofC;
        const level = (light * LIGHT_LEVELS) | 0;
        const mark = fault > work ? WRONG : WORKING;
        const strength = material === GUIDE ? 0 : Math.max(0, fault - work, work - fault) * MARK_OPACITY;
        depths[sample] = depth;
        colours[sample] = mixColours(material.tones[level], mark.tones[level], strength);
        outlines[sample] = mixColours(material.outline, mark.outline, strength);
      }
    }
  }
}
