import { callApi } from '@/lib/api/client';
import { removeRecordsUnder, userKey } from '@/lib/storage/records';
import { currentUserId, endSignIn } from './account';

/** Works offline too: the phone forgets the token whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  const userId = currentUserId();
  callApi('DELETE', '/auth/session').catch(() => undefined);
  await endSignIn('welcome');
  await removeRecordsUnder(userKey(userId, 'cache/'));
}
