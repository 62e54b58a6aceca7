import type { Dose } from '@back-and-neck/domain';
import type * as z from 'zod';
import { CONTENT_DIR, readPresets } from '../src/library';
import { direct } from '../src/motion/direct';
import { poseFileSchema } from '../src/pose/schema';

export type PoseInput = Partial<z.input<typeof poseFileSchema>>;

const presets = readPresets(CONTENT_DIR);

/** A sound seated nod, for a test to change. */
export function scriptsOf(changes: PoseInput = {}, dose: Partial<Dose> = {}) {
  const file = poseFileSchema.parse({
    posture: 'sitting',
    end: { neck: { bend: 20 } },
    mistake: { region: 'neck', pose: { upperBack: { bend: 25 } } },
    ...changes,
  });
  return direct(file, { sides: 'none', reps: 5, holdSeconds: 1, moveSeconds: 2, ...dose }, presets);
}
