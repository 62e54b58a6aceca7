import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';

const RECORD_VERSION = 1;

/** For what belongs to the phone, whoever is signed in. */
export function deviceKey(name: string): string {
  return `device/${name}`;
}

/** For one user's data. Names under `cache/` can be fetched again, and are removed at sign-out. */
export function userKey(userId: string, name: string): string {
  return `user/${userId}/${name}`;
}

function decodeRecord<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  try {
    const { version, data } = JSON.parse(text ?? '');
    return version === RECORD_VERSION ? schema.parse(data) : null;
  } catch {
    return null;
  }
}

/** Null when the record is missing or damaged. */
export async function readRecord<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
  return decodeRecord(await AsyncStorage.getItem(key), schema);
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Every record whose key begins with `prefix`. A damaged one has the value null. */
export async function readRecordsUnder<Value>(
  prefix: string,
  schema: z.ZodType<Value>,
): Promise<{ key: string; value: Value | null }[]> {
  const entries = await AsyncStorage.multiGet(await keysUnder(prefix));
  return entries.map(([key, text]) => ({ key, value: decodeRecord(text, schema) }));
}

/** Rejects when the disk is full. */
export function writeRecord(key: string, data: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify({ version: RECORD_VERSION, data }));
}

/** For what can be fetched or asked again, so that a full disk stops nothing. */
export function keepIfRoom(key: string, data: unknown): void {
  writeRecord(key, data).catch(() => undefined);
}

export function removeRecord(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function removeRecordsUnder(prefix: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(prefix));
}

/** Removes all that the phone holds for a user, their unsent sessions too. */
export function clearUserData(userId: string): Promise<void> {
  return removeRecordsUnder(userKey(userId, ''));
}
