import type { Page } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { press } from './support/intake';
import { button, choosePain, openDayOne, pressAgain, enterPlayer } from './support/session';
import { expect, test } from './support/test';

const SCREENS = [
  { width: 390, height: 844, textSize: '100%' },
  { width: 320, height: 568, textSize: '100%' },
  { width: 320, height: 568, textSize: '200%' },
];

async function expectUsable(page: Page, ...inReach: string[]) {
  for (const name of inReach) await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  const title = (await page.getByRole('heading').last().boundingBox())!;
  expect(title.x + title.width).toBeLessThanOrEqual(page.viewportSize()!.width);
  await expectAccessible(page);
}

for (const { textSize, ...viewport } of SCREENS) {
  test(`every state of a session is usable at ${viewport.width} px and ${textSize} text`, async ({
    page,
    server,
  }) => {
    await page.setViewportSize(viewport);
    await openDayOne(page, server);
    await page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize);
    await enterPlayer(page);
    await expectUsable(page, 'It hurts', 'Next');
    await page.clock.fastForward(15_000);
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
}

test('a session can be done with the keyboard alone', async ({ page, server }) => {
  const { exercises, logs } = await openDayOne(page, server);
  const tabTo = async (name: string) => {
    await expect(button(page, name)).toBeEnabled();
    while (!(await button(page, name).evaluate((element) => element === document.activeElement))) {
      await page.keyboard.press('Tab');
    }
    await page.clock.fastForward(500);
    await page.keyboard.press('Enter');
  };
  for (const name of ['Start', 'Pause', 'Resume', ...exercises.map(() => 'Next'), 'More pain', 'Save']) {
    await tabTo(name);
  }
  await expect.poll(logs).toMatchObject([{ painAfter: 1, finishedAt: expect.any(String) }]);
});
