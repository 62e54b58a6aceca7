import * as z from 'zod';
import type { Instant } from '../calendar';
import { intakeAnswersSchema, RED_FLAGS, type IntakeAnswers } from './answers';
import { stopAdviceFor } from './screening';

export const INTAKE_STEPS = [
  'location',
  'intensity',
  'duration',
  'triggers',
  'redFlags',
  'minutesPref',
] as const;
export type IntakeStep = (typeof INTAKE_STEPS)[number];

const { location, intensity, duration } = intakeAnswersSchema.shape;

/** An intake under way. Null stands for no answer yet. */
export const partialAnswersSchema = intakeAnswersSchema.extend({
  location: location.nullable(),
  intensity: intensity.nullable(),
  duration: duration.nullable(),
  redFlags: z.array(z.boolean().nullable()).length(RED_FLAGS.length),
});
export type PartialAnswers = z.infer<typeof partialAnswersSchema>;

export const NO_ANSWERS: PartialAnswers = {
  location: null,
  intensity: null,
  duration: null,
  triggers: [],
  redFlags: RED_FLAGS.map(() => null),
  minutesPref: null,
};

/** Having no trigger is an answer. Every red flag needs its own. */
export function isAnswered(answers: PartialAnswers, step: IntakeStep): boolean {
  return step === 'redFlags' ? !answers.redFlags.includes(null) : answers[step] !== null;
}

export type IntakeMove = { to: 'step'; step: IntakeStep } | { to: 'stop' | 'plan'; answers: IntakeAnswers };

/** Where leaving `step` leads. A stop is decided after the red flags, before the last question. */
export function moveAfter(partial: PartialAnswers, step: IntakeStep): IntakeMove {
  const position = INTAKE_STEPS.indexOf(step);
  const open = INTAKE_STEPS.slice(0, position + 1).find((asked) => !isAnswered(partial, asked));
  if (open) return { to: 'step', step: open };

  const next = INTAKE_STEPS[position + 1];
  if (next && step !== 'redFlags') return { to: 'step', step: next };

  const answers = intakeAnswersSchema.parse(partial);
  if (stopAdviceFor(answers)) return { to: 'stop', answers };
  return next ? { to: 'step', step: next } : { to: 'plan', answers };
}

const DRAFT_LIFE_MS = 3 * 24 * 60 * 60 * 1000;

/** Symptoms change, so answers that were left for days are asked again. */
export function isDraftStale(changedAt: Instant, now: Date): boolean {
  return now.getTime() - Date.parse(changedAt) > DRAFT_LIFE_MS;
}

/** The question to go back to from Stop: the one whose answer caused it. */
export function stepThatStopped(answers: PartialAnswers): IntakeStep {
  return answers.redFlags.includes(true) ? 'redFlags' : 'intensity';
}
