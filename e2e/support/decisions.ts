import type { APIRequestContext } from '@playwright/test';

/** The best-ranked undecided properties of the default area. */
export async function fetchStackItems(api: APIRequestContext) {
  const response = await api.get('/stack?cityCode=2A004&radiusKm=20');
  return (await response.json()).items;
}

interface DecisionInput {
  propertyId: string;
  value: 'like' | 'pass';
  priceAtDecision?: number;
}

export async function postDecisions(api: APIRequestContext, decisions: DecisionInput[]) {
  const decidedAt = new Date().toISOString();
  await api.post('/decisions', {
    data: { decisions: decisions.map((decision) => ({ ...decision, decidedAt })) },
  });
}

/** The values that the server holds, in the order in which it stored them. */
export async function fetchDecisionValues(api: APIRequestContext): Promise<string[]> {
  const { items } = await (await api.get('/decisions')).json();
  return items.map(({ value }: { value: string }) => value);
}
