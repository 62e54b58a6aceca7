import type { Locator, Page } from '@playwright/test';
import { signInByApi } from './support/accounts';
import { button } from './support/buttons';
import { setTextSize, SMALLEST_PHONE } from './support/reach';
import { expect, test } from './support/test';

test.use({ viewport: SMALLEST_PHONE });

async function tabTo(target: Locator): Promise<void> {
  await expect(target).toBeEnabled();
  for (let tabs = 0; tabs < 60; tabs += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await expect(target).toBeInViewport();
}

async function keys(target: Locator, ...presses: string[]): Promise<void> {
  await tabTo(target);
  for (const key of presses) await target.page().keyboard.press(key);
}

const expectArrival = (page: Page, name: string) => expect(page.getByRole('heading', { name })).toBeFocused();

test('the core flow works by keyboard alone at 320 px and 200% text, and the focus follows', async ({
  page,
  server,
}) => {
  const radio = (name: string) => page.getByRole('radio', { name });
  const enter = (name: string) => keys(button(page, name), 'Enter');
  await page.goto('/');
  await setTextSize(page, '200%');

  await keys(page.getByRole('checkbox', { name: 'I understand' }), 'Space');
  await enter('Continue');
  await expectArrival(page, 'Sign in');
  const opening = page.waitForEvent('popup');
  await keys(page.getByRole('button', { name: /^Sign in/ }), 'Enter');
  const popup = await opening;
  await keys(popup.getByLabel('Account name'), ...'member');
  // The window closes on the key's way down.
  await popup.keyboard.down('Enter');

  await expectArrival(page, 'Where does it hurt?');
  await keys(radio('Lower back'), 'ArrowDown');
  await expect(radio('Neck')).toBeFocused();
  await page.keyboard.press('Space');
  await expectArrival(page, 'How strong');
  await keys(page.getByRole('slider'), 'ArrowRight', 'ArrowRight', 'ArrowUp');
  await enter('Next');
  await expectArrival(page, 'How long');
  await keys(radio('Under 6 weeks'), 'ArrowUp', 'Enter');
  await expectArrival(page, 'What brings it on?');
  await keys(page.getByRole('checkbox', { name: 'Sitting' }), 'Space');
  await enter('Next');
  await expectArrival(page, 'Do any of these');
  for (const yes of await radio('Yes').all()) await keys(yes, 'ArrowRight');
  await enter('Next');
  await expectArrival(page, 'How much time');
  await keys(radio('10 minutes'), 'Space');
  await enter('Create my plan');
  await expectArrival(page, 'Your plan is ready');
  await enter('Start free trial');

  await keys(page.getByRole('tab', { name: 'Plan' }), 'Enter');
  await enter('Day 2, locked');
  await keys(button(page, 'Close'), 'Escape');
  await expect(button(page, 'Day 2, locked')).toBeFocused();
  await enter('Day 1, today');
  await enter('Start');
  const place = page.getByText(/^1 of \d+$/);
  await expect(place).toBeFocused();
  const exerciseCount = Number((await place.innerText()).split(' ').at(-1));
  for (const name of ['Pause', 'Resume', 'Common mistake', ...Array<string>(exerciseCount).fill('Next')]) {
    await page.clock.fastForward(500);
    await enter(name);
  }
  await expectArrival(page, 'How is your pain now?');
  await enter('More pain');
  await enter('Save');
  await expect(page.getByRole('status').getByText('Session saved', { exact: true })).toBeVisible();

  const member = await signInByApi(server);
  await expect.poll(member.program).toMatchObject({
    latestIntake: {
      answers: { location: 'neck', intensity: 3, duration: 'gt12w', triggers: ['sitting'], minutesPref: 10 },
    },
    logs: [{ painAfter: 1, finishedAt: expect.any(String) }],
  });
});
