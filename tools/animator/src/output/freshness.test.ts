import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readExerciseFiles } from '@back-and-neck/content';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { scriptsOf } from '../../test/scripts';
import { CONTENT_DIR, type Animation } from '../library';
import { outputsOf, recordRendered, staleOutputs } from './freshness';

const [exercise] = readExerciseFiles(CONTENT_DIR);
const drawn: Animation = { exercise: { ...exercise, id: 'nod', footage: undefined }, ...scriptsOf() };
let dir: string;

const staleAfter = (changes: Partial<Animation>) =>
  staleOutputs(dir, { ...drawn, ...changes }).map(({ kind }) => kind);

beforeEach(() => {
  dir = mkdtempSync(join(tmpdir(), 'clips-'));
  mkdirSync(join(dir, 'clips'));
  for (const { kind, path } of outputsOf(dir, drawn)) writeFileSync(path, kind);
  recordRendered(dir, drawn);
});

afterEach(() => rmSync(dir, { recursive: true }));

describe('a drawn file', () => {
  it('stays fresh when only the words change', () => {
    expect(staleAfter({ exercise: { ...drawn.exercise, cue: 'Other words' } })).toEqual([]);
  });

  it('goes stale with its own pose', () => {
    expect(staleAfter(scriptsOf({ end: { neck: { bend: 21 } } }))).toEqual([
      'demonstration',
      'mistake',
      'thumbnail',
    ]);
    expect(staleAfter(scriptsOf({ mistake: { region: 'chin', pose: { head: { bend: 9 } } } }))).toEqual([
      'mistake',
    ]);
  });

  it('goes stale with its pace', () => {
    expect(staleAfter(scriptsOf({}, { holdSeconds: 4 }))).toContain('demonstration');
  });

  it('is stale when it is missing or is not the file that was drawn', () => {
    rmSync(join(dir, 'clips/nod.jpg'));
    writeFileSync(join(dir, 'clips/nod.mp4'), 'another clip');
    expect(staleAfter({})).toEqual(['demonstration', 'thumbnail']);
  });

  it('is left alone once footage is named in its place', () => {
    writeFileSync(join(dir, 'clips/nod.mp4'), 'filmed');
    const filmed = { ...drawn.exercise, footage: { demonstration: 'nod.mp4' } };
    expect(staleAfter({ exercise: filmed, ...scriptsOf({ end: { neck: { bend: 21 } } }) })).toEqual([
      'mistake',
      'thumbnail',
    ]);
  });
});
