import * as z from 'zod';
import { instantSchema } from '../calendar';

export const entitlementStatusSchema = z.enum(['none', 'trial', 'active', 'grace', 'expired']);
export type EntitlementStatus = z.infer<typeof entitlementStatusSchema>;

export const productSchema = z.enum(['monthly_early', 'monthly_standard', 'annual']);
export type StoreProduct = z.infer<typeof productSchema>;

export const entitlementSchema = z.object({
  status: entitlementStatusSchema,
  /** Null with no subscription, and for access granted by the back office. */
  product: productSchema.nullable(),
  expiresAt: instantSchema.nullable(),
  cohortEarly: z.boolean(),
  /** True when the store expects to renew at `expiresAt`. It never opens access by itself. */
  willRenew: z.boolean().optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  status: 'none',
  product: null,
  expiresAt: null,
  cohortEarly: false,
};

/** The stored status holds until its expiry, so no job has to change it and the phone can tell offline. */
export function statusAt(entitlement: Entitlement, now: Date): EntitlementStatus {
  const { status, expiresAt } = entitlement;
  return expiresAt !== null && Date.parse(expiresAt) <= now.getTime() ? 'expired' : status;
}

export function hasAccess(entitlement: Entitlement, now: Date): boolean {
  return ['trial', 'active', 'grace'].includes(statusAt(entitlement, now));
}
