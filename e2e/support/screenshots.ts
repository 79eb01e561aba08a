import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

/** Long enough for a sheet's spring and a photo's fade. */
const SETTLE_TIME_MS = 500;

/**
 * Saves `screenshots/<width>/<name>-<scheme>.png` in both themes. In the `accessibility` project it
 * audits the screen instead.
 */
export async function captureScreen(page: Page, name: string) {
  const { width } = page.viewportSize()!;
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_TIME_MS);
    if (test.info().project.name === 'accessibility') {
      expect.soft(await findAccessibilityViolations(page), `${name}, ${colorScheme}`).toEqual([]);
    } else {
      await page.screenshot({ path: `screenshots/${width}/${name}-${colorScheme}.png` });
    }
  }
}

async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // A rule about the browser's Tab key, which says nothing about the phone app.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.any[0]?.message ?? ''}`),
  );
}
