import { createRemoteJWKSet, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as openid from 'openid-client';
import type { Clock } from '../../../clock';
import { REQUIRED_CLAIMS, type IdentityProvider } from './provider';

export interface OpenIdSettings {
  issuer: string;
  /** Another spelling of the issuer that its tokens may carry. */
  issuerAlias?: string;
  clientId: string;
  clientSecret(): Promise<string>;
  responseMode: 'query' | 'form_post';
  keepsRevocationToken: boolean;
}

interface Discovered {
  client: openid.Configuration;
  keys: JWTVerifyGetKey;
}

const TIMEOUT_SECONDS = 5;

export function openIdProvider(settings: OpenIdSettings, clock: Clock): IdentityProvider {
  const { issuer, issuerAlias = issuer, clientId } = settings;
  const authenticate: openid.ClientAuth = async (...request) =>
    openid.ClientSecretPost(await settings.clientSecret())(...request);

  // Found on first use and kept only on success, so a provider's outage never stops the server.
  let discovered: Discovered | undefined;
  async function discover(): Promise<Discovered> {
    if (discovered) return discovered;
    const client = await openid.discovery(new URL(issuer), clientId, undefined, authenticate, {
      timeout: TIMEOUT_SECONDS,
      // The settings allow plain http only on loopback.
      execute: issuer.startsWith('http:') ? [openid.allowInsecureRequests] : [],
    });
    discovered = { client, keys: createRemoteJWKSet(new URL(String(client.serverMetadata().jwks_uri))) };
    return discovered;
  }

  return {
    signInPage: async ({ id, nonce }, callbackUrl) =>
      openid.buildAuthorizationUrl((await discover()).client, {
        scope: 'openid',
        response_mode: settings.responseMode,
        redirect_uri: callbackUrl,
        state: id,
        nonce,
      }).href,
    redeem: async ({ id, nonce }, answer) => {
      const tokens = await openid.authorizationCodeGrant((await discover()).client, answer, {
        expectedState: id,
        expectedNonce: nonce,
      });
      return {
        identityToken: String(tokens.id_token),
        revocationToken: settings.keepsRevocationToken ? tokens.refresh_token : undefined,
      };
    },
    verify: async (token) => {
      const checks = { issuer: [issuer, issuerAlias], audience: clientId, requiredClaims: REQUIRED_CLAIMS };
      return (await jwtVerify(token, (await discover()).keys, { ...checks, currentDate: clock() })).payload;
    },
    revoke: async (token) =>
      openid.tokenRevocation((await discover()).client, token, { token_type_hint: 'refresh_token' }),
  };
}
