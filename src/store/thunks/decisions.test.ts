import { decide, undoDecision } from './decisions';
import { saveArea } from './edits';
import { buildRankedProperties } from '../../../dev/in-memory';
import { selectCanUndo } from '../selectors/basic';
import { selectDecisionValue, selectPendingCount } from '../selectors/records';
import { setUpStore } from '../testing/setUpStore';

const setUp = (count = 3) => setUpStore(buildRankedProperties(count));

test('a decision removes its card and is pending', () => {
  const { dispatch, select, getCardIds, ids } = setUp();
  dispatch(decide(ids[0], 'like'));

  expect(getCardIds()).toEqual(ids.slice(1));
  expect(select(selectDecisionValue, ids[0])).toBe('like');
  expect(select(selectPendingCount)).toBe(1);
});

test('a repeated decision adds no undo step', () => {
  const { dispatch, select, ids } = setUp();
  dispatch(decide(ids[0], 'like'));
  dispatch(decide(ids[0], 'like'));
  dispatch(undoDecision());
  expect(select(selectCanUndo)).toBe(false);
});

test('a cleared decision returns its card by score, under the top card', () => {
  const { dispatch, getCardIds, ids } = setUp();
  dispatch(decide(ids[0], 'pass'));
  dispatch(decide(ids[0], 'none'));
  expect(getCardIds()).toEqual([ids[1], ids[0], ids[2]]);
});

describe('undo', () => {
  test('returns the card on top whatever its score, and says what it reverted', () => {
    const { dispatch, getCardIds, ids } = setUp();
    dispatch(decide(ids[2], 'pass'));

    expect(dispatch(undoDecision())).toEqual({ propertyId: ids[2], undoneValue: 'pass' });
    expect(getCardIds()).toEqual([ids[2], ids[0], ids[1]]);
  });

  test('of a move between lists restores the earlier decision', () => {
    const { dispatch, select, getCardIds, ids } = setUp();
    dispatch(decide(ids[0], 'like'));
    dispatch(decide(ids[0], 'pass'));
    dispatch(undoDecision());

    expect(select(selectDecisionValue, ids[0])).toBe('like');
    expect(getCardIds()).not.toContain(ids[0]);
  });

  test('of a cleared decision removes the card again', () => {
    const { dispatch, getCardIds, ids } = setUp();
    dispatch(decide(ids[0], 'like'));
    dispatch(decide(ids[0], 'none'));
    dispatch(undoDecision());
    expect(getCardIds()).toEqual(ids.slice(1));
  });

  test('of one property leaves later swipes alone', () => {
    const { dispatch, select, ids } = setUp();
    dispatch(decide(ids[0], 'like'));
    dispatch(decide(ids[1], 'like'));
    dispatch(undoDecision(ids[0]));
    expect(ids.map((id) => select(selectDecisionValue, id))).toEqual(['none', 'like', 'none']);
  });

  test('goes back 20 steps and no further, across a restart', () => {
    const { dispatch, restart, ids } = setUp(21);
    ids.forEach((id) => dispatch(decide(id, 'pass')));
    const restarted = restart();
    const results = ids.map(() => restarted.dispatch(undoDecision()));

    expect(results.at(-1)).toBeNull();
    expect(restarted.getCardIds()).toEqual(ids.slice(1));
  });

  test('does not add a card from outside the filters', () => {
    const { dispatch, getCardIds, ids } = setUp();
    dispatch(saveArea({ maxPrice: 120_000 }));
    dispatch(decide(ids[2], 'like'));
    dispatch(undoDecision());
    expect(getCardIds()).toEqual([ids[0]]);
  });
});
