import type { Tip } from '../content/catalog';
import { triggerSchema, type IntakeAnswers } from '../intake/answers';
import { PLAN_DAYS } from './weeks';

/** One tip a day: the member's triggers take turns with the general tips, and none repeats until all are used. */
export function chooseTips(
  tips: readonly Tip[],
  answers: Pick<IntakeAnswers, 'location' | 'triggers'>,
): string[] {
  const suitable = tips.filter(
    ({ region }) => [null, answers.location].includes(region) || answers.location === 'both',
  );
  const topics = [...triggerSchema.options.filter((trigger) => answers.triggers.includes(trigger)), null];
  const piles = topics.map((topic) => suitable.filter(({ trigger }) => trigger === topic));
  const dealt = Array.from({ length: PLAN_DAYS }, (_, round) =>
    piles.flatMap((pile) => pile[round] ?? []),
  ).flat();
  return Array.from({ length: PLAN_DAYS }, (_, day) => dealt[day % dealt.length]?.text ?? '');
}
