import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

/** Long enough for a sheet's spring and a photo's fade. */
const SETTLE_TIME_MS = 500;

/** Saves `screenshots/<width>/<name>-<scheme>.png` in both themes, and audits accessibility. */
export async function captureScreen(page: Page, name: string) {
  const { width } = page.viewportSize()!;
  const schemes = ['light', 'dark'] as const;
  for (const colorScheme of schemes) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({ path: `screenshots/${width}/${name}-${colorScheme}.png` });
  }
  for (const colorScheme of schemes.toReversed()) {
    await page.emulateMedia({ colorScheme });
    await test.step(`audit ${name}, ${colorScheme}`, async () => {
      expect.soft(await findAccessibilityViolations(page)).toEqual([]);
    });
  }
}

async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // A rule about the browser's Tab key, which says nothing about the phone app.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.any[0]?.message ?? ''}`),
  );
}
