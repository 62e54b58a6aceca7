import {
  APP_SCHEME,
  identitySchema,
  signInReplySchema,
  type Instant,
  type SignInProvider,
  type SignInReply,
} from '@back-and-neck/domain';
import { AuthRequest } from 'expo-auth-session';
import { SERVER_ORIGIN } from '@/lib/api/address';
import { callApi } from '@/lib/api/client';
import { returnAddress } from './returnAddress';

/** Null when the person cancels. Call it straight from a press, or a browser blocks its popup. */
export async function signIn(
  provider: SignInProvider,
  disclaimerAcceptedAt: Instant,
): Promise<SignInReply | null> {
  const request = new AuthRequest({
    clientId: APP_SCHEME,
    redirectUri: returnAddress(),
    extraParams: { provider },
  });
  const result = await request.promptAsync({ authorizationEndpoint: `${SERVER_ORIGIN}/auth/authorize` });
  if (result.type === 'error' && result.error?.code !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;

  const identity = await callApi('POST', '/auth/token', {
    body: { code: result.params.code, codeVerifier: request.codeVerifier },
    reply: identitySchema,
  });
  return callApi('POST', '/auth/session', {
    body: { ...identity, disclaimerAcceptedAt },
    reply: signInReplySchema,
  });
}
