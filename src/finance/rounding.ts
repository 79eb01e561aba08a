/** Removes floating-point noise, so that a value exactly on a boundary compares as equal to it. */
export function removeFloatError(value: number): number {
  return Math.round(value * 1e9) / 1e9;
}

/**
 * Rounds `parts` to integers that add up to `total`, by the largest remainder method.
 * `total` must be less than 1 away from the sum of `parts`.
 */
export function roundToTotal<Key extends string>(
  parts: Record<Key, number>,
  total: number,
): Record<Key, number> {
  const getRemainder = (key: Key) => parts[key] - Math.floor(parts[key]);
  const keys = (Object.keys(parts) as Key[]).sort((a, b) => getRemainder(b) - getRemainder(a));
  const deficit = total - keys.reduce((sum, key) => sum + Math.floor(parts[key]), 0);
  const roundedParts = { ...parts };
  keys.forEach((key, index) => {
    roundedParts[key] = Math.floor(parts[key]) + (index < deficit ? 1 : 0);
  });
  return roundedParts;
}
