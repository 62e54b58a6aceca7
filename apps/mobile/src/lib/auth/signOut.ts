import { callApi } from '@/lib/api/client';
import { endSignIn } from './account';

/** Works offline too: the phone forgets the token whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  callApi('DELETE', '/auth/session').catch(() => undefined);
  await endSignIn('welcome');
}
