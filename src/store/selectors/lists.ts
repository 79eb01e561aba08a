import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { Decision, DecisionValue, Property, Scenario } from '@/api';
import { type BasicMetrics, findPriceCutSinceDecision, type PriceCut } from '@/finance';

import type { SyncedRecord } from '../records';
import type { RootState } from '../rootReducer';
import { getMetrics } from './metrics';
import { selectIsDecisionPending, selectProfile, selectScenario } from './records';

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

/** Likes and passes, the most recent first. */
export const selectDecisions = createSelector([selectConfirmed, selectQueue], (confirmed, queue) =>
  Object.values<SyncedRecord>({ ...confirmed, ...queue })
    .filter(isDecision)
    .filter(({ values }) => values.value !== 'none')
    .sort((left, right) => right.editedAt - left.editedAt),
);

function findCutSince(decision: Decision, property: Property | undefined): PriceCut | null {
  if (decision.value === 'none' || property?.status !== 'active') return null;
  return findPriceCutSinceDecision(decision.priceAtDecision, property.price);
}

const createListSelector = (listName: ListName) =>
  createSelector(
    [selectDecisions, selectConfirmed, selectQueue, selectProperties, selectProfile],
    (decisions, confirmed, queue, properties, profile) =>
      decisions.flatMap(({ subjectId, values }): ListItem[] => {
        const property = properties[subjectId];
        if (!property || values.value !== listName) return [];
        const scenario = selectScenario({ queue, confirmed }, subjectId);
        return [
          {
            property,
            scenario,
            metrics: getMetrics(profile, property, scenario),
            priceCut: findCutSince(values, property),
            isPending: selectIsDecisionPending({ queue }, subjectId),
          },
        ];
      }),
  );

const LIST_SELECTORS = { like: createListSelector('like'), pass: createListSelector('pass') };

/** The most recent decision first. Its cost grows with the list: select it on a visible screen. */
export const selectListItems = (state: RootState, listName: ListName): ListItem[] =>
  LIST_SELECTORS[listName](state);

const findKeysWithPriceCut = (
  records: Record<string, SyncedRecord>,
  properties: RootState['properties'],
) =>
  Object.keys(records).filter((key) => {
    const record = records[key];
    return (
      record && isDecision(record) && findCutSince(record.values, properties[record.subjectId])
    );
  });

const findConfirmedKeysWithPriceCut = lruMemoize(findKeysWithPriceCut);

/** The tab bar selects this at every swipe, so a swipe examines only the queue. */
export const selectPriceCutCount = createSelector(
  [selectConfirmed, selectQueue, selectProperties],
  (confirmed, queue, properties) =>
    findConfirmedKeysWithPriceCut(confirmed, properties).filter((key) => !(key in queue)).length +
    findKeysWithPriceCut(queue, properties).length,
);

/** Until it is `ready`, an empty list may only be one that this device has not downloaded yet. */
export function selectListStatus({
  checkpoints,
  connection,
}: RootState): 'loading' | 'failed' | 'ready' {
  if (checkpoints.hasLoadedLists) return 'ready';
  return connection.isOnline && !connection.isFailing.decisions ? 'loading' : 'failed';
}
