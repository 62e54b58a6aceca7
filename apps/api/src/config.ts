import { resolve } from 'node:path';
import * as z from 'zod';
import { OperatorError } from './operator-error';
import { SHIPPED_CONTENT_DIR, SHIPPED_WEB_DIR } from './paths';

const folder = (fallback: string): z.ZodType<string> =>
  z
    .string()
    .default(fallback)
    .transform((path) => resolve(path));

const commaList = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const settingsSchema = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z.coerce.number('Expected a port number').int().min(0).max(65_535).default(3000),
  DATA_DIR: folder('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address')
    .optional(),
  CONTENT_DIR: folder(SHIPPED_CONTENT_DIR),
  WEB_DIR: folder(SHIPPED_WEB_DIR),
  SERVER_SECRET: z.string().min(32, 'Use at least 32 random characters').optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
  TURN_URLS: commaList.default([]),
  TURN_SECRET: z.string().optional(),
});

export type Config = z.infer<typeof settingsSchema> & { production: boolean };

/** Reads the settings from environment variables. An empty one counts as not set. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
    throw new OperatorError(['These settings need attention:', ...faults].join('\n'));
  }
  return { ...data, production: data.NODE_ENV === 'production' };
}
