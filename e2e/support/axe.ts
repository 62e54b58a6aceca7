import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { lostAtLargeText } from './reach';

/** No axe violation, and nothing clipped or out of reach at 320 px and 200% text. */
export async function expectAccessible(page: Page): Promise<void> {
  // A sheet becomes a dialog only once it has faded in.
  const sheet = page.locator('[aria-modal=true]').last();
  await expect(sheet.and(page.locator(':not([role=dialog])'))).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
  expect(found).toEqual([]);
  expect(await lostAtLargeText(page)).toEqual([]);
}
