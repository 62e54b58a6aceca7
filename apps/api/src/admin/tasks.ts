import { describeCatalogChanges, displayNameSchema } from '@back-and-neck/domain';
import * as z from 'zod';
import type { Database } from '../db/database';
import { publishContent } from '../modules/content/publish';
import { catalogOfVersion, latestVersion } from '../modules/content/queries';
import { grantAccess } from '../modules/entitlements/access';
import { OperatorError } from '../operator-error';
import { loadFolder, warningLines } from './content-folder';
import { accountExists, makePhysio } from './queries';

const MAX_GRANT_DAYS = 3660;
const DAYS_RULE = `Give a whole number of days from 1 to ${MAX_GRANT_DAYS}`;

export const accountIdSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.uuid('Copy the account id from Profile'));
export const grantDaysSchema = z.coerce
  .number(DAYS_RULE)
  .int(DAYS_RULE)
  .min(1, DAYS_RULE)
  .max(MAX_GRANT_DAYS, DAYS_RULE);

/** The back office's work on the database, as data, so that it can be handed to a running server. */
export const adminTaskSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('publish'), folder: z.string(), dryRun: z.boolean() }),
  z.object({ kind: z.literal('make-physio'), accountId: accountIdSchema, name: displayNameSchema }),
  z.object({ kind: z.literal('grant'), accountId: accountIdSchema, days: grantDaysSchema }),
]);
export type AdminTask = z.infer<typeof adminTaskSchema>;

async function publish(db: Database, folder: string, dryRun: boolean, now: Date): Promise<string[]> {
  const content = loadFolder(folder);
  const latest = await latestVersion(db);
  const changes = latest
    ? describeCatalogChanges(await catalogOfVersion(db, latest.version), content.catalog)
    : ['This is the first version.'];
  const report = [...warningLines(content), ...changes];
  if (changes.length === 0) return [...report, `Nothing to publish: version ${latest?.version} is the same.`];
  if (dryRun) return [...report, 'Dry run: nothing was published.'];
  const version = await publishContent(db, content, 'admin', now);
  return [...report, `Published version ${version}. New plans use it, and running plans keep theirs.`];
}

/** Returns the report to print. */
export async function runAdminTask(db: Database, task: AdminTask, now: Date): Promise<string> {
  if (task.kind === 'publish') return (await publish(db, task.folder, task.dryRun, now)).join('\n');

  const { accountId } = task;
  if (!(await accountExists(db, accountId))) {
    throw new OperatorError(`There is no account ${accountId}. Its owner finds the id in Profile.`);
  }
  if (task.kind === 'make-physio') {
    await makePhysio(db, accountId, task.name, now);
    return `Account ${accountId} is now the physiotherapist ${task.name}.`;
  }
  const { expiresAt } = await grantAccess(db, accountId, task.days, now);
  return `Account ${accountId} has access until ${expiresAt}.`;
}
