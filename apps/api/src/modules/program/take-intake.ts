import { isDeepStrictEqual } from 'node:util';
import { chooseExercises, hasAccess, stopAdviceFor, type IntakeRequest } from '@back-and-neck/domain';
import { localDateIn } from '../../clock';
import type { Database } from '../../db/database';
import { Refusal } from '../../http/refusal';
import { lockAccount } from '../account/queries';
import type { Caller } from '../auth/queries';
import { latestCatalog } from '../content/queries';
import { readEntitlement } from '../entitlements/queries';
import { insertIntake, readAnswers, replaceCurrentPlan } from './queries';

/** Stores the intake and, unless it stops, replaces the member's plan. A repeat changes nothing. */
export async function takeIntake(
  db: Database,
  caller: Caller,
  { id, answers }: IntakeRequest,
  now: Date,
): Promise<void> {
  const userId = caller.id;
  const outcome = stopAdviceFor(answers) ? 'stopped' : 'plan_created';
  const { version, catalog } = await latestCatalog(db);

  await db.transaction(async (tx) => {
    // A trial that starts at this moment must either find the waiting plan or be found here.
    await lockAccount(tx, userId);

    if (!(await insertIntake(tx, userId, { id, answers, outcome, createdAt: now.toISOString() }))) {
      // Passing changed answers off as a repeat could drop a red flag.
      if (isDeepStrictEqual(await readAnswers(tx, userId, id), answers)) return;
      throw new Refusal(409, 'intake_id_taken', 'These answers need a new id. Please send them again.');
    }
    if (outcome === 'stopped') return;

    const today = localDateIn(caller.timezone, now);
    const startDate = hasAccess(await readEntitlement(tx, userId), now) ? today : null;
    const exerciseIdsByDay = chooseExercises(catalog, answers);
    await replaceCurrentPlan(
      tx,
      { userId, intakeId: id, contentVersion: version, startDate, exerciseIdsByDay },
      today,
    );
  });
}
