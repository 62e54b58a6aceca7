import { entitlementSchema, type Entitlement, type PurchaseReport } from '@back-and-neck/domain';
import { callApi } from '@/lib/api/client';
import { patchProgram, refreshProgram } from '@/lib/query/programCache';

export async function recordPurchase(userId: string, report: PurchaseReport): Promise<Entitlement> {
  const entitlement = await callApi('POST', '/entitlements/record', {
    body: report,
    reply: entitlementSchema,
    asUser: userId,
  });
  let wasWaiting = false;
  // The server has it, so a full disk is no failed purchase.
  await patchProgram((program) => {
    wasWaiting = program.plans[0]?.startDate === null;
    return { ...program, entitlement };
  }, userId).catch(() => undefined);
  if (wasWaiting) void refreshProgram();
  return entitlement;
}
