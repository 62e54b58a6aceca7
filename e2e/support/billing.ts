import type { Page } from '@playwright/test';
import { memberWithPlan, openAppAs } from './accounts';
import { startButton } from './days';
import type { TestServer } from './server';
import { expect } from './test';

/** Makes the local BillingService refuse or time out, or with null work again. */
export function setBillingFault(page: Page, fault: 'refuse' | 'timeout' | null): Promise<void> {
  return page.evaluate(
    (data) => localStorage.setItem('device/billing-fault', JSON.stringify({ version: 1, data })),
    fault,
  );
}

export async function openPaywall(page: Page, server: TestServer) {
  const member = await memberWithPlan(server, { trial: false });
  await openAppAs(page, member, '/paywall');
  await expect(page.getByRole('button', { name: 'Start free trial' })).toBeVisible();
  return member;
}

/** From the Paywall. The purchase is then on this phone, which renews it. */
export async function startFreeTrial(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Start free trial' }).click();
  await expect(startButton(page)).toBeEnabled();
}
