import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { clearUserData, deviceKey, readRecord, readRecordsUnder, userKey, writeRecord } from './records';

beforeEach(() => AsyncStorage.clear());

it('stores each record with its version', async () => {
  await writeRecord('key', 0);
  expect(await AsyncStorage.getItem('key')).toBe('{"version":1,"data":0}');
  expect(await readRecord('key', z.number())).toBe(0);
});

it.each(['{"version":1,"da', 'null', '{"version":2,"data":1}', '{"version":1,"data":"text"}'])(
  'reads %s as damaged, and leaves it in place',
  async (text) => {
    await AsyncStorage.setItem('logs/a', text);
    await writeRecord('logs/b', 7);
    expect(await readRecordsUnder('logs/', z.number())).toEqual([
      { key: 'logs/a', value: null },
      { key: 'logs/b', value: 7 },
    ]);
    expect(await AsyncStorage.getItem('logs/a')).toBe(text);
  },
);

it('clears one user and nobody else', async () => {
  const kept = [userKey('ab', 'queue/1'), deviceKey('muted')];
  for (const key of [userKey('a', 'queue/1'), userKey('a', 'cache/program'), ...kept])
    await writeRecord(key, 1);
  await clearUserData('a');
  expect(await AsyncStorage.getAllKeys()).toEqual(kept);
});
