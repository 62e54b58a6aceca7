import { newCycle, paidUntil, standingOfCycle } from './periods';
import type { AccessRecord, VerifiedPurchase } from './record';
import type { PurchaseReport } from './shapes';

/** Dates a report of the local BillingService by the server's clock, from when it first heard of the purchase. */
export function dateLocalPurchase(report: PurchaseReport, record: AccessRecord, now: Date): VerifiedPurchase {
  const { purchaseId, product, status } = report;
  const billedFrom = purchaseId === record.purchaseIds.at(-1) ? record.billedFrom : null;
  const cycle = billedFrom ? { product, billedFrom } : newCycle(product, status === 'trial', now);
  const paidPeriods = status === 'trial' ? 0 : Math.max(report.paidPeriods, status === 'active' ? 1 : 0);
  const purchase = { ...cycle, purchaseId };

  if (status === 'expired' || (status === 'grace' && !billedFrom)) {
    return { ...purchase, status: 'expired', expiresAt: now.toISOString(), willRenew: false };
  }
  const standing = standingOfCycle(cycle, paidPeriods, now);
  if (status === 'grace') return { ...purchase, ...standing, willRenew: false };
  // Only the store can open a grace period. An old report vouches for its own period and no more.
  const isBehind = standing.status === 'grace' || standing.status === 'expired';
  const period = isBehind ? { status, expiresAt: paidUntil(cycle, paidPeriods) } : standing;
  return { ...purchase, ...period, willRenew: true };
}
