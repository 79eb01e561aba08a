import type { Api } from '@/api';
import type { QueueEntry, SyncedRecord } from '@/store/internal';

import {
  toAccountRecords,
  toAreaRecord,
  toNoteRecord,
  toProfileRecord,
  toScenarioRecord,
} from './recordMapping';

/** The entries of one request: several decisions, or one entry of another kind. */
export type Batch = [QueueEntry, ...QueueEntry[]];

interface BatchResult {
  /** The winning records, where the response carries them. */
  records: SyncedRecord[];
  unknownPropertyIds: string[];
}

const formatTime = (entry: QueueEntry) => new Date(entry.editedAt).toISOString();

async function putEntry(
  api: Api,
  entry: Exclude<QueueEntry, { kind: 'decision' }>,
): Promise<SyncedRecord[]> {
  const updatedAt = formatTime(entry);
  switch (entry.kind) {
    case 'profile':
      return [toProfileRecord(await api.putProfile({ ...entry.values, updatedAt }))];
    case 'area': {
      const { cityName, lat, lon, ...values } = entry.values;
      return [toAreaRecord(await api.putArea({ ...values, updatedAt }))];
    }
    case 'scenario':
      return [
        toScenarioRecord(await api.putScenario(entry.subjectId, { ...entry.values, updatedAt })),
      ];
    case 'note':
      return [toNoteRecord(await api.putNote(entry.subjectId, { ...entry.values, updatedAt }))];
    case 'theme':
      return toAccountRecords(await api.updateAccount({ ...entry.values, updatedAt }));
    case 'onboarding':
      return toAccountRecords(await api.updateAccount(entry.values));
  }
}

export async function sendEntries(api: Api, batch: Batch): Promise<BatchResult> {
  const [first] = batch;
  if (first.kind !== 'decision')
    return { records: await putEntry(api, first), unknownPropertyIds: [] };

  const decisions = batch
    .filter((entry) => entry.kind === 'decision')
    .map((entry) => ({
      propertyId: entry.subjectId,
      ...entry.values,
      decidedAt: formatTime(entry),
    }));
  const { unknownPropertyIds } = await api.postDecisions(decisions);
  return { records: [], unknownPropertyIds };
}
