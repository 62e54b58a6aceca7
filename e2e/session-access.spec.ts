import type { Page } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { button, press } from './support/buttons';
import { SMALLEST_PHONE } from './support/reach';
import { choosePain, openDayOne, pressAgain, enterPlayer } from './support/session';
import { expect, test } from './support/test';

test.use({ viewport: SMALLEST_PHONE });

async function expectUsable(page: Page, ...inReach: string[]) {
  for (const name of inReach) await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
}

test('every state of a session is usable on a small screen', async ({ page, server }) => {
  await openDayOne(page, server);
  await enterPlayer(page);
  await expectUsable(page, 'It hurts', 'Next');
  await page.clock.fastForward(15_000);
  await expect(page.getByText('Stop and see a doctor')).toBeInViewport({ ratio: 1 });
  await expectUsable(page, 'It hurts', 'Next');
  for (const name of ['Pause', 'Common mistake', 'It hurts', 'It hurts', 'It hurts']) {
    await pressAgain(page, name);
    await expectUsable(page, 'It hurts', 'Next');
  }
  await press(page, 'Leave session');
  await expectUsable(page);
  await press(page, 'Finish later');
  await expectUsable(page);
  await enterPlayer(page, 'Resume');
  await press(page, 'Leave session');
  await press(page, 'End session');
  await expectUsable(page, 'Save');
  await choosePain(page, 9);
  await expect(page.getByText('Pain this strong needs a doctor')).toBeVisible();
  await expectUsable(page, 'Save');
  await press(page, 'Save');
  await press(page, 'Start');
  await expectUsable(page, 'Use easier versions', 'Keep as planned');
});
