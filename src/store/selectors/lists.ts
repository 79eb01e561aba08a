import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Decision, DecisionValue, Property, Scenario } from '@/api';
import {
  type BasicMetrics,
  computeBasicMetrics,
  findPriceCutSinceDecision,
  type PriceCut,
  toFinanceInputs,
} from '@/finance';

import { getRecordKey, type SyncedRecord } from '../records';
import type { RootState } from '../rootReducer';
import { hasOverride, selectProfile } from './records';
import { listConfirmedRecords, type Shard } from '../slices/confirmed';

export type ListName = Exclude<DecisionValue, 'none'>;

export interface ListItem {
  property: Property;
  scenario: Scenario | null;
  /** With `scenario` applied. */
  metrics: BasicMetrics;
  /** The fall in price since the decision, when it is worth a second look. */
  priceCut: PriceCut | null;
  isPending: boolean;
}

const isDecision = (record: SyncedRecord): record is SyncedRecord<'decision'> =>
  record.kind === 'decision';

const selectQueue = (state: RootState) => state.queue;
const selectConfirmed = (state: RootState) => state.confirmed;
const selectProperties = (state: RootState) => state.properties;

const selectRecords = createSelector([selectConfirmed, selectQueue], (confirmed, queue) => [
  ...listConfirmedRecords(confirmed).filter((record) => !(getRecordKey(record) in queue)),
  ...Object.values(queue),
]);

/** Likes and passes, the most recent first. */
export const selectDecisions = createSelector([selectRecords], (records) =>
  records
    .filter(isDecision)
    .filter(({ values }) => values.value !== 'none')
    .sort((left, right) => right.editedAt - left.editedAt),
);

const selectScenariosByPropertyId = createSelector([selectRecords], (records) => {
  const scenarios = records
    .filter((record) => record.kind === 'scenario')
    .filter(({ values }) => hasOverride(values));
  return new Map(scenarios.map(({ subjectId, values }) => [subjectId, values]));
});

function findCutSince(decision: Decision, property: Property | undefined): PriceCut | null {
  if (decision.value === 'none' || property?.status !== 'active') return null;
  return findPriceCutSinceDecision(decision.priceAtDecision, property.price);
}

const createListSelector = (listName: ListName) =>
  createSelector(
    [selectDecisions, selectScenariosByPropertyId, selectProperties, selectProfile],
    (decisions, scenarios, properties, profile) =>
      decisions.flatMap((decision): ListItem | [] => {
        const property = properties[decision.subjectId];
        if (!property || decision.values.value !== listName) return [];
        const scenario = scenarios.get(property.id) ?? null;
        return {
          property,
          scenario,
          metrics: computeBasicMetrics(toFinanceInputs(property, scenario), profile),
          priceCut: findCutSince(decision.values, property),
          isPending: 'entryId' in decision,
        };
      }),
  );

const LIST_SELECTORS = { like: createListSelector('like'), pass: createListSelector('pass') };

/** The most recent decision first. Its cost grows with the list: select it on a visible screen. */
export const selectListItems = (state: RootState, listName: ListName): ListItem[] =>
  LIST_SELECTORS[listName](state);

const findKeysWithPriceCut = weakMapMemoize((records: Shard, properties: RootState['properties']) =>
  Object.values(records)
    .filter(
      (record) => isDecision(record) && findCutSince(record.values, properties[record.subjectId]),
    )
    .map(getRecordKey),
);

/** The tab bar selects this at every swipe, so only the queue and a changed shard are examined. */
export const selectPriceCutCount = createSelector(
  [selectConfirmed, selectQueue, selectProperties],
  (confirmed, queue, properties) =>
    Object.values(confirmed)
      .flatMap((shard) => findKeysWithPriceCut(shard, properties))
      .filter((key) => !(key in queue)).length + findKeysWithPriceCut(queue, properties).length,
);

/** Until it is `ready`, an empty list may only be one that this device has not downloaded yet. */
export function selectListStatus({
  checkpoints,
  connection,
}: RootState): 'loading' | 'failed' | 'ready' {
  if (checkpoints.hasLoadedLists) return 'ready';
  return connection.isOnline && !connection.isFailing.decisions ? 'loading' : 'failed';
}
