import * as z from 'zod';
import { localDateSchema } from '../calendar';
import { locationSchema, minutesSchema, triggerSchema } from '../intake/answers';
import { PLAN_DAYS, PLAN_WEEKS } from '../plan/weeks';
import { exerciseIdSchema, exerciseSchema } from './exercise';

export const templateDaySchema = z.object({
  title: z.string().trim().min(1).max(40),
  light: z.boolean(),
  exerciseIds: z.array(exerciseIdSchema).min(1).max(30),
});

export const weekThemeSchema = z.object({
  name: z.string().trim().min(1).max(20),
  aim: z.string().trim().min(1).max(160),
});

export const templateSchema = z.object({
  location: locationSchema,
  minutes: minutesSchema,
  weeks: z.array(weekThemeSchema).length(PLAN_WEEKS),
  days: z.array(templateDaySchema).length(PLAN_DAYS),
});
export type PlanTemplate = z.infer<typeof templateSchema>;

export const tipSchema = z.object({
  text: z.string().trim().min(1).max(240),
  /** Null for a tip that suits everyone. */
  trigger: triggerSchema.nullable(),
  /** Null for a tip that suits both regions. */
  region: z.enum(['low_back', 'neck']).nullable(),
});
export type Tip = z.infer<typeof tipSchema>;

export const contentReviewSchema = z.object({
  reviewer: z.string().trim().min(1).max(120),
  reviewedOn: localDateSchema,
});
export type ContentReview = z.infer<typeof contentReviewSchema>;

/** One published version of the program's content. */
export const catalogSchema = z.object({
  exercises: z.record(exerciseIdSchema, exerciseSchema),
  templates: z.array(templateSchema),
  tips: z.array(tipSchema),
  /** Null unless a recorded review matches exactly this content. */
  review: contentReviewSchema.nullable(),
});
export type Catalog = z.infer<typeof catalogSchema>;
