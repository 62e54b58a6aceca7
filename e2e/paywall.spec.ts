import { signInByApi } from './support/accounts';
import { expectAccessible } from './support/axe';
import { openPaywall, setBillingFault, startFreeTrial } from './support/billing';
import { button, press } from './support/buttons';
import { startButton } from './support/days';
import { openTab } from './support/intake';
import type { TestServer } from './support/server';
import { expect, test } from './support/test';

const DAY_MS = 24 * 60 * 60 * 1000;

async function takeSeats(server: TestServer, count: number, prefix = 'early') {
  for (let seat = 0; seat < count; seat += 1) {
    const buyer = await signInByApi(server, `${prefix}${seat}`);
    await buyer.call('POST', '/entitlements/record', {
      purchaseId: 'first',
      product: 'monthly_early',
      status: 'trial',
    });
  }
}

test('acceptance check 9: Early cohort closes at 50', async ({ page, server }) => {
  await takeSeats(server, 50);
  await openPaywall(page, server);
  await expect(page.getByRole('radio')).toHaveText([
    /^Monthly · \$9\.99 a month/,
    /^Annual · \$69\.99 a year/,
  ]);
  await expect(page.getByText(/early|6\.99/i)).toHaveCount(0);
  await expectAccessible(page);
});

test('whoever misses the last seat is told, and sees the standard price before agreeing', async ({
  page,
  server,
}) => {
  await takeSeats(server, 49);
  const member = await openPaywall(page, server);
  await expect(page.getByRole('radio', { name: 'Monthly · $6.99 a month' })).toBeChecked();
  await takeSeats(server, 1, 'rival');
  await press(page, 'Start free trial');

  await expect(page.getByRole('alert')).toContainText('early price is no longer available');
  await expect(page.getByRole('radio', { name: 'Monthly · $9.99 a month' })).toBeChecked();
  expect((await member.program()).entitlement.status).toBe('none');
  await startFreeTrial(page);
  expect((await member.program()).entitlement).toMatchObject({
    product: 'monthly_standard',
    cohortEarly: false,
  });
});

test('each failure has its own message, and a lost reply starts no second purchase', async ({
  page,
  server,
  clock,
}) => {
  const member = await openPaywall(page, server);
  await press(page, 'Restore purchases');
  await expect(page.getByRole('alert')).toContainText('no running subscription');
  for (const [fault, words] of [
    ['refuse', 'refused'],
    ['timeout', 'too long'],
  ] as const) {
    await setBillingFault(page, fault);
    await press(page, 'Start free trial');
    await expect(page.getByRole('alert')).toContainText(words);
  }
  await expectAccessible(page);

  await setBillingFault(page, null);
  await page.route('**/entitlements/record', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await press(page, 'Start free trial');
  await expect(page.getByRole('alert')).toContainText('Needs a connection');
  await startFreeTrial(page);

  await clock.advance(12 * DAY_MS);
  await expect
    .poll(async () => (await member.program()).entitlement)
    .toMatchObject({ status: 'active', cohortEarly: true });
  await expect(startButton(page)).toBeEnabled();
});

test('a purchase that never reached the server can be restored', async ({ page, server }) => {
  await openPaywall(page, server);
  await page.route('**/entitlements/record', (route) => route.abort(), { times: 1 });
  await press(page, 'Start free trial');
  await expect(page.getByRole('alert')).toBeVisible();
  await press(page, 'Restore purchases');
  await expect(startButton(page)).toBeEnabled();
});

test('grace keeps access, a lapse locks it, and the return has the standard price and no trial', async ({
  page,
  server,
  clock,
}) => {
  const member = await openPaywall(page, server);
  await startFreeTrial(page);
  await setBillingFault(page, 'refuse');
  await clock.advance(8 * DAY_MS);
  await expect.poll(async () => (await member.program()).entitlement.status).toBe('grace');
  await expect(startButton(page)).toBeEnabled();
  await openTab(page, 'Profile');
  await expect(page.getByText(/last payment failed.*15 March 2027/)).toBeVisible();
  await expectAccessible(page);

  await clock.advance(7 * DAY_MS);
  await expect(page.getByText('Subscription ended', { exact: true })).toBeVisible();
  await expect.poll(async () => (await member.program()).entitlement.status).toBe('expired');
  await setBillingFault(page, null);
  await page.getByRole('button', { name: 'See plans' }).click();
  await expect(page.getByRole('radio', { name: 'Monthly · $9.99 a month' })).toBeChecked();
  await expectAccessible(page);
  await press(page, 'Subscribe');
  await expect(startButton(page)).toBeEnabled();
});

test('the terms and privacy pages open, prices that fail to load can be retried, and Close leads to the preview', async ({
  page,
  server,
}) => {
  await openPaywall(page, server);
  for (const name of ['Terms of use', 'Privacy']) {
    await press(page, name);
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Back');
  }

  await setBillingFault(page, 'timeout');
  await page.reload();
  await expect(page.getByText('The prices didn’t load')).toBeVisible({ timeout: 15_000 });
  await expectAccessible(page);
  await setBillingFault(page, null);
  await press(page, 'Try again');
  await expect(page.getByRole('radio')).toHaveCount(2);

  await press(page, 'Close');
  await expect(button(page, 'Unlock your plan')).toBeVisible();
  await expect(startButton(page)).toHaveCount(0);
});
