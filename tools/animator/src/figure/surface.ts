import { WORLD, type Frame } from '../math/frame';
import type { Vector } from '../math/vector';
import type { Material } from './materials';
import type { Mesh } from './mesher';

/** Chooses the material of a pixel from its place on the body. */
export type Paint = (u: number, v: number, w: number) => Material;

/** A mesh ready to draw: `frame` puts it in the world, and `places` gives `paint` three numbers a vertex. */
export interface Surface {
  mesh: Mesh;
  frame: Frame;
  places: number[];
  paint: Paint;
}

/** A mesh that keeps its shape, painted by its own coordinates. */
export function rigidSurface(mesh: Mesh, frame: Frame, paint: Paint): Surface {
  return { mesh, frame, places: mesh.positions, paint };
}

/** A mesh built in the world for one pose. */
export function bentSurface(
  mesh: Mesh,
  placeOf: (x: number, y: number, z: number) => Vector,
  paint: Paint,
): Surface {
  const { positions } = mesh;
  const places: number[] = [];
  for (let index = 0; index < positions.length; index += 3) {
    const place = placeOf(positions[index], positions[index + 1], positions[index + 2]);
    places.push(place[0], place[1], place[2]);
  }
  return { mesh, frame: WORLD, places, paint };
}

const rigidMeshes = new Map<string, Mesh>();

export function meshOnce(name: string, build: () => Mesh): Mesh {
  const mesh = rigidMeshes.get(name) ?? build();
  rigidMeshes.set(name, mesh);
  return mesh;
}
