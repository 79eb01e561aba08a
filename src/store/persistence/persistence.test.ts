import { DEFAULT_PROFILE } from '@/api';

import { buildProperty, buildRankedProperties, CITIES } from '../../../dev/in-memory';
import { selectCanUndo, selectPreferences, selectProperty } from '../selectors/basic';
import { selectDecisionValue, selectNote, selectPendingCount } from '../selectors/records';
import { citiesReceived } from '../slices/catalogue';
import { checkpointReached } from '../slices/checkpoints';
import { preferencesChanged } from '../slices/preferences';
import { setUpStore } from '../testing/setUpStore';
import { decide } from '../thunks/decisions';
import { saveNote, saveProfile, saveScenario } from '../thunks/edits';
import { receiveProperties, settleEdits } from '../thunks/serverChanges';

const USER_PREFIX = 'v1/users/u1/';

const setUp = (properties = buildRankedProperties(3)) => setUpStore(properties, { id: 'u1' });

function spyOnWrites(storage) {
  const spy = jest.spyOn(storage, 'set');
  return () => spy.mock.calls.map(([key]) => key.replace(USER_PREFIX, ''));
}

test('a restart restores the whole state', () => {
  const { dispatch, getState, restart, ids } = setUp();
  dispatch(decide(ids[0], 'like'));
  dispatch(settleEdits({ accepted: Object.values(getState().queue), rejected: [] }));
  dispatch(saveProfile({ ...DEFAULT_PROFILE, holdYears: 15 }));
  dispatch(saveScenario(ids[0], { monthlyRent: 900 }));
  dispatch(citiesReceived(CITIES));
  dispatch(preferencesChanged({ hasSeenGestureHint: true }));

  expect(restart().getState()).toEqual(getState());
});

test('a decision writes its queue entry first, and no cached property', () => {
  const { dispatch, storage, ids } = setUp();
  const getWrittenKeys = spyOnWrites(storage);
  dispatch(decide(ids[0], 'like'));
  expect(getWrittenKeys()).toEqual([`queue/decision:${ids[0]}`, 'clock', 'history', 'stack']);
});

test('a refresh writes only the properties that changed', () => {
  const [unchanged, repriced] = buildRankedProperties(2);
  const { dispatch, storage } = setUp([unchanged, repriced]);
  const getWrittenKeys = spyOnWrites(storage);
  dispatch(receiveProperties([{ ...unchanged }, { ...repriced, price: 99_000 }]));
  expect(getWrittenKeys()).toEqual([`properties/${repriced.id}`]);
});

test('a kill between the writes of a decision keeps it, and does not show its card again', () => {
  const { dispatch, storage, restart, ids } = setUp();
  const storedStack = storage.getString(`${USER_PREFIX}stack`);
  dispatch(decide(ids[0], 'like'));
  storage.set(`${USER_PREFIX}stack`, storedStack);

  expect(restart().getCardIds()).toEqual(ids.slice(1));
});

test('a restart evicts the properties that neither the stack nor a record needs', () => {
  const { dispatch, restart, ids } = setUp([
    buildProperty({ lat: 43 }),
    buildProperty({ lat: 43 }),
  ]);
  dispatch(saveNote(ids[1], 'Worth the drive'));
  const { select, storage } = restart();

  expect(ids.map((id) => select(selectProperty, id)?.id)).toEqual([undefined, ids[1]]);
  expect(storage.getString(`${USER_PREFIX}properties/${ids[0]}`)).toBeUndefined();
});

describe('a corrupt entry', () => {
  test.each(['{"trunc', '', 'null', '7'])(
    '%j in every key but the queue does not cost the queue',
    (text) => {
      const { dispatch, storage, restart, ids } = setUp();
      dispatch(decide(ids[0], 'like'));
      for (const key of storage.getAllKeys()) if (!key.includes('/queue/')) storage.set(key, text);
      const { select } = restart();

      expect(select(selectDecisionValue, ids[0])).toBe('like');
      expect(select(selectPendingCount)).toBe(1);
    },
  );

  test('costs only its own card', () => {
    const { storage, restart, ids } = setUp();
    storage.set(`${USER_PREFIX}properties/${ids[1]}`, '{');
    expect(restart().getCardIds()).toEqual([ids[0], ids[2]]);
  });

  test('drops the decision cursor, so that a lost decision is fetched again', () => {
    const { dispatch, storage, restart, ids } = setUp();
    dispatch(checkpointReached({ decisionCursor: '42' }));
    storage.set(`${USER_PREFIX}confirmed/${ids[0].slice(-2)}`, '{');
    restart();
    expect(restart().getState().checkpoints.decisionCursor).toBeNull();
  });
});

// Installed devices hold this data: a format change needs a migration, never an edit here.
test('data stored in format v1 opens whole', () => {
  const { storage, restart } = setUp([]);
  const storedValues = {
    'queue/decision:p1':
      '{"kind":"decision","subjectId":"p1","values":{"value":"like","priceAtDecision":150000},"editedAt":1799571600000,"deviceTime":1799571600000,"entryId":"e1"}',
    'confirmed/p1':
      '{"note:p1":{"kind":"note","subjectId":"p1","values":{"text":"Sea view"},"editedAt":1799571500000}}',
    history: '[{"propertyId":"p1","previous":{"value":"none","priceAtDecision":null}}]',
    clock: '{"offsetMs":5000,"lastEditedAt":1799571600000}',
    preferences: '{"hasSeenGestureHint":true}',
  };
  Object.entries(storedValues).forEach(([key, text]) => storage.set(USER_PREFIX + key, text));
  const { select, getState } = restart();

  expect(select(selectDecisionValue, 'p1')).toBe('like');
  expect(select(selectNote, 'p1')).toBe('Sea view');
  expect(select(selectCanUndo)).toBe(true);
  expect(getState().clock.offsetMs).toBe(5000);
  expect(select(selectPreferences)).toMatchObject({
    hasSeenGestureHint: true,
    listSort: { key: 'score' },
  });
});
