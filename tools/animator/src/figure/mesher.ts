import type { Vector } from '../math/vector';
import type { Field } from './fields';

export interface Mesh {
  /** Three numbers a vertex. */
  positions: number[];
  normals: number[];
  /** Three vertices a triangle, in no particular winding. */
  triangles: number[];
}

export interface Box {
  low: Vector;
  high: Vector;
}

/** Blended fields overstate distance a little, so a block is skipped only when it is well clear. */
const CLEARANCE = 1;

export function boxAround(points: Vector[], margin: number): Box {
  const edge = (pick: typeof Math.min, offset: number): Vector => {
    const [x, y, z] = [0, 1, 2].map((axis) => pick(...points.map((point) => point[axis])) + offset);
    return [x, y, z];
  };
  return { low: edge(Math.min, -margin), high: edge(Math.max, margin) };
}

/** Slides a point down the field's slope onto its surface, and adds it to the mesh. */
function addVertex(mesh: Mesh, field: Field, x: number, y: number, z: number, cell: number): void {
  const step = cell * 0.2;
  const a = field(x + step, y - step, z - step);
  const b = field(x - step, y - step, z + step);
  const c = field(x - step, y + step, z - step);
  const d = field(x + step, y + step, z + step);
  const slopeX = a - b - c + d;
  const slopeY = c + d - a - b;
  const slopeZ = b + d - a - c;
  const slope = Math.sqrt(slopeX * slopeX + slopeY * slopeY + slopeZ * slopeZ) + 1e-12;
  const slide = Math.max(-cell, Math.min(cell, ((a + b + c + d) * step) / slope)) / slope;
  mesh.positions.push(x - slopeX * slide, y - slopeY * slide, z - slopeZ * slide);
  mesh.normals.push(slopeX / slope, slopeY / slope, slopeZ / slope);
}

/** Surface nets: a vertex in each grid cell that the surface crosses, and a quad across each crossed edge. */
export function meshOf(field: Field, { low, high }: Box, cell: number): Mesh {
  // A grid fixed in space keeps the still parts of a moving shape from shimmering.
  const [lowX, lowY, lowZ] = low.map((edge) => Math.floor(edge / cell) * cell);
  const [countX, countY, countZ] = high.map((edge, axis) => Math.ceil((edge - low[axis]) / cell) + 3);
  const strides = [1, countX, countX * countY];
  const samples = new Float32Array(countX * countY * countZ);
  const vertexIn = new Int32Array(samples.length);
  const crossed: number[] = [];
  const corners = new Float64Array(8);
  const mesh: Mesh = { positions: [], normals: [], triangles: [] };

  function visitCell(i: number, j: number, k: number): void {
    const index = i + j * strides[1] + k * strides[2];
    let inside = 0;
    for (let corner = 0; corner < 8; corner++) {
      const x = corner & 1;
      const y = (corner >> 1) & 1;
      const z = corner >> 2;
      const at = index + x + y * strides[1] + z * strides[2];
      samples[at] ||= field(lowX + (i + x) * cell, lowY + (j + y) * cell, lowZ + (k + z) * cell) || 1e-9;
      corners[corner] = samples[at];
      if (samples[at] < 0) inside++;
    }
    if (inside === 0 || inside === 8) return;
    let x = 0;
    let y = 0;
    let z = 0;
    let edges = 0;
    for (let corner = 0; corner < 8; corner++) {
      for (let bit = 1; bit < 8; bit *= 2) {
        if (corner & bit || corners[corner] * corners[corner | bit] > 0) continue;
        const share = corners[corner] / (corners[corner] - corners[corner | bit]);
        x += bit === 1 ? share : corner & 1;
        y += bit === 2 ? share : (corner >> 1) & 1;
        z += bit === 4 ? share : corner >> 2;
        edges++;
      }
    }
    vertexIn[index] = crossed.push(index);
    addVertex(
      mesh,
      field,
      lowX + (i + x / edges) * cell,
      lowY + (j + y / edges) * cell,
      lowZ + (k + z / edges) * cell,
      cell,
    );
  }

  function visitBlock(i: number, j: number, k: number, size: number): void {
    if (i >= countX - 1 || j >= countY - 1 || k >= countZ - 1) return;
    if (size === 1) return visitCell(i, j, k);
    const half = size / 2;
    const away =
      size > 8 ? 0 : field(lowX + (i + half) * cell, lowY + (j + half) * cell, lowZ + (k + half) * cell);
    if (Math.abs(away) > size * cell * CLEARANCE) return;
    for (let child = 0; child < 8; child++) {
      visitBlock(i + (child & 1) * half, j + ((child >> 1) & 1) * half, k + (child >> 2) * half, half);
    }
  }

  visitBlock(0, 0, 0, 2 ** Math.ceil(Math.log2(Math.max(countX, countY, countZ))));
  for (const index of crossed) {
    for (let axis = 0; axis < 3; axis++) {
      if (samples[index] * samples[index + strides[axis]] > 0) continue;
      const first = strides[(axis + 1) % 3];
      const second = strides[(axis + 2) % 3];
      const a = vertexIn[index] - 1;
      const b = vertexIn[index - first] - 1;
      const c = vertexIn[index - first - second] - 1;
      const d = vertexIn[index - second] - 1;
      if (b >= 0 && c >= 0 && d >= 0) mesh.triangles.push(a, b, c, a, c, d);
    }
  }
  return mesh;
}
