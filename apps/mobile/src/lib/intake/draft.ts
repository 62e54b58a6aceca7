import { INTAKE_STEPS, NO_ANSWERS, partialAnswersSchema, type PartialAnswers } from '@back-and-neck/domain';
import { randomUUID } from 'expo-crypto';
import * as z from 'zod';
import { create } from 'zustand';
import { currentUserId, onSignIn, onSignOut } from '@/lib/auth/account';
import { readRecord, userKey, writeRecord } from '@/lib/storage/records';

const draftSchema = z.object({
  /** Names these very answers, so that sending them twice makes one intake. */
  id: z.uuid(),
  stage: z.enum(['asking', 'stopped', 'submitted', 'accepted']),
  step: z.enum(INTAKE_STEPS),
  answers: partialAnswersSchema,
});
export type IntakeDraft = z.infer<typeof draftSchema>;

const draftRecord = (userId: string): string => userKey(userId, 'intake/draft');
const blankDraft = (): IntakeDraft => ({
  id: randomUUID(),
  stage: 'asking',
  step: 'location',
  answers: NO_ANSWERS,
});

export const useIntakeDraft = create<IntakeDraft>(() => ({
  id: '',
  stage: 'asking',
  step: 'location',
  answers: NO_ANSWERS,
}));

export function changeDraft(changes: Partial<IntakeDraft>): void {
  useIntakeDraft.setState(changes);
  // With a full disk the questions still work. They only start over after a restart.
  writeRecord(draftRecord(currentUserId()), useIntakeDraft.getState()).catch(() => undefined);
}

export function giveAnswer(answer: Partial<PartialAnswers>): void {
  changeDraft({
    id: randomUUID(),
    stage: 'asking',
    answers: { ...useIntakeDraft.getState().answers, ...answer },
  });
}

export function discardDraft(): void {
  changeDraft(blankDraft());
}

onSignIn(async (userId) => {
  const stored = await readRecord(draftRecord(userId), draftSchema);
  useIntakeDraft.setState(stored && stored.stage !== 'accepted' ? stored : blankDraft());
});
onSignOut(() => useIntakeDraft.setState(blankDraft()));
