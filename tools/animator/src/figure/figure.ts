import { smoothstep } from '../math/scalar';
import { distance, dot, subtract, type Vector } from '../math/vector';
import { roundedJson } from '../math/rounded';
import type { Guides } from '../pose/schema';
import type { BodyPart } from '../rig/landmarks';
import { boneDirections, type Limb } from '../rig/limb';
import type { Skeleton } from '../rig/skeleton';
import { armPaint, legPaint, trunkPaint } from './clothes';
import { footSurface, handSurface } from './extremities';
import { melt, rod, smoothMin, type Field } from './fields';
import { headSurfaces } from './head';
import { boxAround, meshOf } from './mesher';
import { painted, placesOn, reused, type Paint, type Surface } from './surface';
import { torsoOf, type Torso } from './torso';

interface Build {
  upper: [first: number, last: number, muscle: number];
  lower: [first: number, last: number, muscle: number];
  /** The width of the fillet where the limb meets the trunk, and the distances from the root over which it fades. */
  fillet: number;
  fades: [from: number, to: number];
  paint: Paint;
}

const ARM: Build = {
  upper: [0.041, 0.03, 0.005],
  lower: [0.03, 0.0205, 0.007],
  fillet: 0.008,
  fades: [0.05, 0.13],
  paint: armPaint,
};
const LEG: Build = {
  upper: [0.083, 0.048, 0.007],
  lower: [0.047, 0.026, 0.013],
  fillet: 0.035,
  fades: [0.09, 0.2],
  paint: legPaint,
};

/** A limb melts into the trunk only near its root, so a hand that rests on the body stays a hand. */
function limbSurface(limb: Limb, build: Build, trunk: Field, cell: number): Surface {
  const { root, joint, end } = limb;
  const { fillet, fades } = build;
  const [upper, lower] = [rod(root, joint, ...build.upper), rod(joint, end, ...build.lower)];
  const bones = melt(0.006, upper, lower);
  const field: Field = (x, y, z) => {
    const own = bones(x, y, z);
    const fromRoot = Math.sqrt((x - root[0]) ** 2 + (y - root[1]) ** 2 + (z - root[2]) ** 2);
    if (fromRoot >= fades[1]) return own;
    const blend = fillet * smoothstep(fades[1], fades[0], fromRoot);
    const away = trunk(x, y, z);
    // Inside the trunk the fillet stops growing, so it dives under the skin instead of lying on it.
    return own + Math.max(smoothMin(own, away, blend) - own, -blend * 0.6);
  };
  const directions = boneDirections(limb);
  const placeOf = (x: number, y: number, z: number): Vector => {
    const isUpper = upper(x, y, z) < lower(x, y, z);
    const along = dot(subtract([x, y, z], isUpper ? root : joint), directions[isUpper ? 0 : 1]);
    return [isUpper ? along : along + distance(root, joint), 0, 0];
  };
  const box = boxAround([root, joint, end], build.upper[0] + fillet);
  const mesh = meshOf(field, box, cell);
  return painted(mesh, build.paint, placesOn(mesh, placeOf));
}

function trunkSurface(body: Skeleton, torso: Torso, guides: Guides, cell: number): Surface {
  const box = boxAround(
    [...body.spine, ...body.neck].map((link) => link.origin),
    0.2,
  );
  const mesh = meshOf(torso.field, box, cell);
  const surface = painted(mesh, trunkPaint(guides, body.channels), placesOn(mesh, torso.placeOf));
  return { ...surface, isDetailed: guides.includes('spine') || guides.includes('blades') };
}

/** The skin of each of the given parts of the body, in triangles about `cell` metres wide. */
export function figureOf(
  body: Skeleton,
  parts: Set<BodyPart>,
  guides: Guides,
  cell: number,
): [BodyPart, Surface][] {
  const { spine, girths, neck, sides } = body;
  const torso = torsoOf(body);
  const landmarks = [
    spine[0],
    spine[26],
    spine[49],
    neck[3],
    girths[17],
    girths[35],
    sides.map(({ arm }) => arm.root),
  ];
  const trunkShape = roundedJson([landmarks, guides, cell]);
  const limb = (part: BodyPart, bones: Limb, build: Build, size: number): Surface => {
    const shape = roundedJson([
      bones.root,
      bones.joint,
      bones.end,
      size,
      build === LEG ? [spine[0], spine[16]] : trunkShape,
    ]);
    return reused(part, shape, () => limbSurface(bones, build, torso.field, size));
  };
  const surfacesOf = (part: BodyPart): Surface[] => {
    if (part === 'head') return headSurfaces(body.head);
    if (part === 'trunk') return [reused(part, trunkShape, () => trunkSurface(body, torso, guides, cell))];
    const side = sides[part.startsWith('left') ? 0 : 1];
    return part.endsWith('Arm')
      ? [limb(part, side.arm, ARM, cell * 0.85), handSurface(side)]
      : [limb(part, side.leg, LEG, Math.max(cell, 0.012)), footSurface(side)];
  };
  return [...parts].flatMap((part) =>
    surfacesOf(part).map((surface): [BodyPart, Surface] => [part, surface]),
  );
}
