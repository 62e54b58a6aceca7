import * as z from 'zod';
import { entitlementSchema } from '../access/entitlement';
import { accountSchema } from '../account/user';
import { instantSchema, localDateSchema } from '../calendar';
import { intakeAnswersSchema } from '../intake/answers';
import { stopAdviceFor } from '../intake/screening';
import { planContentSchema } from '../plan/generate';
import { sessionLogSchema } from '../sessions/log';

export const intakeRecordSchema = z.object({
  id: z.uuid(),
  createdAt: instantSchema,
  outcome: z.enum(['plan_created', 'stopped']),
  answers: intakeAnswersSchema,
});
export type IntakeRecord = z.infer<typeof intakeRecordSchema>;

export const memberPlanSchema = z.object({
  id: z.uuid(),
  startDate: localDateSchema.nullable(),
  replacedOn: localDateSchema.nullable(),
  answers: intakeAnswersSchema,
});
export type MemberPlan = z.infer<typeof memberPlanSchema>;

/** `GET /program`: all that changes about an account. What a plan holds is at `GET /plans/{id}`. */
export const programSchema = z.object({
  account: accountSchema,
  entitlement: entitlementSchema,
  /** When this one is `stopped`, the plan is on hold. */
  latestIntake: intakeRecordSchema.nullable(),
  /** Newest first. The first is the current plan, and the rest were replaced. */
  plans: z.array(memberPlanSchema),
  /** Of all plans, in no order. */
  logs: z.array(sessionLogSchema),
});
export type Program = z.infer<typeof programSchema>;

/** `POST /intakes`. The phone makes the id, so sending it again changes nothing. */
export const intakeRequestSchema = z
  .strictObject({ id: z.uuid(), answers: intakeAnswersSchema })
  .refine(({ answers }) => answers.minutesPref !== null || stopAdviceFor(answers) !== null, {
    path: ['answers', 'minutesPref'],
    error: 'Choose 10 or 15 minutes',
  });
export type IntakeRequest = z.infer<typeof intakeRequestSchema>;

/** `planContent` is the current plan's, so that one request takes the member to it. */
export const intakeReplySchema = z.object({
  program: programSchema,
  planContent: planContentSchema.nullable(),
});
export type IntakeReply = z.infer<typeof intakeReplySchema>;
