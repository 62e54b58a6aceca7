import { rod } from '../figure/fields';
import type { Surface } from '../figure/surface';
import { directionIn, localDirection, localPoint } from '../math/frame';
import { smoothstep } from '../math/scalar';
import { unit, type Vector } from '../math/vector';
import type { Spot } from '../rig/landmarks';
import { HEIGHT, WIDTH, type Camera } from './camera';

/** The figure is drawn this many times larger each way, then shrunk, to smooth its edges. */
export const OVERSAMPLE = 2;

/** For each vertex: its sample position, depth, how far it faces the camera, its light and its mark. */
export type ScreenVertices = Record<'xs' | 'ys' | 'zs' | 'facings' | 'lights' | 'marks', Float32Array>;

/** A positive strength marks work, and a negative one a mistake. */
export interface Mark {
  spots: Spot[];
  strength: number;
}

/** Relative to the camera, so that every view is lit alike. */
const LIGHT = unit([-0.38, 0.7, 0.62]);
const MARK_FEATHER = 0.014;

function alongAxis(triples: number[], axis: Vector, times = 1, plus = 0): Float32Array {
  const [x, y, z] = axis;
  const values = new Float32Array(triples.length / 3);
  for (let index = 0; index < values.length; index++) {
    values[index] =
      plus + times * (x * triples[index * 3] + y * triples[index * 3 + 1] + z * triples[index * 3 + 2]);
  }
  return values;
}

function marksOn({ mesh: { positions }, frame }: Surface, marks: Mark[]): Float32Array {
  const values = new Float32Array(positions.length / 3);
  for (const { spots, strength } of marks.filter((mark) => mark.strength !== 0)) {
    for (const { from, to, radius } of spots) {
      // A mark spreads as it strengthens, because a half-faded colour looks muddy on the clothes.
      const spread = radius * (0.4 + 0.6 * Math.abs(strength));
      const opacity = Math.sign(strength) * smoothstep(0, 0.5, Math.abs(strength));
      const away = rod(localPoint(frame, from), localPoint(frame, to), spread, spread);
      for (let index = 0; index < values.length; index++) {
        const gap = away(positions[index * 3], positions[index * 3 + 1], positions[index * 3 + 2]);
        const value = opacity * smoothstep(MARK_FEATHER, -MARK_FEATHER, gap);
        if (Math.abs(value) > Math.abs(values[index])) values[index] = value;
      }
    }
  }
  return values;
}

export function screenVertices(surface: Surface, camera: Camera, marks: Mark[]): ScreenVertices {
  const { positions, normals } = surface.mesh;
  const [right, up, toward, light] = [
    camera.frame.x,
    camera.frame.y,
    camera.frame.z,
    directionIn(camera.frame, LIGHT),
  ].map((axis) => localDirection(surface.frame, axis));
  const [x, y, z] = localPoint(camera.frame, surface.frame.origin);
  const zoom = camera.pixelsPerMetre * OVERSAMPLE;
  const lights = alongAxis(normals, light);
  for (let index = 0; index < lights.length; index++) {
    lights[index] =
      0.06 + 0.63 * smoothstep(-0.15, 0.62, lights[index]) + 0.29 * smoothstep(0.55, 1.05, lights[index]);
  }
  return {
    xs: alongAxis(positions, right, zoom, (WIDTH * OVERSAMPLE) / 2 + x * zoom),
    ys: alongAxis(positions, up, -zoom, (HEIGHT * OVERSAMPLE) / 2 - y * zoom),
    zs: alongAxis(positions, toward, 1, z),
    facings: alongAxis(normals, toward),
    lights,
    marks: marksOn(surface, marks),
  };
}
