import {
  dateLocalPurchase,
  PURCHASE_REFUSALS,
  type AccessRecord,
  type PurchaseRefusal,
  type PurchaseReport,
  type VerifiedPurchase,
} from '@back-and-neck/domain';
import { Refusal } from '../../http/refusal';

/** Says what was really bought, or throws a Refusal. Checking a store's receipts fits here. */
export interface PurchaseVerifier {
  verify(report: PurchaseReport, record: AccessRecord, now: Date): Promise<VerifiedPurchase>;
}

export function refusePurchase(reason: PurchaseRefusal): Refusal {
  return new Refusal(reason === 'receipt_required' ? 402 : 409, reason, PURCHASE_REFUSALS[reason]);
}

/** Local mode: the local BillingService plays the store, and the server sets the dates. */
export const localVerifier: PurchaseVerifier = {
  verify: async (report, record, now) => dateLocalPurchase(report, record, now),
};

/** Production: the local BillingService has no receipts, so it can start the trial and no more. */
export const trialOnlyVerifier: PurchaseVerifier = {
  verify: async (report, record, now) => {
    if (report.status === 'active' || report.status === 'grace') throw refusePurchase('receipt_required');
    return { ...dateLocalPurchase(report, record, now), willRenew: false };
  },
};
