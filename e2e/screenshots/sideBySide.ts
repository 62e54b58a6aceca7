import type { Browser } from '@playwright/test';

/** Saves the pictures in one row, as phones on a clear ground. */
export async function saveSideBySide(browser: Browser, path: string, pictures: Buffer[]): Promise<void> {
  const page = await browser.newPage({ viewport: { width: 1800, height: 900 }, deviceScaleFactor: 1 });
  const phones = pictures.map(
    (picture) =>
      `<img src="data:image/png;base64,${picture.toString('base64')}" style="width: 390px; border: 6px solid #021526; border-radius: 28px">`,
  );
  await page.setContent(`<div style="display: inline-flex; gap: 20px">${phones.join('')}</div>`);
  await page.locator('div').screenshot({ path, omitBackground: true });
  await page.close();
}
