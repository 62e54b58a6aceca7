import { rod } from '../figure/fields';
import { distanceToChair, wallFrame } from '../figure/props';
import { localPoint } from '../math/frame';
import { distance } from '../math/vector';
import type { Instant } from '../motion/performance';
import type { Props } from '../pose/patch';
import { spotsOf } from '../rig/landmarks';
import type { Probe } from '../rig/probes';
import { missOf, supportsIn } from '../rig/supports';
import { millimetres, type Finding } from './finding';

/** Millimetres. Flesh gives a little against a floor or a seat, and more against other flesh. */
const LIMITS = { floor: 12, prop: 18, body: 30, pin: 6, kept: 2, touching: 15 };

function gapsOf(
  { centre, radius }: Probe,
  { chair, wall }: Props,
): Record<'floor' | 'chair' | 'wall', number> {
  return {
    floor: centre[1] - radius,
    chair: chair ? distanceToChair(chair, centre) - radius : Infinity,
    wall: wall ? localPoint(wallFrame(wall), centre)[2] - radius : Infinity,
  };
}

export function throughScenery(probes: Probe[], props: Props): Finding[] {
  return probes.flatMap((probe) =>
    Object.entries(gapsOf(probe, props))
      .filter(([, gap]) => !(gap >= 0))
      .map(([thing, gap]) => {
        const rule = thing === 'floor' ? 'floor' : 'prop';
        return millimetres(rule, `${probe.name} through the ${thing}`, -gap, LIMITS[rule]);
      }),
  );
}

export function throughBody(probes: Probe[]): Finding[] {
  const findings: Finding[] = [];
  for (const probe of probes.filter(({ name }) => /forearm|hand|shin|foot/.test(name))) {
    for (const other of probes) {
      const overlap = probe.radius + other.radius - distance(probe.centre, other.centre);
      if (overlap > 0 && other.part !== probe.part) {
        findings.push(millimetres('body', `${probe.name} through the ${other.name}`, overlap, LIMITS.body));
      }
    }
  }
  return findings;
}

export function unsupported({ moment, body }: Instant, probes: Probe[], props: Props): Finding[] {
  const pins = body.sides.flatMap(({ name, arm, leg }) =>
    Object.entries({ arm, leg }).map(([kind, { reach, root, end }]) =>
      millimetres('support', `${name} ${kind} short of its pin`, reach - distance(root, end), LIMITS.pin),
    ),
  );
  const kept = supportsIn(moment.keep).map(([channel, support]) =>
    millimetres(
      'support',
      `${channel} cannot keep ${support.join(' ')}`,
      Math.abs(missOf(body, support)),
      LIMITS.kept,
    ),
  );
  const touching = moment.touching.flatMap((landmark) =>
    spotsOf(body, landmark).map(({ from, to, radius, parts }) => {
      const region = rod(from, to, radius, radius);
      const near = probes.filter((probe) => parts.includes(probe.part) && region(...probe.centre) < 0.02);
      const gap = Math.min(...near.flatMap((probe) => Object.values(gapsOf(probe, props))));
      return millimetres('support', `${landmark} not touching anything`, gap, LIMITS.touching);
    }),
  );
  return [...pins, ...kept, ...touching];
}
