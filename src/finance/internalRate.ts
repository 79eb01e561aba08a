const RATE_TOLERANCE = 1e-12;
const MAXIMUM_ITERATION_COUNT = 200;

/** The net present value of `flows` and its derivative by `rate`, by Horner's method. */
function evaluatePresentValue(flows: readonly number[], rate: number) {
  const discountFactor = 1 / (1 + rate);
  let value = 0;
  let slopeByFactor = 0;
  for (let index = flows.length - 1; index >= 0; index -= 1) {
    slopeByFactor = slopeByFactor * discountFactor + value;
    value = value * discountFactor + (flows[index] ?? 0);
  }
  return { value, slope: -slopeByFactor * discountFactor * discountFactor };
}

/**
 * The rate per period at which the net present value of `flows` is zero, or null when that value
 * has no sign change between `minimumRate` and `maximumRate`. Uses Newton's method, and bisects
 * whenever its step leaves the bracket or converges more slowly than bisection would.
 */
export function solveInternalRate(
  flows: readonly number[],
  minimumRate: number,
  maximumRate: number,
): number | null {
  const signAtMinimum = Math.sign(evaluatePresentValue(flows, minimumRate).value);
  const signAtMaximum = Math.sign(evaluatePresentValue(flows, maximumRate).value);
  if (signAtMinimum * signAtMaximum !== -1) return null;

  let lowerRate = minimumRate;
  let upperRate = maximumRate;
  let rate = Math.min(Math.max(0, lowerRate), upperRate);
  let previousStep = upperRate - lowerRate;
  for (let iteration = 0; iteration < MAXIMUM_ITERATION_COUNT; iteration += 1) {
    const { value, slope } = evaluatePresentValue(flows, rate);
    if (Math.sign(value) === signAtMinimum) lowerRate = rate;
    else upperRate = rate;

    const newtonRate = rate - value / slope;
    const isNewtonUsable =
      newtonRate >= lowerRate &&
      newtonRate <= upperRate &&
      Math.abs(newtonRate - rate) <= previousStep / 2;
    const nextRate = isNewtonUsable ? newtonRate : (lowerRate + upperRate) / 2;
    previousStep = Math.abs(nextRate - rate);
    rate = nextRate;
    if (previousStep < RATE_TOLERANCE) break;
  }
  return rate;
}
