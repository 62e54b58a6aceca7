import { randomUUID } from 'node:crypto';
import {
  TIME_ZONE_HEADER,
  type IntakeReply,
  type SignInProvider,
  type SignInReply,
} from '@back-and-neck/domain';
import { someAnswers } from '../../../packages/domain/test/builders';
import { hashToken, randomToken } from '../src/modules/auth/tokens';

export const APP_RETURN = 'backandneck://signed-in';
const disclaimerAcceptedAt = '2027-03-01T08:00:00.000Z';

export function postJson(url: string, body: unknown): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

export function postForm(url: URL, fields: Record<string, string>): Promise<Response> {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
}

export const redirectOf = (response: Response) => new URL(response.headers.get('location')!, response.url);

/** The app's side of one sign-in, step by step, over real HTTP. */
export function signInSteps(origin: string) {
  const codeVerifier = randomToken();
  return {
    authorize: (provider: SignInProvider, changes: Record<string, string> = {}) => {
      const query = new URLSearchParams({
        provider,
        redirect_uri: APP_RETURN,
        state: 'app-state',
        code_challenge: hashToken(codeVerifier),
        code_challenge_method: 'S256',
        ...changes,
      });
      return fetch(`${origin}/auth/authorize?${query}`, { redirect: 'manual' });
    },
    trade: (returned: URL) =>
      postJson(`${origin}/auth/token`, { code: returned.searchParams.get('code'), codeVerifier }),
  };
}

export function openSession(origin: string, identityToken: string): Promise<Response> {
  return postJson(`${origin}/auth/session`, { identityToken, disclaimerAcceptedAt });
}

export async function jsonOf<Body>(pending: Response | Promise<Response>): Promise<Body> {
  const response = await pending;
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}: ${await response.text()}`);
  return (response.status === 204 ? undefined : await response.json()) as Body;
}

export async function localIdentityToken(origin: string, name: string): Promise<string> {
  const steps = signInSteps(origin);
  const returned = redirectOf(await postForm(redirectOf(await steps.authorize('local')), { name }));
  return (await jsonOf<{ identityToken: string }>(steps.trade(returned))).identityToken;
}

export async function signInLocally(origin: string, name: string): Promise<SignInReply> {
  return jsonOf(openSession(origin, await localIdentityToken(origin, name)));
}

/** Calls the API over HTTP from Berlin, and throws on any refusal. */
export function callerAt(origin: string, token: string) {
  const headers = { authorization: `Bearer ${token}`, [TIME_ZONE_HEADER]: 'Europe/Berlin' };
  return <Reply>(method: string, path: string, body?: object) =>
    jsonOf<Reply>(
      fetch(origin + path, {
        method,
        body: JSON.stringify(body),
        headers: { ...headers, ...(body && { 'content-type': 'application/json' }) },
      }),
    );
}

export async function memberAt(origin: string) {
  const { token } = await signInLocally(origin, 'member');
  const intake = { id: randomUUID(), answers: someAnswers() };
  const { planContent } = await callerAt(origin, token)<IntakeReply>('POST', '/intakes', intake);
  return { token, plan: planContent! };
}
