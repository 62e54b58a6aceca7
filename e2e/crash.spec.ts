import { memberWithPlan, openAppAs } from './support/accounts';
import { expectAccessible } from './support/axe';
import { press } from './support/buttons';
import { openTab } from './support/intake';
import { expect, test } from './support/test';

test('a screen that keeps crashing shows a way back to Today', async ({ page, server }) => {
  const member = await memberWithPlan(server);
  await openAppAs(page, member);
  await expect(page.getByText('Day 1 of 28')).toBeVisible();
  // Only Profile shows the account's id, so only drawing Profile fails.
  await page.evaluate((userId) => {
    Object.defineProperty(Node.prototype, 'textContent', {
      set(text: string) {
        if (text === userId) throw new Error('Cannot draw');
        this.replaceChildren(text);
      },
    });
  }, member.userId);

  await openTab(page, 'Profile');
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Back to the app');
  await expect(page.getByText('Day 1 of 28')).toBeVisible();
});
