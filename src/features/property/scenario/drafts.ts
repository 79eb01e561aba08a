import type { Property, Scenario } from '@/api';

import { FIELD_NAMES, type FieldName, parseField, toOverride } from './fields';

/** The text of each field that is being edited, or that was left with an invalid value. */
export type Drafts = Partial<Record<FieldName, string>>;

interface ParsedDrafts {
  overrides: Partial<Scenario>;
  errors: Partial<Record<FieldName, string>>;
}

export function parseDrafts(property: Property, drafts: Drafts): ParsedDrafts {
  const result: ParsedDrafts = { overrides: {}, errors: {} };
  for (const name of FIELD_NAMES) {
    const text = drafts[name];
    if (text === undefined) continue;
    const parsed = parseField(name, text);
    if (parsed.isValid) {
      result.overrides[name] = toOverride(property, name, parsed.value);
    } else {
      result.errors[name] = parsed.message;
    }
  }
  return result;
}

export function omitDraft(drafts: Drafts, name: FieldName): Drafts {
  const { [name]: _omittedText, ...otherDrafts } = drafts;
  return otherDrafts;
}
