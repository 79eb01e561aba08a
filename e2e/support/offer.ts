import type { APIRequestContext, Page } from '@playwright/test';

import type { Property } from '../../src/api';

/** The first page of the sample apartments of Ajaccio, which has many sales. */
export async function listAjaccioApartments(api: APIRequestContext): Promise<Property[]> {
  const response = await api.get('/stack?cityCode=2A004&radiusKm=5&types=apartment');
  return (await response.json()).items;
}

export async function likeProperties(api: APIRequestContext, properties: Pick<Property, 'id'>[]) {
  const decidedAt = new Date().toISOString();
  const decisions = properties.map(({ id }) => ({ propertyId: id, value: 'like', decidedAt }));
  await api.post('/decisions', { data: { decisions } });
}

export function getToolButton(page: Page, title: string) {
  return page
    .getByRole('region', { name: 'Before you offer' })
    .getByRole('button', { name: title });
}

/** Returns the tool's sheet. */
export async function openTool(page: Page, title: string) {
  await getToolButton(page, title).tap();
  const sheet = page.getByRole('dialog', { name: title });
  // A trial tap waits until the sheet is at rest.
  await sheet.getByRole('button', { name: 'Close' }).tap({ trial: true });
  return sheet;
}

export async function closeTool(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Taps the slider at `fraction` of its width. */
export async function setSlider(page: Page, fraction: number) {
  const slider = page.getByRole('dialog').getByRole('slider');
  const { width, height } = (await slider.boundingBox())!;
  await slider.tap({ position: { x: width * fraction, y: height / 2 } });
}
