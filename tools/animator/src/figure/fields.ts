import { smoothstep } from '../math/scalar';
import { dot, subtract, type Vector } from '../math/vector';

/** Metres from a point to a surface, negative inside. Plain numbers, as it runs for every vertex. */
export type Field = (x: number, y: number, z: number) => number;

/** The smaller of two distances, with the crease between their surfaces filled to a width of `blend`. */
export function smoothMin(a: number, b: number, blend: number): number {
  const overlap = blend - Math.abs(a - b);
  const least = a < b ? a : b;
  return overlap > 0 ? least - (overlap * overlap) / (4 * blend) : least;
}

export function melt(blend: number, ...fields: Field[]): Field {
  return fields.reduce((a, b) => (x, y, z) => smoothMin(a(x, y, z), b(x, y, z), blend));
}

export function ellipsoidDistance(x: number, y: number, z: number, a: number, b: number, c: number): number {
  const u = x / a;
  const v = y / b;
  const w = z / c;
  const size = Math.sqrt(u * u + v * v + w * w) + 1e-9;
  return (size * (size - 1)) / Math.sqrt((u * u) / (a * a) + (v * v) / (b * b) + (w * w) / (c * c) + 1e-12);
}

export function ellipsoid([atX, atY, atZ]: Vector, [a, b, c]: Vector): Field {
  return (x, y, z) => ellipsoidDistance(x - atX, y - atY, z - atZ, a, b, c);
}

/** A tapering rod with round ends. `muscle` thickens it a third of the way along. */
export function rod(from: Vector, to: Vector, firstRadius: number, lastRadius: number, muscle = 0): Field {
  const [fromX, fromY, fromZ] = from;
  const line = subtract(to, from);
  const [lineX, lineY, lineZ] = line;
  const perSquare = 1 / (dot(line, line) + 1e-12);
  return (x, y, z) => {
    const along = ((x - fromX) * lineX + (y - fromY) * lineY + (z - fromZ) * lineZ) * perSquare;
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const offX = x - fromX - lineX * share;
    const offY = y - fromY - lineY * share;
    const offZ = z - fromZ - lineZ * share;
    const swelling = muscle && muscle * smoothstep(share < 0.32 ? 0 : 1, 0.32, share);
    const radius = firstRadius + (lastRadius - firstRadius) * share + swelling;
    return Math.sqrt(offX * offX + offY * offY + offZ * offZ) - radius;
  };
}

export function roundedBox(centre: Vector, halfSize: Vector, rounding: number): Field {
  return (x, y, z) => {
    const outX = Math.abs(x - centre[0]) - halfSize[0] + rounding;
    const outY = Math.abs(y - centre[1]) - halfSize[1] + rounding;
    const outZ = Math.abs(z - centre[2]) - halfSize[2] + rounding;
    const outside = Math.sqrt(Math.max(0, outX) ** 2 + Math.max(0, outY) ** 2 + Math.max(0, outZ) ** 2);
    return outside + Math.min(0, Math.max(outX, outY, outZ)) - rounding;
  };
}
