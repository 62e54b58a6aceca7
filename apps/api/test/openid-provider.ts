import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import Provider from 'oidc-provider';
import { postForm, redirectOf } from './sign-in';

export const CLIENT = { id: 'our-client', secret: 'our-secret' };

/** A real OpenID provider on loopback, where whoever is named in `person` signs in, or cancels if nobody is. */
export async function startOpenIdProvider() {
  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  const issuer = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const state = { person: 'first' as string | null, revoked: [] as string[] };

  function admit(callbackUrl: string, checkSecret?: (secret: string) => Promise<boolean>) {
    const provider = new Provider(issuer, {
      clients: [
        {
          client_id: CLIENT.id,
          client_secret: CLIENT.secret,
          redirect_uris: [callbackUrl],
          grant_types: ['authorization_code', 'refresh_token'],
          token_endpoint_auth_method: 'client_secret_post',
        },
      ],
      jwks: { keys: [privateKey.export({ format: 'jwk' })] },
      features: {
        devInteractions: { enabled: false },
        revocation: { enabled: true, allowedPolicy: () => true },
      },
      findAccount: (_context, sub) => ({ accountId: sub, claims: () => ({ sub }) }),
      issueRefreshToken: () => true,
      ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, RefreshToken: 600, Session: 600 },
    });
    if (checkSecret) provider.Client.prototype.compareClientSecret = checkSecret;
    provider.on('refresh_token.destroyed', ({ accountId }) => state.revoked.push(accountId));

    http.on('request', async (request, response) => {
      if (!request.url!.startsWith('/interaction/')) return provider.callback()(request, response);
      const accountId = state.person;
      if (!accountId) return provider.interactionFinished(request, response, { error: 'access_denied' });
      const grant = new provider.Grant({ accountId, clientId: CLIENT.id });
      grant.addOIDCScope('openid');
      const consent = { grantId: await grant.save() };
      return provider.interactionFinished(request, response, { login: { accountId }, consent });
    });
  }

  return { issuer, privateKey, state, admit, close: () => void http.close().closeAllConnections() };
}

/** Plays the browser from the provider's page until it is sent back to the app. */
export async function browseToApp(start: URL): Promise<URL> {
  const cookies = new Map<string, string>();
  let url = start;
  while (url.protocol === 'http:') {
    let response = await fetch(url, {
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
    });
    for (const cookie of response.headers.getSetCookie())
      cookies.set(cookie.split('=')[0]!, cookie.split(';')[0]!);
    if (!response.headers.has('location')) {
      const form = await response.text();
      const fields = [...form.matchAll(/name="(\w+)" value="([^"]*)"/g)].map((match) => match.slice(1));
      response = await postForm(new URL(/action="([^"]+)"/.exec(form)![1]!), Object.fromEntries(fields));
    }
    url = redirectOf(response);
  }
  return url;
}
