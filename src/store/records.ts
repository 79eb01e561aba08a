import type { Decision, FinancingProfile, Note, Scenario, SearchArea, Theme } from '@/api';

/** Every kind of data that a user edits and that is synchronised, with its values. */
export interface RecordValues {
  decision: Decision;
  scenario: Scenario;
  note: Note;
  profile: FinancingProfile;
  area: SearchArea;
  theme: { theme: Theme };
  onboarding: { isOnboarded: true };
}

export type RecordKind = keyof RecordValues;

/** The `subjectId` of the kinds that have one record an account. */
export const ACCOUNT_SUBJECT = 'account';

export type Edit<Kind extends RecordKind = RecordKind> = {
  [K in Kind]: {
    kind: K;
    /** A property id, or `ACCOUNT_SUBJECT`. */
    subjectId: string;
    values: RecordValues[K];
  };
}[Kind];

/** Of two records with the same key, the one with the later `editedAt` wins. */
export type SyncedRecord<Kind extends RecordKind = RecordKind> = Edit<Kind> & {
  /** Epoch milliseconds on the server's clock. */
  editedAt: number;
};

/** A record that the server has not acknowledged yet. */
export type QueueEntry<Kind extends RecordKind = RecordKind> = SyncedRecord<Kind> & {
  /** Tells this entry from a later edit that replaces it while it is in flight. */
  entryId: string;
  /** The device's own clock at the edit, from which `editedAt` can be corrected. */
  deviceTime: number;
};

export type RecordIdentity = Pick<Edit, 'kind' | 'subjectId'>;

export function getRecordKey({ kind, subjectId }: RecordIdentity): string {
  return `${kind}:${subjectId}`;
}
