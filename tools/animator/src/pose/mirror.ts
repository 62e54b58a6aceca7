import { sided } from '../math/vector';
import { CHANNELS, LIMBS, recordOf, type Channel, type Pose, type Support } from './pose';
import type { Arrow } from './schema';

export function otherSide<Name extends string>(name: Name): Name {
  return name.replace(/^(left|right)/, (side) => (side === 'left' ? 'right' : 'left')) as Name;
}

function mirrorSupport([landmark, measure, value]: Support): Support {
  return [otherSide(landmark), measure, measure === 'x' ? -value : value];
}

export function mirrorPose({ channels, limbs, keep, touching }: Pose): Pose {
  const signOf = (channel: Channel): number => (/\.(x|side|twist)$/.test(channel) ? -1 : 1);
  return {
    channels: recordOf(CHANNELS, (channel) => channels[otherSide(channel)] * signOf(channel)),
    limbs: recordOf(LIMBS, (name) => limbs[otherSide(name)]),
    keep: Object.fromEntries(
      Object.entries(keep).map(([channel, support]) => [
        otherSide(channel),
        support && mirrorSupport(support),
      ]),
    ),
    touching: touching.map(otherSide),
  };
}

export function mirrorArrow(arrow: Arrow): Arrow {
  const offset = arrow.offset && sided(arrow.offset, -1);
  return 'follow' in arrow
    ? { ...arrow, follow: otherSide(arrow.follow), offset }
    : { at: otherSide(arrow.at), push: sided(arrow.push, -1), offset };
}
