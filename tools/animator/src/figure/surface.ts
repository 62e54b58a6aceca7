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
  /** At each vertex. A detailed surface also has marks small enough to fall between vertices. */
  materials: Material[];
  isDetailed?: boolean;
}

/** A mesh that is painted by its own coordinates, unless given other places. */
export function painted(mesh: Mesh, paint: Paint, places = mesh.positions): Surface {
  const materials: Material[] = [];
  for (let at = 0; at < places.length; at += 3)
    materials.push(paint(places[at], places[at + 1], places[at + 2]));
  return { mesh, frame: WORLD, places, paint, materials };
}

export function placesOn(
  { positions }: Mesh,
  placeOf: (x: number, y: number, z: number) => Vector,
): number[] {
  const places: number[] = [];
  for (let at = 0; at < positions.length; at += 3) {
    const place = placeOf(positions[at], positions[at + 1], positions[at + 2]);
    places.push(place[0], place[1], place[2]);
  }
  return places;
}

const kept = new Map<string, { shape: string; surface: Surface }>();

/** Builds the named surface again only when its shape differs from the last one's. */
export function reused(name: string, shape: string, build: () => Surface): Surface {
  const last = kept.get(name);
  const surface = last?.shape === shape ? last.surface : build();
  kept.set(name, { shape, surface });
  return surface;
}

/** A surface that keeps its shape, and is only moved. */
export function rigid(name: string, frame: Frame, build: () => Surface): Surface {
  return { ...reused(name, name, build), frame };
}
