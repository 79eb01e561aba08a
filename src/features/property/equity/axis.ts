const STEP_MULTIPLIERS = [1, 2, 2.5, 5];
const MAXIMUM_STEP_COUNT = 3;
/** Axis labels are in whole thousands, which a step of 2,500 would misstate. */
const MINIMUM_MAGNITUDE = 10_000;

function findRoundStep(minimumStep: number): number {
  const magnitude = Math.max(10 ** Math.floor(Math.log10(minimumStep)), MINIMUM_MAGNITUDE);
  const multiplier = STEP_MULTIPLIERS.find((candidate) => candidate * magnitude >= minimumStep);
  return (multiplier ?? 10) * magnitude;
}

interface AmountAxis {
  minimum: number;
  maximum: number;
  ticks: number[];
}

/** Round ticks that cover zero and every one of `amounts`. */
export function createAmountAxis(amounts: number[]): AmountAxis {
  const lowest = Math.min(0, ...amounts);
  const highest = Math.max(1, ...amounts);
  const step = findRoundStep((highest - lowest) / MAXIMUM_STEP_COUNT);
  const firstIndex = Math.ceil(lowest / step);
  const lastIndex = Math.ceil(highest / step);
  return {
    // The axis stops at the lowest amount: fees make a small negative equity common at first.
    minimum: lowest,
    maximum: lastIndex * step,
    ticks: Array.from({ length: lastIndex - firstIndex + 1 }, (_, i) => (firstIndex + i) * step),
  };
}

/** The first, middle and last years, without a repeat. */
export function listYearTicks(lastYear: number): number[] {
  return [...new Set([0, Math.floor(lastYear / 2), lastYear])];
}

export function formatYear(year: number): string {
  return year === 0 ? 'Today' : `Year ${year}`;
}
