import type { JWTPayload } from 'jose';
import type { Attempt } from '../attempt-queries';

export interface ProviderTokens {
  identityToken: string;
  revocationToken?: string;
}

type Secrets = Pick<Attempt, 'id' | 'nonce'>;

export interface IdentityProvider {
  /** Where the person goes to sign in. */
  signInPage(attempt: Secrets, callbackUrl: string): Promise<string>;
  /** Turns the provider's answer, given as the callback's address with its query, into tokens. */
  redeem(attempt: Secrets, answer: URL): Promise<ProviderTokens>;
  /** Checks the signature, issuer, audience and expiry. */
  verify(identityToken: string): Promise<JWTPayload>;
  revoke?(revocationToken: string): Promise<void>;
}

export const REQUIRED_CLAIMS = ['sub', 'exp', 'nonce'];
