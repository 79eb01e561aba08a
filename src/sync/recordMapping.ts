/** Converts the server's responses to the store's records. */
import type {
  StoredArea,
  StoredDecision,
  StoredNote,
  StoredProfile,
  StoredScenario,
  User,
} from '@/api';
import { ACCOUNT_SUBJECT, type SyncedRecord } from '@/store/internal';

export function toDecisionRecord({
  propertyId,
  decidedAt,
  ...values
}: StoredDecision): SyncedRecord {
  return { kind: 'decision', subjectId: propertyId, values, editedAt: Date.parse(decidedAt) };
}

export function toScenarioRecord({
  propertyId,
  updatedAt,
  ...values
}: StoredScenario): SyncedRecord {
  return { kind: 'scenario', subjectId: propertyId, values, editedAt: Date.parse(updatedAt) };
}

export function toNoteRecord({ propertyId, updatedAt, ...values }: StoredNote): SyncedRecord {
  return { kind: 'note', subjectId: propertyId, values, editedAt: Date.parse(updatedAt) };
}

export function toProfileRecord({ userId, updatedAt, ...values }: StoredProfile): SyncedRecord {
  return { kind: 'profile', subjectId: ACCOUNT_SUBJECT, values, editedAt: Date.parse(updatedAt) };
}

export function toAreaRecord({ userId, updatedAt, ...values }: StoredArea): SyncedRecord {
  return { kind: 'area', subjectId: ACCOUNT_SUBJECT, values, editedAt: Date.parse(updatedAt) };
}

export function toAccountRecords({ theme, isOnboarded, updatedAt }: User): SyncedRecord[] {
  const subjectId = ACCOUNT_SUBJECT;
  const records: SyncedRecord[] = [
    { kind: 'theme', subjectId, values: { theme }, editedAt: Date.parse(updatedAt) },
  ];
  // Onboarding is never undone, so its record exists or not and needs no time.
  if (isOnboarded)
    records.push({ kind: 'onboarding', subjectId, values: { isOnboarded }, editedAt: 0 });
  return records;
}
