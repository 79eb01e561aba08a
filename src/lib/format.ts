/** What every formatter returns for a null or non-finite value. */
export const NOT_AVAILABLE = 'n/a';

const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';

type Figure = number | null;
type FractionDigits = 0 | 1 | 2;

const createFormatter = (minimumFractionDigits: number, maximumFractionDigits: number) =>
  new Intl.NumberFormat('en-GB', { minimumFractionDigits, maximumFractionDigits });

const FIXED_FORMATTERS = [
  createFormatter(0, 0),
  createFormatter(1, 1),
  createFormatter(2, 2),
] as const;
const TRIMMED_FORMATTER = createFormatter(0, 2);

interface Notation {
  prefix?: string;
  suffix?: string;
  /** A fixed digit count. Without it there are up to two digits, with no trailing zero. */
  fractionDigits?: FractionDigits;
  plusSign?: string;
}

/** Takes the sign from the rounded value, so that a figure displayed as zero has none. */
function formatFigure(value: Figure, notation: Notation): string {
  if (value === null || !Number.isFinite(value)) return NOT_AVAILABLE;
  const { prefix = '', suffix = '', plusSign = '', fractionDigits } = notation;
  const scale = 10 ** (fractionDigits ?? 2);
  const rounded = Math.round(value * scale) / scale;
  const formatter =
    fractionDigits === undefined ? TRIMMED_FORMATTER : FIXED_FORMATTERS[fractionDigits];
  const sign = rounded < 0 ? MINUS_SIGN : rounded > 0 ? plusSign : '';
  return `${sign}${prefix}${formatter.format(Math.abs(rounded))}${suffix}`;
}

/** "1,250", "3.6", "0.25". */
export function formatNumber(value: Figure): string {
  return formatFigure(value, {});
}

/** "1 room", "1,250 sales", "0.5 months". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "€150,000", "−€318". */
export function formatEuros(amount: Figure): string {
  return formatFigure(amount, { prefix: '€', fractionDigits: 0 });
}

/** "+€850", "−€318", "€0". */
export function formatSignedEuros(amount: Figure): string {
  return formatFigure(amount, { prefix: '€', fractionDigits: 0, plusSign: '+' });
}

/** "+€85/mo", "−€318/mo". */
export function formatMonthlyCashFlow(amount: Figure): string {
  return formatFigure(amount, { prefix: '€', suffix: '/mo', fractionDigits: 0, plusSign: '+' });
}

/** "€850", "€139k", "€1.25M". */
export function formatCompactEuros(amount: Figure): string {
  if (amount === null || Math.abs(amount) < 999.5) return formatEuros(amount);
  return Math.abs(amount) < 999_500
    ? formatFigure(amount / 1e3, { prefix: '€', suffix: 'k', fractionDigits: 0 })
    : formatFigure(amount / 1e6, { prefix: '€', suffix: 'M' });
}

/** "€3,600/m²". */
export function formatPricePerM2(amount: Figure): string {
  return formatFigure(amount, { prefix: '€', suffix: '/m²', fractionDigits: 0 });
}

/** A computed percentage: "6.3 %", "5.0 %". */
export function formatPercent(valuePct: Figure, fractionDigits: FractionDigits = 1): string {
  return formatFigure(valuePct, { suffix: `${NO_BREAK_SPACE}%`, fractionDigits });
}

/** A gap or a change: "−14 %", "+6 %". */
export function formatSignedPercent(valuePct: Figure, fractionDigits: FractionDigits = 0): string {
  return formatFigure(valuePct, { suffix: `${NO_BREAK_SPACE}%`, fractionDigits, plusSign: '+' });
}

/** A percentage that the user set, without padding: "3.65 %", "30 %". */
export function formatRate(valuePct: Figure): string {
  return formatFigure(valuePct, { suffix: `${NO_BREAK_SPACE}%` });
}

/** "45 m²". */
export function formatSurface(surfaceM2: Figure): string {
  return formatFigure(surfaceM2, { suffix: `${NO_BREAK_SPACE}m²`, fractionDigits: 0 });
}

/** "120 m", "1.2 km", "20 km". */
export function formatDistance(distanceKm: number): string {
  const metres = Math.round(distanceKm * 100) * 10;
  return metres < 1000
    ? formatFigure(metres, { suffix: `${NO_BREAK_SPACE}m` })
    : formatFigure(Math.round(distanceKm * 10) / 10, { suffix: `${NO_BREAK_SPACE}km` });
}
