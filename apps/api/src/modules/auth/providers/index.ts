import type { SignInProvider } from '@back-and-neck/domain';
import { addMinutes } from 'date-fns/addMinutes';
import type { FastifyInstance } from 'fastify';
import { SignJWT } from 'jose';
import { localIssuer } from './local';
import { openIdProvider } from './openid';
import type { IdentityProvider } from './provider';

export type Providers = Record<SignInProvider, IdentityProvider | undefined>;

export function apple({ config, clock }: FastifyInstance): IdentityProvider | undefined {
  const { APPLE_ISSUER, APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = config;
  if (!APPLE_CLIENT_ID || !APPLE_PRIVATE_KEY) return undefined;
  const clientSecret = (): Promise<string> =>
    new SignJWT({ iss: APPLE_TEAM_ID, sub: APPLE_CLIENT_ID, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
      .setIssuedAt(clock())
      .setExpirationTime(addMinutes(clock(), 5))
      .sign(APPLE_PRIVATE_KEY);
  return openIdProvider(
    {
      issuer: APPLE_ISSUER,
      clientId: APPLE_CLIENT_ID,
      clientSecret,
      responseMode: 'form_post',
      keepsRevocationToken: true,
    },
    clock,
  );
}

function google({ config, clock }: FastifyInstance): IdentityProvider | undefined {
  const { GOOGLE_ISSUER, GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET } = config;
  if (!GOOGLE_CLIENT_ID || !GOOGLE_CLIENT_SECRET) return undefined;
  return openIdProvider(
    {
      issuer: GOOGLE_ISSUER,
      issuerAlias: new URL(GOOGLE_ISSUER).host,
      clientId: GOOGLE_CLIENT_ID,
      clientSecret: async () => GOOGLE_CLIENT_SECRET,
      responseMode: 'query',
      keepsRevocationToken: false,
    },
    clock,
  );
}

export function configuredProviders(app: FastifyInstance): Providers {
  return {
    apple: apple(app),
    google: google(app),
    local: app.config.production ? undefined : localIssuer(app),
  };
}
