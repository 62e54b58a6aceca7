import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { postgresProgram } from '../../../scripts/postgres';
import { onPostgres, POSTGRES_URL } from './databases';
import { peopleWithData } from './every-route';
import { startTestServer } from './harness';
import { allRows } from './tables';

test.runIf(POSTGRES_URL)(
  'a restored backup holds every row, and serves the same member and clips',
  async () => {
    const original = await startTestServer();
    onTestFinished(original.close);
    const { member, plan } = await peopleWithData(original);
    const empty = await onPostgres(POSTGRES_URL!);

    const { DATA_DIR, DATABASE_URL } = original.app.config;
    const file = join(DATA_DIR, 'backup.dump');
    execFileSync(postgresProgram('pg_dump'), ['--format=custom', `--file=${file}`, DATABASE_URL!]);
    execFileSync(postgresProgram('pg_restore'), [
      '--no-owner',
      '--single-transaction',
      `--dbname=${empty.url}`,
      file,
    ]);

    const restored = await startTestServer({}, empty);
    onTestFinished(restored.close);
    expect(await allRows(restored.db)).toEqual(await allRows(original.db));
    const clip = (await member.get(`/media/${Object.values(plan.exercises)[0]!.videoKey}`)).json().url;
    for (const path of ['/program', clip]) {
      const reply = await member.via(restored).get(path);
      expect([reply.statusCode, reply.body]).toEqual([200, (await member.get(path)).body]);
    }
  },
);
