import { displayNameSchema } from '@back-and-neck/domain';
import { addMinutes } from 'date-fns/addMinutes';
import type { FastifyInstance } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { ATTEMPT_MINUTES } from '../attempt-queries';
import { REQUIRED_CLAIMS, type IdentityProvider } from './provider';

const ISSUER = 'back-and-neck:local-issuer';
const AUDIENCE = 'back-and-neck';

/** Stands in for Apple and Google in local mode. It believes whatever account name is typed. */
export function localIssuer(app: FastifyInstance): IdentityProvider {
  const key = app.keyFor(ISSUER);
  return {
    signInPage: async ({ id }) => `/auth/local?state=${id}`,
    redeem: async ({ nonce }, answer) => ({
      identityToken: await new SignJWT({ nonce })
        .setProtectedHeader({ alg: 'HS256' })
        .setIssuer(ISSUER)
        .setAudience(AUDIENCE)
        // Phone keyboards add capitals, which must not open another account.
        .setSubject(displayNameSchema.parse(answer.searchParams.get('name')).normalize().toLowerCase())
        .setExpirationTime(addMinutes(app.clock(), ATTEMPT_MINUTES))
        .sign(key),
    }),
    verify: async (token) => {
      const checks = { issuer: ISSUER, audience: AUDIENCE, requiredClaims: REQUIRED_CLAIMS };
      return (await jwtVerify(token, key, { ...checks, currentDate: app.clock() })).payload;
    },
  };
}
