import type { Property, Scenario } from '@/api';

import { FIELD_NAMES, type FieldName, parseField, toOverride } from './fields';

/** The text of each field that is being edited, or that was left with an invalid value. */
export type Drafts = Partial<Record<FieldName, string>>;

/** "1", "140", "140 0" or "140,00", on the way to "140,000". */
const AMOUNT_PREFIX_PATTERN = /^[1-9]\d{0,2}([ .,]\d{0,2})?$/;

interface ParsedDrafts {
  overrides: Partial<Scenario>;
  errors: Partial<Record<FieldName, string>>;
}

/** In `activeName`, the field that is being typed in, the start of an amount gets no error. */
export function parseDrafts(
  property: Property,
  drafts: Drafts,
  activeName: FieldName | null,
): ParsedDrafts {
  const result: ParsedDrafts = { overrides: {}, errors: {} };
  for (const name of FIELD_NAMES) {
    const text = drafts[name];
    if (text === undefined) continue;
    const parsed = parseField(name, text);
    if (parsed.isValid) {
      result.overrides[name] = toOverride(property, name, parsed.value);
    } else if (name !== activeName || !AMOUNT_PREFIX_PATTERN.test(text)) {
      result.errors[name] = parsed.message;
    }
  }
  return result;
}

export function omitDraft(drafts: Drafts, name: FieldName): Drafts {
  const { [name]: _omittedText, ...otherDrafts } = drafts;
  return otherDrafts;
}
