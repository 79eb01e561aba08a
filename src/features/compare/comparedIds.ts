export const MINIMUM_COMPARED_COUNT = 2;
export const MAXIMUM_COMPARED_COUNT = 4;

/** Reads the route's `ids` parameter, which a deep link can omit, repeat or overfill. */
export function parseComparedIds(parameter: string | string[] = []): string[] {
  const ids = [parameter].flat().flatMap((list) => list.split(','));
  return [...new Set(ids)].filter(Boolean).slice(0, MAXIMUM_COMPARED_COUNT);
}
