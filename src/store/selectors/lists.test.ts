import { DEFAULT_PROFILE } from '@/api';

import { selectListItems, selectPriceCutCount } from './lists';
import { buildProperty, buildRankedProperties } from '../../../dev/in-memory';
import { setUpStore } from '../testing/setUpStore';
import { decide } from '../thunks/decisions';
import { saveProfile, saveScenario } from '../thunks/edits';
import { receiveProperties, settleEdits } from '../thunks/serverChanges';

function setUpLike() {
  const property = buildProperty();
  const store = setUpStore([property]);
  store.dispatch(decide(property.id, 'like'));
  return {
    ...store,
    property,
    getItem: () => store.select(selectListItems, 'like')[0],
    confirmQueue: () =>
      store.dispatch(
        settleEdits({ accepted: Object.values(store.getState().queue), rejected: [] }),
      ),
  };
}

test('a list holds its own decisions, the most recent first', () => {
  const { dispatch, select, ids } = setUpStore(buildRankedProperties(3));
  ['like', 'pass', 'like'].forEach((value, index) => dispatch(decide(ids[index], value)));
  expect(select(selectListItems, 'like').map(({ property }) => property.id)).toEqual([
    ids[2],
    ids[0],
  ]);
});

test('an item is pending until the server confirms its decision', () => {
  const { getItem, confirmQueue } = setUpLike();
  expect(getItem().isPending).toBe(true);
  confirmQueue();
  expect(getItem().isPending).toBe(false);
});

test("an item's figures follow the user's scenario", () => {
  const { dispatch, getItem, property } = setUpLike();
  dispatch(saveScenario(property.id, { renovationCost: 20_000 }));
  expect(getItem().metrics.cashFlowMonthly).toBeCloseTo(-422.72);
});

test("an item's figures follow the profile", () => {
  const { dispatch, getItem } = setUpLike();
  dispatch(saveProfile({ ...DEFAULT_PROFILE, loanRatePct: 0 }));
  expect(getItem().metrics.cashFlowMonthly).toBeCloseTo(-205);
});

describe('the price cut count', () => {
  test.each([
    [{ price: 145_500 }, 1],
    [{ price: 146_000 }, 0],
    [{ price: 100_000, status: 'gone' }, 0],
  ])('after the change %j is %i', (changes, expectedCount) => {
    const { dispatch, select, property, confirmQueue } = setUpLike();
    confirmQueue();
    dispatch(receiveProperties([{ ...property, ...changes }]));
    expect(select(selectPriceCutCount)).toBe(expectedCount);
  });

  test('leaves out a property that the user has decided again at its new price', () => {
    const { dispatch, select, property, confirmQueue } = setUpLike();
    confirmQueue();
    dispatch(receiveProperties([{ ...property, price: 130_000 }]));
    dispatch(decide(property.id, 'pass'));
    expect(select(selectPriceCutCount)).toBe(0);
  });
});
