import type { PurchaseReport } from '@back-and-neck/domain';
import type { Client } from './harness';

/** Reports as the local BillingService does. With no changes, it starts the early monthly trial. */
export function reportPurchase(
  member: Client,
  changes: Partial<PurchaseReport> & { expiresAt?: string } = {},
) {
  return member.post('/entitlements/record', {
    purchaseId: 'first',
    product: 'monthly_early',
    status: 'trial',
    ...changes,
  });
}
