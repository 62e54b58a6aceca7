import { statusAt, type Entitlement } from '@back-and-neck/domain';
import { PRODUCT_WORDS } from '@/components/paywall/productWords';
import { dateOfMoment } from '@/components/shared/dateWords';

export function subscriptionWords(entitlement: Entitlement, now: Date): { title: string; detail: string } {
  const { product, expiresAt, cohortEarly, willRenew } = entitlement;
  const date = expiresAt && dateOfMoment(expiresAt, 'year');
  const title = product
    ? `${PRODUCT_WORDS[product].name} plan${cohortEarly ? ', early price' : ''}`
    : 'Granted access';
  const next = `${willRenew ? 'Renews' : 'Ends'} on ${date}`;
  return {
    none: { title: 'No subscription', detail: 'Day 1 is open as a preview' },
    trial: { title, detail: `Free trial · ${next}` },
    active: { title, detail: next },
    grace: {
      title,
      detail: `The last payment failed. Update it in the store by ${date} to keep your access.`,
    },
    expired: { title: 'Subscription ended', detail: `On ${date}. Your history is still here.` },
  }[statusAt(entitlement, now)];
}
