import { removeFloatError } from './rounding';
import type { EnergyClass } from './types';

export type ScoreParts = Record<'grossYield' | 'cashFlow' | 'marketGap' | 'energy', number>;

/** The full points of each part. The server's ranking must match: see test-vectors/scores.json. */
export const SCORE_WEIGHTS: ScoreParts = {
  grossYield: 40,
  cashFlow: 30,
  marketGap: 20,
  energy: 10,
};

const ENERGY_STEPS: Record<EnergyClass, number> = {
  A: 6,
  B: 5,
  C: 4,
  D: 3,
  E: 2,
  F: 1,
  G: 0,
  unknown: 0,
};

interface ScoredFigures {
  grossYieldPct: number;
  cashFlowMonthly: number;
  marketGapPct: number | null;
  energyClass: EnergyClass;
}

/** Maps `value` linearly from `worst` (0) to `best` (1), clamped. */
function normalise(value: number, worst: number, best: number): number {
  return Math.min(1, Math.max(0, (value - worst) / (best - worst)));
}

export function computeScoreParts(figures: ScoredFigures): ScoreParts {
  return {
    grossYield: SCORE_WEIGHTS.grossYield * normalise(figures.grossYieldPct, 0, 12),
    cashFlow: SCORE_WEIGHTS.cashFlow * normalise(figures.cashFlowMonthly, -500, 500),
    marketGap: SCORE_WEIGHTS.marketGap * normalise(figures.marketGapPct ?? 0, 20, -20),
    energy: SCORE_WEIGHTS.energy * normalise(ENERGY_STEPS[figures.energyClass], 0, ENERGY_STEPS.A),
  };
}

export function sumScoreParts(parts: ScoreParts): number {
  return removeFloatError(parts.grossYield + parts.cashFlow + parts.marketGap + parts.energy);
}
