import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { readYamlFile, type ExerciseFile } from '@back-and-neck/content';
import { direct, type Scripts } from './motion/direct';
import { poseFileSchema, presetFileSchema, type Presets } from './pose/schema';

export const CONTENT_DIR = fileURLToPath(new URL('../../../content', import.meta.url));

export interface Animation extends Scripts {
  exercise: ExerciseFile;
}

export function readPresets(dir: string): Presets {
  const presets: Presets = { postures: {}, arms: {}, legs: {} };
  for (const name of readdirSync(join(dir, 'poses/presets')).filter((file) => file.endsWith('.yaml'))) {
    const { value } = readYamlFile(dir, `poses/presets/${name}`, presetFileSchema);
    for (const kind of ['postures', 'arms', 'legs'] as const) {
      const taken = Object.keys(value[kind]).find((preset) => preset in presets[kind]);
      if (taken) throw new Error(`poses/presets/${name}: another file has ${kind} named "${taken}"`);
      Object.assign(presets[kind], value[kind]);
    }
  }
  return presets;
}

export function readAnimation(dir: string, exercise: ExerciseFile, presets: Presets): Animation {
  const file = `poses/${exercise.id}.yaml`;
  const { value } = readYamlFile(dir, file, poseFileSchema);
  try {
    return { exercise, ...direct(value, exercise, presets) };
  } catch (error) {
    throw new Error(`${file}: ${(error as Error).message}`, { cause: error });
  }
}

/** The exercises that have anything left to draw. */
export function drawnAmong(exercises: ExerciseFile[]): ExerciseFile[] {
  return exercises.filter(({ footage }) => !(footage?.demonstration && footage.mistake && footage.thumbnail));
}
