import type { Channels } from '../pose/pose';
import type { Guides } from '../pose/schema';
import { GUIDE, LEGGINGS, SHIRT, SKIN, SOCK, TRIM } from './materials';
import type { Paint } from './surface';

const HEM = 0.1;
const SLEEVE = 0.125;
const TRIM_WIDTH = 0.009;
const DOT_SPACING = 0.03;
const DOT_RADIUS = 0.0078;

/** Dots run down each flank, where a side view shows the curve of the spine. */
function isSpineDot(across: number, up: number, forward: number): boolean {
  if (up < HEM - 0.01 || up > 0.45) return false;
  const aside = Math.abs(across) > 0.05 ? forward + 0.03 : 1;
  return ((up % DOT_SPACING) - DOT_SPACING / 2) ** 2 + aside ** 2 < DOT_RADIUS ** 2;
}

function isBlade(across: number, up: number, forward: number, channels: Channels): boolean {
  const shoulder = across > 0 ? 'leftShoulder' : 'rightShoulder';
  const below = 0.39 + channels[`${shoulder}.up`] * 0.7 - up;
  const middle = 0.076 - channels[`${shoulder}.back`] * 0.0016 - below * 0.1;
  return (
    forward < -0.03 && ((Math.abs(across) - middle) / (0.032 - below * 0.2)) ** 2 + (below / 0.065) ** 2 < 1
  );
}

export function trunkPaint(guides: Guides, channels: Channels): Paint {
  const [showsSpine, showsBlades] = [guides.includes('spine'), guides.includes('blades')];
  return (across, up, forward) => {
    if (showsSpine && isSpineDot(across, up, forward)) return GUIDE;
    if (up < HEM) return LEGGINGS;
    if (up < HEM + TRIM_WIDTH) return TRIM;
    const overCollar = up - 0.499 + forward * 0.36 - across * across * 3.6;
    const isNeck = Math.abs(across) < 0.085 || up > 0.56;
    if (isNeck && overCollar > -TRIM_WIDTH) return overCollar > 0 ? SKIN : TRIM;
    return showsBlades && isBlade(across, up, forward, channels) ? GUIDE : SHIRT;
  };
}

/** Limbs are painted by the metres along them. */
export const armPaint: Paint = (along) =>
  along > SLEEVE ? SKIN : along > SLEEVE - TRIM_WIDTH ? TRIM : SHIRT;

export const legPaint: Paint = (along) => (along < 0.75 ? LEGGINGS : along < 0.795 ? SKIN : SOCK);
