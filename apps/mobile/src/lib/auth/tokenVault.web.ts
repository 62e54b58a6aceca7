import * as z from 'zod';
import { deviceKey, readRecord, removeRecord, writeRecord } from '@/lib/storage/records';

// A browser has no keychain. The token stays in the origin's own storage.
const TOKEN_RECORD = deviceKey('session-token');

export const tokenVault = {
  read: (): Promise<string | null> => readRecord(TOKEN_RECORD, z.string()),
  write: (token: string): Promise<void> => writeRecord(TOKEN_RECORD, token),
  erase: (): Promise<void> => removeRecord(TOKEN_RECORD),
};
