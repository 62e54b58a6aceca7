import { readdirSync, readFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { expect, onTestFinished, test } from 'vitest';
import { storeOnPglite } from '../src/db/embedded';
import { startTestServer } from './harness';

const folder = new URL('fixtures/', import.meta.url);
const read = (name: string) => readFileSync(new URL(name, folder), 'utf8');

// `npm run db:fixture` makes them.
test.each(readdirSync(folder).filter((name) => /^database-.*\.sql$/.test(name)))(
  '%s opens whole',
  async (name) => {
    const pglite = await PGlite.create();
    await pglite.exec(read(name));
    const server = await startTestServer(
      { NODE_ENV: 'production' },
      { connect: () => storeOnPglite(pglite), drop: async () => undefined },
    );
    onTestFinished(server.close);

    for (const { url, headers, body } of JSON.parse(read(name.replace(/sql$/, 'json')))) {
      expect((await server.app.inject({ url, headers })).json()).toMatchObject(body);
    }
  },
);
