import { instantSchema, roleSchema, type AccountRole, type Instant } from '@back-and-neck/domain';
import * as z from 'zod';
import { create } from 'zustand';
import { deviceKey, readRecord, removeRecord, writeRecord } from '@/lib/storage/records';
import { tokenVault } from './tokenVault';

export interface Credentials {
  token: string;
  userId: string;
  role: AccountRole;
}

interface AccountState {
  /** `welcome` comes before the disclaimer is accepted, and `signIn` after. */
  phase: 'starting' | 'welcome' | 'signIn' | 'signedIn';
  credentials: Credentials | null;
  /** The server refused the token. While a hold lasts, the phase stays `signedIn`. */
  expired: boolean;
  disclaimerAcceptedAt: Instant;
}

type SignInListener = (userId: string, how: 'restored' | 'fresh') => unknown;
type SignOutListener = (userId: string) => unknown;

const IDENTITY_KEY = deviceKey('identity');
const identitySchema = z.object({ userId: z.uuid(), role: roleSchema, disclaimerAcceptedAt: instantSchema });
const signInListeners: SignInListener[] = [];
const signOutListeners: SignOutListener[] = [];
const holds = new Set<symbol>();

export const useAccountStore = create<AccountState>(() => ({
  phase: 'starting',
  credentials: null,
  expired: false,
  disclaimerAcceptedAt: '',
}));

/** Empty while nobody is signed in. */
export function useUserId(): string {
  return useAccountStore(({ credentials }) => credentials?.userId ?? '');
}

export function currentUserId(): string {
  return useAccountStore.getState().credentials?.userId ?? '';
}

/** Call at the top of a module. The first screen waits for it, so load only from the phone. */
export function onSignIn(listener: SignInListener): void {
  signInListeners.push(listener);
}

/** Call at the top of a module. It runs on sign-out, on a 401 and on deletion, when the token is gone. */
export function onSignOut(listener: SignOutListener): void {
  signOutListeners.push(listener);
}

async function admit(credentials: Credentials, how: 'restored' | 'fresh'): Promise<void> {
  useAccountStore.setState({ credentials, expired: false });
  await Promise.allSettled(signInListeners.map(async (listener) => listener(credentials.userId, how)));
  if (useAccountStore.getState().credentials === credentials) useAccountStore.setState({ phase: 'signedIn' });
}

/** The keychain can outlive a reinstall, so a token counts only beside the identity that was stored with it. */
export async function restoreSignIn(): Promise<void> {
  const [token, identity] = await Promise.all([
    tokenVault.read(),
    readRecord(IDENTITY_KEY, identitySchema),
  ]).catch(() => []);
  if (!identity) return useAccountStore.setState({ phase: 'welcome' });
  const { disclaimerAcceptedAt, ...user } = identity;
  useAccountStore.setState({ disclaimerAcceptedAt });
  if (token) return admit({ token, ...user }, 'restored');
  useAccountStore.setState({ phase: 'signIn' });
}

export function acceptDisclaimer(): void {
  useAccountStore.setState({ phase: 'signIn', disclaimerAcceptedAt: new Date().toISOString() });
}

export async function completeSignIn(credentials: Credentials): Promise<void> {
  const { token, userId, role } = credentials;
  const { disclaimerAcceptedAt } = useAccountStore.getState();
  await writeRecord(IDENTITY_KEY, { userId, role, disclaimerAcceptedAt });
  await tokenVault.write(token);
  await admit(credentials, 'fresh');
}

/** Forgets the token on this phone. Unsent records stay for their owner's return. */
export async function endSignIn(phase: 'welcome' | 'signIn'): Promise<void> {
  const userId = currentUserId();
  useAccountStore.setState({ phase, credentials: null, expired: phase === 'signIn' });
  await Promise.allSettled([
    tokenVault.erase(),
    phase === 'welcome' && removeRecord(IDENTITY_KEY),
    ...signOutListeners.map(async (listener) => listener(userId)),
  ]);
}

function leaveIfExpired(): void {
  const { expired, credentials } = useAccountStore.getState();
  if (expired && credentials && holds.size === 0) void endSignIn('signIn');
}

/** A late 401 for an earlier token changes nothing. */
export function expireSignIn(refusedToken: string): void {
  if (useAccountStore.getState().credentials?.token !== refusedToken) return;
  useAccountStore.setState({ expired: true });
  leaveIfExpired();
}

/** Keeps a 401 from closing the screen until the returned function is called: `useEffect(holdSignIn, [])`. */
export function holdSignIn(): () => void {
  const hold = Symbol();
  holds.add(hold);
  return () => {
    holds.delete(hold);
    leaveIfExpired();
  };
}
