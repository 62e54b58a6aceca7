import { shotOf, type Shot } from '../draw/shot';
import type { Scripts } from '../motion/direct';
import { frameCount, FRAMES_PER_SECOND } from '../motion/script';
import { probesOf } from '../rig/probes';
import type { Skeleton } from '../rig/skeleton';
import { throughBody, throughScenery, unsupported } from './contacts';
import { isFault, type Finding, type Rule } from './finding';
import { strains } from './joints';
import { jumps, openLoop, outOfFrame, unseenMistake, unseenMovement } from './picture';

const FRAME_STEP = 3;

export interface PoseFault {
  rule: Rule;
  message: string;
}

/** The worst case of each fault in a clip. */
export function faultsOfShot(shot: Shot, ofWholeClip: Finding[]): PoseFault[] {
  const { script, performance } = shot;
  const worst = new Map<string, Finding & { when: string }>();
  const note = (findings: Finding[], when: string): void => {
    for (const finding of findings.filter(isFault)) {
      if (!((worst.get(finding.subject)?.amount ?? 0) > finding.amount))
        worst.set(finding.subject, { ...finding, when });
    }
  };
  note(ofWholeClip, '');
  const checked = new Set<Skeleton>();
  let before = probesOf(performance(0).body);
  for (let frame = 0; frame <= frameCount(script); frame += FRAME_STEP) {
    const instant = performance(frame);
    const probes = probesOf(instant.body);
    const when = ` at ${(frame / FRAMES_PER_SECOND).toFixed(1)} s`;
    note(jumps(before, probes, FRAME_STEP), when);
    before = probes;
    if (checked.has(instant.body)) continue;
    checked.add(instant.body);
    note([...throughScenery(probes, script.props), ...throughBody(probes), ...strains(instant.body)], when);
    note([...unsupported(instant, probes, script.props), ...outOfFrame(shot, probes)], when);
  }
  return [...worst.values()].map(({ rule, subject, amount, limit, unit, when }) => ({
    rule,
    message: `${script.fault ? 'mistake' : 'demonstration'}${when}: ${subject} ${amount.toFixed(0)} ${unit} (limit ${limit})`,
  }));
}

export function faultsOf(scripts: Scripts): PoseFault[] {
  const [demonstration, mistake] = [scripts.demonstration, scripts.mistake].map(shotOf);
  return [
    ...faultsOfShot(demonstration, [...openLoop(demonstration), ...unseenMovement(demonstration)]),
    ...faultsOfShot(mistake, unseenMistake(mistake, scripts.demonstration)),
  ];
}
