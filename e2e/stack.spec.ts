import type { Page } from '@playwright/test';

import { API_URL, expect, fetchDecisionValues, startDrag, swipe, test } from './support';

const getTopCard = (page: Page) => page.getByTestId('top-card');
const readTopCardName = async (page: Page) => (await getTopCard(page).getAttribute('aria-label'))!;

async function openList(page: Page, name: 'Likes' | 'Passed') {
  await page.getByRole('tab', { name: 'Lists' }).tap();
  await page.getByRole('radio', { name }).tap();
}

test.beforeEach(({ openApp }) => openApp());

test('acceptance 2: a right swipe adds the property to Likes and shows the next card', async ({
  page,
}) => {
  const cardName = await readTopCardName(page);

  await swipe(getTopCard(page), 'right');

  await expect(getTopCard(page)).not.toHaveAccessibleName(cardName);
  await openList(page, 'Likes');
  await expect(page.getByTestId('list-row')).toHaveAccessibleName(cardName);
});

test('acceptance 3: a swipe down returns a passed card to the top and out of Passed', async ({
  page,
}) => {
  const cardName = await readTopCardName(page);
  await swipe(getTopCard(page), 'left');
  await expect(getTopCard(page)).not.toHaveAccessibleName(cardName);

  await swipe(getTopCard(page), 'down');

  await expect(getTopCard(page)).toHaveAccessibleName(cardName);
  await openList(page, 'Passed');
  await expect(page.getByText('Nothing here yet, start swiping')).toBeVisible();
});

test('acceptance 4: a swipe down with an empty history only shows a toast', async ({ page }) => {
  const cardName = await readTopCardName(page);

  await swipe(getTopCard(page), 'down');

  await expect(page.getByText('Nothing to undo')).toBeVisible();
  await expect(getTopCard(page)).toHaveAccessibleName(cardName);
});

test('a tap opens Detail', async ({ page }) => {
  await getTopCard(page).tap();

  await expect(page).toHaveURL(/\/property\//);
});

test('a card released short of the threshold returns to the centre', async ({ page }) => {
  const restingBox = await getTopCard(page).boundingBox();

  const release = await startDrag(getTopCard(page), { x: 22, y: -60 });
  await release();

  await expect.poll(() => getTopCard(page).boundingBox()).toEqual(restingBox);
});

test('ten swipes in a row store ten decisions', async ({ page, api }) => {
  for (let swipeIndex = 0; swipeIndex < 10; swipeIndex += 1) {
    await swipe(getTopCard(page), 'right');
  }

  await expect.poll(() => fetchDecisionValues(api)).toEqual(Array(10).fill('like'));
});

test('a like that never reached the server is in Likes after a restart', async ({ page }) => {
  await page.route(`${API_URL}/decisions*`, (route) => route.abort());
  const cardName = await readTopCardName(page);
  await swipe(getTopCard(page), 'right');
  await expect(getTopCard(page)).not.toHaveAccessibleName(cardName);

  await page.reload();

  await openList(page, 'Likes');
  await expect(page.getByTestId('list-row')).toHaveAccessibleName(cardName);
});

test('a swipe down on the empty stack restores the last card', async ({ page }) => {
  await page.route(`${API_URL}/stack?*`, async (route) => {
    const stackPage = await (await route.fetch()).json();
    await route.fulfill({ json: { ...stackPage, items: [], nextCursor: null, totalCount: 0 } });
  });
  const cardName = await readTopCardName(page);
  // On a restart, the empty first page replaces every card but the top one.
  await page.reload();
  await expect(page.getByText('1 left', { exact: true })).toBeVisible();
  await swipe(getTopCard(page), 'left');
  await expect(page.getByText('No more properties here')).toBeVisible();

  await swipe(page.getByTestId('stack-placeholder'), 'down');

  await expect(getTopCard(page)).toHaveAccessibleName(cardName);
});
