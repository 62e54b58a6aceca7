import { someLog } from '../packages/domain/test/builders';
import { memberWithPlan, openAppAs } from './support/accounts';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/test';

test('Progress says what to do before the first session', async ({ page, server }) => {
  await openAppAs(page, await memberWithPlan(server), '/progress');
  await expect(page.getByText('Finish your first session to see progress.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Go to Today' }).click();
  await expect(page.getByRole('heading', { name: 'Day 1 of 28' })).toBeVisible();
});

test('Progress draws each rated week on one scale, in words too, and stays open after expiry', async ({
  page,
  server,
  clock,
}) => {
  const member = await memberWithPlan(server);
  const planId = (await member.program()).plans[0]!.id;
  for (const [dayNumber, painAfter] of [
    [1, 7],
    [2, 5],
    [8, null],
    [15, 3],
  ] as const) {
    const log = someLog({ planId, dayNumber, painAfter });
    await member.call('PUT', `/session-logs/${log.id}`, log);
  }
  await clock.set('2027-03-17T09:00:00Z');
  await openAppAs(page, member, '/progress');

  for (const name of [
    'Week 1: 2 of 7 sessions done, average pain 6.0 out of 10',
    'Week 2: 1 of 7 sessions done, no pain rating',
    'Week 3: 1 of 7 sessions done, average pain 3.0 out of 10',
    'Week 4: 0 of 7 sessions done, no pain rating',
  ]) {
    await expect(page.getByRole('img', { name })).toBeVisible();
  }
  const heights = await page
    .getByTestId('pain-bar')
    .evaluateAll((bars) => bars.map((bar) => bar.clientHeight));
  expect(heights).toEqual([96, 48]);
  await expectAccessible(page);
});
