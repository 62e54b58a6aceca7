import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { digestOf } from '@back-and-neck/content';
import type { Animation } from '../library';
import { roundedJson } from '../math/rounded';

/** Raise this when a change to the code changes the pictures. Every clip is then drawn again. */
const RENDERER_VERSION = 1;

const SUFFIXES = { demonstration: '.mp4', mistake: '.mistake.mp4', thumbnail: '.jpg' };

export interface Output {
  kind: keyof typeof SUFFIXES;
  path: string;
}

/** The files to draw: all but those that footage replaces. */
export function outputsOf(dir: string, { exercise }: Animation): Output[] {
  return (['demonstration', 'mistake', 'thumbnail'] as const)
    .filter((kind) => !exercise.footage?.[kind])
    .map((kind) => ({ kind, path: join(dir, 'clips', exercise.id + SUFFIXES[kind]) }));
}

function recordPath(dir: string, { exercise }: Animation): string {
  return join(dir, 'poses/rendered', `${exercise.id}.txt`);
}

function sortedKeys(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(sortedKeys);
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1));
  return Object.fromEntries(entries.map(([key, item]) => [key, sortedKeys(item)]));
}

/** Ties a file's bytes to its resolved poses and timing, so wording, layout and unused presets do not count. */
function recordLine(animation: Animation, { kind, path }: Output): string {
  const script = kind === 'mistake' ? animation.mistake : animation.demonstration;
  const poses = digestOf(Buffer.from(roundedJson(sortedKeys(script))));
  return `${kind} renderer ${RENDERER_VERSION} poses ${poses} file ${digestOf(readFileSync(path))}`;
}

export function staleOutputs(dir: string, animation: Animation): Output[] {
  const path = recordPath(dir, animation);
  const lines = existsSync(path) ? readFileSync(path, 'utf8').split(/\r?\n/) : [];
  return outputsOf(dir, animation).filter(
    (output) => !existsSync(output.path) || !lines.includes(recordLine(animation, output)),
  );
}

export function recordRendered(dir: string, animation: Animation): void {
  const path = recordPath(dir, animation);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(
    path,
    outputsOf(dir, animation)
      .map((output) => `${recordLine(animation, output)}\n`)
      .join(''),
  );
}
