import type { Frame } from '../math/frame';
import { smoothstep } from '../math/scalar';
import { ellipsoid, melt, rod, smoothMin, type Field } from './fields';
import { EYE_WHITE, HAIR, LASHES, LIPS, SHIRT, SKIN } from './materials';
import { meshOf, type Box } from './mesher';
import { painted, rigid, type Paint, type Surface } from './surface';

const BOX: Box = { low: [-0.1, -0.11, -0.12], high: [0.1, 0.18, 0.12] };
const CELL = 0.004;

function faceField(): Field {
  const skull = ellipsoid([0, 0.022, 0], [0.07, 0.085, 0.087]);
  const cheeks = ellipsoid([0, -0.022, 0.026], [0.057, 0.058, 0.056]);
  const jaw = rod([0, -0.04, 0.022], [0, -0.064, 0.054], 0.036, 0.021);
  const nose = rod([0, 0.004, 0.08], [0, -0.021, 0.092], 0.003, 0.0078);
  const lips = ellipsoid([0, -0.047, 0.07], [0.018, 0.012, 0.009]);
  const ears = [1, -1].map((sign) => ellipsoid([sign * 0.07, -0.006, -0.002], [0.008, 0.02, 0.013]));
  return melt(0.005, melt(0.009, melt(0.014, skull, cheeks, jaw), nose), lips, ...ears);
}

function hairField(): Field {
  const cap = ellipsoid([0, 0.031, -0.004], [0.079, 0.091, 0.098]);
  const bun = ellipsoid([0, 0.125, -0.032], [0.041, 0.037, 0.04]);
  const cut: Field = (x, y, z) => {
    const parting = 0.013 * smoothstep(0.03, 0.07, z) * (1 - Math.abs(x - 0.02) * 24);
    const hairline =
      -0.056 + 0.064 * smoothstep(-0.055, -0.004, z) + 0.046 * smoothstep(0.02, 0.075, z) + parting;
    return -smoothMin(-cap(x, y, z), (y - hairline) * 0.5, 0.006);
  };
  return melt(0.006, cut, bun);
}

const facePaint: Paint = (x, y, z) => {
  if (z < 0.04) return SKIN;
  const out = Math.abs(x) - 0.03;
  const lid = 0.0052 - out * out * 36;
  const height = y - 0.003 - out * 0.06;
  if (Math.abs(out - 0.001) < 0.0135 && Math.abs(height - lid) < 0.0013) return LASHES;
  if (height < lid && height > -lid * 0.85)
    return out * out + height * height < 0.0056 ** 2 ? LASHES : EYE_WHITE;
  if (Math.abs(out - 0.002) < 0.015 && Math.abs(y - 0.023 + out * out * 17) < 0.0017 - out * 0.04)
    return HAIR;
  return Math.abs(y + 0.0495 - x * x * 11) < 0.0036 - x * x * 10 ? LIPS : SKIN;
};

const hairPaint: Paint = (x, y, z) => {
  const isHairTie = Math.abs((y - 0.031) * 0.958 - (z + 0.004) * 0.285 - 0.0915) < 0.004;
  return isHairTie && x * x + (y - 0.118) ** 2 + (z + 0.03) ** 2 < 0.046 ** 2 ? SHIRT : HAIR;
};

export function headSurfaces(head: Frame): Surface[] {
  return [
    rigid('face', head, () => ({ ...painted(meshOf(faceField(), BOX, CELL), facePaint), isDetailed: true })),
    rigid('hair', head, () => painted(meshOf(hairField(), BOX, CELL), hairPaint)),
  ];
}
