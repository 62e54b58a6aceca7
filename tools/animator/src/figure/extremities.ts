import type { Frame } from '../math/frame';
import { add, mix, ORIGIN, scale, type Vector } from '../math/vector';
import type { Side } from '../rig/skeleton';
import { ellipsoid, melt, rod, type Field } from './fields';
import { SKIN, SOCK } from './materials';
import { meshOf, type Box } from './mesher';
import { painted, rigid, type Surface } from './surface';

const HAND_BOX: Box = { low: [-0.09, -0.03, -0.03], high: [0.06, 0.18, 0.09] };
const FOOT_BOX: Box = { low: [-0.06, -0.07, -0.04], high: [0.06, 0.19, 0.09] };
const CURL_STEPS = 16;
/** From the first finger to the little one. */
const FINGER_LENGTHS = [0.07, 0.077, 0.071, 0.056];

function finger(index: number, curl: number): Field {
  const x = index - 1.5;
  const bone = (angle: number): Vector => [x * 0.035, Math.cos(angle), Math.sin(angle)];
  const knuckle: Vector = [x * 0.0165, 0.083, 0.002];
  const middle = add(knuckle, bone(0.06 + curl * 1.1), FINGER_LENGTHS[index] * 0.52);
  const tip = add(middle, bone(0.06 + curl * 2.4), FINGER_LENGTHS[index] * 0.48);
  return melt(0.001, rod(knuckle, middle, 0.0092, 0.0082), rod(middle, tip, 0.0082, 0.007));
}

/** A left hand: y runs to the fingers, z leaves the palm, and the thumb is toward -x. */
function handField(curl: number): Field {
  const fingers = FINGER_LENGTHS.map((_, index) => finger(index, curl));
  const thumbTip = mix([-0.058, 0.085, 0.01], [-0.03, 0.08, 0.042], curl);
  const palm = melt(
    0.014,
    rod(ORIGIN, [0, 0.015, 0], 0.0205, 0.017),
    ellipsoid([0, 0.052, 0.002], [0.036, 0.048, 0.015]),
  );
  return melt(0.009, palm, melt(0.002, ...fingers), rod([-0.018, 0.026, 0.006], thumbTip, 0.014, 0.0082));
}

/** A right foot: y runs to the toes, z leaves the sole, and the big toe is toward +x. */
function footField(): Field {
  return melt(
    0.016,
    rod(ORIGIN, [0, -0.018, 0.042], 0.025, 0.027),
    rod([0, -0.01, 0.046], [0, 0.11, 0.053], 0.023, 0.016),
    rod([0, 0.012, 0.008], [0.011, 0.15, 0.054], 0.024, 0.016),
    rod([-0.01, 0.04, 0.05], [-0.019, 0.133, 0.056], 0.018, 0.014),
  );
}

function onSide(frame: Frame, sign: number): Frame {
  return { ...frame, x: scale(frame.x, sign) };
}

export function handSurface({ arm, sign }: Side): Surface {
  const curl = Math.round(arm.curl * CURL_STEPS) / CURL_STEPS;
  return rigid(`hand ${curl}`, onSide(arm.tip, sign), () =>
    painted(meshOf(handField(curl), HAND_BOX, 0.004), () => SKIN),
  );
}

export function footSurface({ leg, sign }: Side): Surface {
  return rigid('foot', onSide(leg.tip, -sign), () =>
    painted(meshOf(footField(), FOOT_BOX, 0.007), () => SOCK),
  );
}
