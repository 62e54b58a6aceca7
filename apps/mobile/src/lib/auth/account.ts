import { instantSchema, roleSchema, type AccountRole, type Instant } from '@back-and-neck/domain';
import * as z from 'zod';
import { create } from 'zustand';
import {
  deviceKey,
  keepIfRoom,
  readRecord,
  removeRecord,
  removeRecordsUnder,
  userKey,
  writeRecord,
} from '@/lib/storage/records';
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

function isCurrentToken(token: string): boolean {
  return useAccountStore.getState().credentials?.token === token;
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
  if (isCurrentToken(credentials.token)) useAccountStore.setState({ phase: 'signedIn' });
}

/** The keychain can outlive a reinstall, so a token counts only beside the identity that was stored with it. */
export async function restoreSignIn(): Promise<void> {
  // The shell mounts again after a crash, and a second queue must not start beside the first.
  if (useAccountStore.getState().phase !== 'starting') return;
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
  // Whichever step fails, an earlier token never lies beside this identity.
  await tokenVault.erase();
  await writeRecord(IDENTITY_KEY, { userId, role, disclaimerAcceptedAt });
  await tokenVault.write(token);
  await admit(credentials, 'fresh');
}

/** The back office can change the role of an account that is signed in. */
export function adoptRole(userId: string, role: AccountRole): void {
  const { credentials, disclaimerAcceptedAt } = useAccountStore.getState();
  if (credentials?.userId !== userId || credentials.role === role) return;
  useAccountStore.setState({ credentials: { ...credentials, role } });
  keepIfRoom(IDENTITY_KEY, { userId, role, disclaimerAcceptedAt });
}

/** Forgets the token and the cache on this phone. Unsent records stay for their owner's return. */
export async function endSignIn(phase: 'welcome' | 'signIn'): Promise<void> {
  const userId = currentUserId();
  useAccountStore.setState({ phase, credentials: null, expired: phase === 'signIn' });
  await Promise.allSettled([
    tokenVault.erase(),
    phase === 'welcome' && removeRecord(IDENTITY_KEY),
    removeRecordsUnder(userKey(userId, 'cache/')),
    ...signOutListeners.map(async (listener) => listener(userId)),
  ]);
}

function leaveIfExpired(): void {
  const { expired, credentials } = useAccountStore.getState();
  if (expired && credentials && holds.size === 0) void endSignIn('signIn');
}

/** A late 401 for an earlier token changes nothing. */
export function expireSignIn(refusedToken: string): void {
  if (!isCurrentToken(refusedToken)) return;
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
