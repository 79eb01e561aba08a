import type { Page } from '@playwright/test';

import { expect, swipe, test } from './support';
import { findSamplePath } from './support/detail';

const getHeroPhoto = (page: Page, position: number) =>
  page.getByRole('button', { name: `Photo ${position} of` });
const getViewer = (page: Page) => page.getByRole('dialog', { name: 'Photos' });

test.beforeEach(async ({ api, openApp }) => openApp(await findSamplePath(api)));

test('the full-screen view opens on the photo that was swiped to', async ({ page }) => {
  await swipe(getHeroPhoto(page, 1), 'left');
  await expect(getHeroPhoto(page, 2)).toBeInViewport({ ratio: 1 });

  await getHeroPhoto(page, 2).tap();

  await expect(getViewer(page)).toContainText('2 /');
});

test('the full-screen view closes on the photo that was swiped to', async ({ page }) => {
  await getHeroPhoto(page, 1).tap();
  await swipe(getViewer(page), 'left');
  await expect(getViewer(page)).toContainText('2 /');

  await page.getByRole('button', { name: 'Close photos' }).tap();

  await expect(getHeroPhoto(page, 2)).toBeInViewport({ ratio: 1 });
});

test('a double tap zooms the full-screen photo', async ({ page }) => {
  await getHeroPhoto(page, 1).tap();
  const photo = getViewer(page).locator('img').first();
  const { width } = page.viewportSize()!;

  await getViewer(page).dblclick({ delay: 30 });

  await expect.poll(async () => (await photo.boundingBox())!.width).toBeGreaterThan(2 * width);
});
