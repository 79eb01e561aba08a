import type { APIRequestContext, Page } from '@playwright/test';

import type { Property } from '../../src/api';

/** Outside the default area, so the stack caches none of its properties. */
export const BASTIA = '2B033';

/** The best-ranked apartment at the centre of a municipality. */
export async function findApartment(api: APIRequestContext, cityCode: string): Promise<Property> {
  const response = await api.get('/stack', {
    params: { cityCode, radiusKm: 2, types: 'apartment' },
  });
  const { items } = await response.json();
  return items.find((property: Property) => property.cityCode === cityCode);
}

export async function findSamplePath(api: APIRequestContext) {
  return `/property/${(await findApartment(api, BASTIA)).id}`;
}

export function getSection(page: Page, title: string | RegExp) {
  return page.getByRole('region', { name: title });
}

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label });
}
