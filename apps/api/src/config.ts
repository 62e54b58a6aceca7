import { createPrivateKey } from 'node:crypto';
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

const secureUrl = z
  .url('Expected an https:// address')
  .regex(/^(https:|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/, 'Use https, except on loopback');

// Many tools can only put a key on one line, with \n for each break.
const pemKey = z.string().transform((text, context) => {
  try {
    return createPrivateKey(text.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('Expected the text of a .p8 key file');
    return z.NEVER;
  }
});

const settingsSchema = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z.coerce.number('Expected a port number').int().min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
  PUBLIC_URL: secureUrl
    .refine((url) => URL.canParse(url) && new URL(url).pathname === '/', 'Leave out the path')
    .transform((url) => new URL(url).origin)
    .optional(),
  TRUSTED_PROXIES: commaList
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected addresses or CIDR ranges')))
    .default([]),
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
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: pemKey.optional(),
  APPLE_ISSUER: secureUrl.default('https://appleid.apple.com'),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_ISSUER: secureUrl.default('https://accounts.google.com'),
  TURN_URLS: commaList.default([]),
  TURN_SECRET: z.string().optional(),
});

export type Config = z.infer<typeof settingsSchema> & { production: boolean };

export function settingsError(faults: string[]): OperatorError {
  return new OperatorError(['These settings need attention:', ...faults].join('\n  '));
}

/** Reads the settings from environment variables. An empty one counts as not set. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw settingsError(faults);
  }
  return { ...data, production: data.NODE_ENV === 'production' };
}
