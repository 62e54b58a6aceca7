import { entitlementSchema, type Entitlement, type PurchaseReport } from '@back-and-neck/domain';
import { callApi } from '@/lib/api/client';
import { refreshProgram, showInProgram } from '@/lib/query/programCache';

export async function recordPurchase(userId: string, report: PurchaseReport): Promise<Entitlement> {
  const entitlement = await callApi('POST', '/entitlements/record', {
    body: report,
    reply: entitlementSchema,
    asUser: userId,
  });
  let wasWaiting = false;
  showInProgram(userId, (program) => {
    wasWaiting = program.plans[0]?.startDate === null;
    return { ...program, entitlement };
  });
  if (wasWaiting) void refreshProgram();
  return entitlement;
}
