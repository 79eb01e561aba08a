import { IN_LINE_GAP_PCT, MINIMUM_SALE_COUNT, SCORE_WEIGHTS } from '@/finance';
import { formatRate } from '@/lib/format';

export interface Definition {
  term: string;
  meaning: string;
}

export const MARKET_DEFINITIONS: Definition[] = [
  {
    term: 'Median',
    meaning: `Half of the notarised sales of this type in the municipality cost more per m², and half cost less. It takes at least ${MINIMUM_SALE_COUNT} sales.`,
  },
  {
    term: 'Market gap',
    meaning: `How far the price per m² is from that median. Within ${formatRate(IN_LINE_GAP_PCT)} it is in line. Small homes sell for more per m², so check the similar sales too.`,
  },
];

export const CASH_FLOW_DEFINITIONS: Definition[] = [
  {
    term: 'Cash flow',
    meaning:
      'What is left each month of the first year, after the loan, tax and running costs. When it is negative, you pay the difference.',
  },
  {
    term: 'Monthly payment',
    meaning:
      'Repayment, interest and insurance on a loan for the price, notary fees and renovation, less your down payment.',
  },
  {
    term: 'Income tax',
    meaning:
      'Your tax rate on the rent less charges and interest, or on half the rent if you let furnished. Social levies are extra unless your rate includes them.',
  },
  { term: 'Vacancy', meaning: 'The rent lost between tenants, spread over the year.' },
  { term: 'Charges', meaning: 'Co-ownership and upkeep costs.' },
  { term: 'Property tax', meaning: 'The yearly taxe foncière, which the owner pays.' },
  {
    term: 'Estimated',
    meaning:
      'The listing does not give this figure, so we work it out from public data and the surface. Ask the seller for the real one and enter it.',
  },
];

export const RETURN_DEFINITIONS: Definition[] = [
  {
    term: 'RRP gross yield',
    meaning: 'A year of rent divided by the total cost: price, notary fees and renovation.',
  },
  {
    term: 'Net yield',
    meaning: 'The same after vacancy, charges and property tax, before the loan and income tax.',
  },
  {
    term: 'IRR',
    meaning:
      'Internal rate of return: what your own money earns each year, counting the down payment, every monthly cash flow and the resale.',
  },
];

export const EQUITY_DEFINITIONS: Definition[] = [
  {
    term: 'Equity',
    meaning:
      'The value of the property less what you still owe the bank. The value starts at the price and follows the growth in your financing.',
  },
  {
    term: 'Cash you put in',
    meaning: 'Your down payment, plus every negative monthly cash flow until then.',
  },
];

export const SCORE_DEFINITIONS: Definition[] = [
  {
    term: `Yield, ${SCORE_WEIGHTS.grossYield} points`,
    meaning: `None for a gross yield of ${formatRate(0)}, and all from ${formatRate(12)}.`,
  },
  {
    term: `Cash flow, ${SCORE_WEIGHTS.cashFlow} points`,
    meaning: 'None at −€500 a month, and all from +€500.',
  },
  {
    term: `Market gap, ${SCORE_WEIGHTS.marketGap} points`,
    meaning: `None at ${formatRate(20)} above the median, and all from ${formatRate(20)} below. An unknown gap gets half.`,
  },
  {
    term: `Energy, ${SCORE_WEIGHTS.energy} points`,
    meaning: 'None for class G or an unknown class, and all for class A.',
  },
];
