import { formatEuros, formatNumber, formatRate } from './format';

export type NumberUnit = 'euros' | 'percent' | 'plain';

export interface NumberRules {
  unit: NumberUnit;
  minimum: number;
  maximum: number;
  isInteger?: boolean;
}

type NumberErrorCause = 'empty' | 'malformed' | 'notInteger' | 'tooSmall' | 'tooLarge';

/** `message` is written for the user, to display under the field. */
export type ParsedNumber =
  { isValid: true; value: number } | { isValid: false; cause: NumberErrorCause; message: string };

/** Longer than any real entry. It bounds the time spent on pasted text. */
const MAXIMUM_TEXT_LENGTH = 40;

const DECIMAL_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const UNGROUPED_EUROS_PATTERN = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED_EUROS_PATTERN = /^[1-9]\d*([ .,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,](\d{0,2}))?$/;

interface UnitSyntax {
  symbolPattern?: RegExp;
  example: string;
  formatLimit: (value: number) => string;
}

const UNIT_SYNTAX: Record<NumberUnit, UnitSyntax> = {
  euros: {
    symbolPattern: /^€ ?| ?(?:€|eur|euros?)$/i,
    example: 'an amount such as 1,250',
    formatLimit: formatEuros,
  },
  percent: { symbolPattern: / ?%$/, example: 'a percentage such as 3.6', formatLimit: formatRate },
  plain: { example: 'a number', formatLimit: formatNumber },
};

function readDecimal(digits: string, pattern: RegExp): number {
  const match = pattern.exec(digits);
  return match ? Number(`${match[1]}.${match[2] ?? ''}`) : NaN;
}

/** In euros, a separator before exactly three digits groups thousands. */
function readEuros(digits: string): number {
  const match = GROUPED_EUROS_PATTERN.exec(digits);
  const ungroupedDigits = match?.[1] ? digits.replaceAll(match[1], '') : digits;
  return readDecimal(ungroupedDigits, UNGROUPED_EUROS_PATTERN);
}

/** Returns NaN when `text` is not a number in `unit`. */
function readNumber(text: string, unit: NumberUnit): number {
  if (text.length > MAXIMUM_TEXT_LENGTH) return NaN;
  const { symbolPattern } = UNIT_SYNTAX[unit];
  const normalisedText = text.replace(/\s+/g, ' ').replace(/[\u2212\u2013]/, '-');
  // The sign may stand on either side of a leading currency symbol.
  const unsignedText = normalisedText.replace(/^(€? ?)[+-] ?/, '$1');
  const digits = symbolPattern ? unsignedText.replace(symbolPattern, '') : unsignedText;
  const magnitude = unit === 'euros' ? readEuros(digits) : readDecimal(digits, DECIMAL_PATTERN);
  return normalisedText.includes('-') && magnitude !== 0 ? -magnitude : magnitude;
}

/** Reads a number as people type it, in French or English notation, and checks it by `rules`. */
export function parseNumber(text: string, rules: NumberRules): ParsedNumber {
  const { example, formatLimit } = UNIT_SYNTAX[rules.unit];
  const reject = (cause: NumberErrorCause, message: string) =>
    ({ isValid: false, cause, message }) as const;

  const trimmedText = text.trim();
  if (trimmedText === '') return reject('empty', `Enter ${example}`);
  const value = readNumber(trimmedText, rules.unit);
  if (Number.isNaN(value)) return reject('malformed', `That is not ${example}`);
  if (value < rules.minimum) {
    return reject('tooSmall', `Enter at least ${formatLimit(rules.minimum)}`);
  }
  if (value > rules.maximum) {
    return reject('tooLarge', `Enter at most ${formatLimit(rules.maximum)}`);
  }
  if (rules.isInteger && !Number.isInteger(value)) {
    return reject('notInteger', 'Enter a whole number');
  }
  return { isValid: true, value };
}

/** The text with which a field starts. `parseNumber` reads it back as `value`. */
export function formatNumberEntry(value: number, unit: NumberUnit): string {
  return unit === 'euros' ? formatNumber(value) : String(value);
}
