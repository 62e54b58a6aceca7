import type { PurchaseReport, StoreProduct } from '@back-and-neck/domain';

export interface PricedProduct {
  product: StoreProduct;
  /** As the store writes it, with its currency. */
  price: string;
}

const FAILURE_WORDS = {
  refused:
    'The store refused the request, and you were not charged. Check your payment details and try again.',
  timeout: 'The store took too long to answer. Please try again.',
  nothing_to_restore: 'We found no running subscription to restore.',
};

/** Its message is fit to show. */
export class BillingFailure extends Error {
  constructor(reason: keyof typeof FAILURE_WORDS) {
    super(FAILURE_WORDS[reason]);
  }
}

/** A store, for the signed-in member. What it reports opens nothing until the server has recorded it. */
export interface BillingService {
  /** False when no money moves, which the screens then say. */
  takesPayment: boolean;
  getProducts(products: readonly StoreProduct[]): Promise<PricedProduct[]>;
  startTrial(product: StoreProduct): Promise<PurchaseReport>;
  /** A purchase with no trial: a return after a lapse, or a change of plan. */
  subscribe(product: StoreProduct): Promise<PurchaseReport>;
  restore(): Promise<PurchaseReport | null>;
  getStatus(): Promise<PurchaseReport | null>;
}
