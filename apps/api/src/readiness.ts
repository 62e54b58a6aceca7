import { settingsError, type Config } from './config';

const PRODUCTION_NEEDS = {
  DATABASE_URL: 'Production needs a PostgreSQL server',
  SERVER_SECRET: 'Production needs at least 32 random characters, the same on every server',
  PUBLIC_URL: 'Production needs the https address that members use',
} as const;

const GROUPS = [
  ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
  ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
] as const;

function productionFaults(config: Config): string[] {
  const faults = Object.entries(PRODUCTION_NEEDS)
    .filter(([name]) => !config[name as keyof typeof PRODUCTION_NEEDS])
    .map(([name, need]) => `${name}: ${need}`);
  const hasProvider = config.APPLE_CLIENT_ID ?? config.GOOGLE_CLIENT_ID;
  return hasProvider
    ? faults
    : [...faults, 'APPLE_CLIENT_ID or GOOGLE_CLIENT_ID: Production needs a real sign-in provider'];
}

/** Behind a proxy, the local issuer would let the whole world in by name. */
function localFaults(config: Config): string[] {
  return config.PUBLIC_URL ? ['PUBLIC_URL: A public address needs NODE_ENV=production'] : [];
}

/** Names everything that is missing, rather than let a server start unsafe or half set up. */
export function assertReadyToServe(config: Config): void {
  const halfSet = GROUPS.flatMap((names) => {
    const given = names.find((name) => config[name]);
    return names.filter((name) => given && !config[name]).map((name) => `${name}: Needed with ${given}`);
  });
  const faults = [...(config.production ? productionFaults(config) : localFaults(config)), ...halfSet];
  if (faults.length > 0) throw settingsError(faults);
}
