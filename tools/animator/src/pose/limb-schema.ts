import * as z from 'zod';
import { add, length, ORIGIN, type Vector } from '../math/vector';
import { ANCHORS, type LimbPose } from './pose';

const DIRECTION_WORDS: Record<string, Vector> = {
  out: [1, 0, 0],
  in: [-1, 0, 0],
  up: [0, 1, 0],
  down: [0, -1, 0],
  forward: [0, 0, 1],
  back: [0, 0, -1],
};
const anyWord = Object.keys(DIRECTION_WORDS).join('|');

export const vectorSchema = z.tuple([z.number(), z.number(), z.number()]).readonly();

export const directionSchema = z
  .union([
    vectorSchema,
    z
      .string()
      .regex(new RegExp(`^(${anyWord})( (${anyWord}))*$`))
      .transform((words) => words.split(' ').reduce((sum, word) => add(sum, DIRECTION_WORDS[word]), ORIGIN)),
  ])
  .refine((direction) => length(direction) > 0, 'A direction must point somewhere');

/** Changes to a limb: `use` starts from a preset, and `move` shifts the pinned point. */
export interface LimbPatch extends LimbPose {
  use?: string;
  move?: Vector;
}

const shared = { use: z.string(), on: z.enum(ANCHORS), at: vectorSchema, move: vectorSchema };
const presetName = z.string().transform((use): LimbPatch => ({ use }));

function stated(patch: LimbPatch): LimbPatch {
  return Object.fromEntries(Object.entries(patch).filter(([, value]) => value !== undefined));
}

export const armSchema = z.union([
  presetName,
  z
    .strictObject({
      ...shared,
      elbow: directionSchema,
      upper: directionSchema,
      forearm: directionSchema,
      fingers: directionSchema,
      palm: directionSchema,
      curl: z.number().min(0).max(1),
    })
    .partial()
    .transform(({ elbow, forearm, fingers, palm, ...rest }) =>
      stated({ ...rest, joint: elbow, lower: forearm, tip: fingers, face: palm }),
    ),
]);

export const legSchema = z.union([
  presetName,
  z
    .strictObject({
      ...shared,
      on: z.enum(['world', 'hips']),
      knee: directionSchema,
      thigh: directionSchema,
      shin: directionSchema,
      toes: directionSchema,
      sole: directionSchema,
      point: z.number(),
    })
    .partial()
    .transform(({ knee, thigh, shin, toes, sole, ...rest }) =>
      stated({ ...rest, joint: knee, upper: thigh, lower: shin, tip: toes, face: sole }),
    ),
]);
