import { rod } from '../figure/fields';
import type { Surface } from '../figure/surface';
import { localDirection, localPoint } from '../math/frame';
import { smoothstep } from '../math/scalar';
import { unit } from '../math/vector';
import type { Spot } from '../rig/landmarks';
import { HEIGHT, WIDTH, type Camera } from './camera';

/** The figure is drawn this many times larger each way, then shrunk, to smooth its edges. */
export const OVERSAMPLE = 2;

/** What is known of each vertex on screen, packed in this order. */
export const [X, Y, DEPTH, FACING, LIGHT, WORK, FAULT, VERTEX_SIZE] = [0, 1, 2, 3, 4, 5, 6, 7];

export interface Mark {
  spots: Spot[];
  strength: number;
}

/** Relative to the camera, so that every view is lit alike. */
const [LIGHT_X, LIGHT_Y, LIGHT_Z] = unit([-0.38, 0.7, 0.62]);
const MARK_FEATHER = 0.016;

function addMark(
  vertices: Float32Array,
  { mesh, frame }: Surface,
  { spots, strength }: Mark,
  slot: number,
): void {
  if (strength === 0) return;
  for (const { from, to, radius } of spots) {
    const away = rod(localPoint(frame, from), localPoint(frame, to), radius, radius);
    for (let at = 0, out = slot; at < mesh.positions.length; at += 3, out += VERTEX_SIZE) {
      const gap = away(mesh.positions[at], mesh.positions[at + 1], mesh.positions[at + 2]);
      vertices[out] = Math.max(vertices[out], strength * smoothstep(MARK_FEATHER, -MARK_FEATHER, gap));
    }
  }
}

export function screenVertices(surface: Surface, camera: Camera, work: Mark, fault: Mark): Float32Array {
  const { positions, normals } = surface.mesh;
  const [right, up, toward] = [camera.frame.x, camera.frame.y, camera.frame.z].map((axis) =>
    localDirection(surface.frame, axis),
  );
  const origin = localPoint(camera.frame, surface.frame.origin);
  const zoom = camera.pixelsPerMetre * OVERSAMPLE;
  const along = (axis: typeof right, list: number[], at: number): number =>
    axis[0] * list[at] + axis[1] * list[at + 1] + axis[2] * list[at + 2];
  const vertices = new Float32Array((positions.length / 3) * VERTEX_SIZE);
  for (let at = 0, out = 0; at < positions.length; at += 3, out += VERTEX_SIZE) {
    vertices[out + X] = (WIDTH * OVERSAMPLE) / 2 + (origin[0] + along(right, positions, at)) * zoom;
    vertices[out + Y] = (HEIGHT * OVERSAMPLE) / 2 - (origin[1] + along(up, positions, at)) * zoom;
    vertices[out + DEPTH] = origin[2] + along(toward, positions, at);
    const facing = along(toward, normals, at);
    const lit = along(right, normals, at) * LIGHT_X + along(up, normals, at) * LIGHT_Y + facing * LIGHT_Z;
    vertices[out + FACING] = facing;
    vertices[out + LIGHT] = 0.08 + 0.62 * smoothstep(-0.25, 0.6, lit) + 0.29 * smoothstep(0.55, 1.05, lit);
  }
  addMark(vertices, surface, work, WORK);
  addMark(vertices, surface, fault, FAULT);
  return vertices;
}
