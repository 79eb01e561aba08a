import { computeChangePct } from './market';

/** A smaller cut is not worth reopening a decision for. */
const NOTABLE_CUT_PCT = 3;

/** Both values are negative: a cut of €10,000 has an `amount` of −10,000. */
export interface PriceCut {
  amount: number;
  changePct: number;
}

/** Null unless `price` is below a known `previousPrice`. */
export function findPriceCut(previousPrice: number | null, price: number): PriceCut | null {
  if (previousPrice === null || price >= previousPrice) return null;
  return { amount: price - previousPrice, changePct: computeChangePct(previousPrice, price) };
}

/** Null unless `price` is at least 3 % below the price that the user saw when deciding. */
export function findPriceCutSinceDecision(
  priceAtDecision: number | null,
  price: number,
): PriceCut | null {
  const cut = findPriceCut(priceAtDecision, price);
  return cut && cut.changePct <= -NOTABLE_CUT_PCT ? cut : null;
}
