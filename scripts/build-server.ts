import { build } from 'esbuild';
import { buildIfStale } from './stale';

const output = 'apps/api/dist';

/** One bundle starts faster, and in less memory, than its thousand source files. */
export function buildServer(): Promise<void> {
  return buildIfStale(
    { output, sources: ['apps/api/src', 'apps/api/package.json', 'packages', 'scripts/build-server.ts'] },
    async () => {
      await build({
        entryPoints: ['apps/api/src/cli.ts'],
        outdir: output,
        bundle: true,
        splitting: true,
        format: 'esm',
        platform: 'node',
        target: 'node20',
        // PGlite loads WebAssembly from its own folder.
        external: ['@electric-sql/pglite'],
        // CommonJS libraries call require for Node's own modules.
        banner: {
          js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
        },
      });
    },
  );
}
