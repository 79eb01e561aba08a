import type { Decision, DecisionValue } from '@/api';

import type { AppThunk } from '../rootReducer';
import { queueEdit } from './queueEdit';
import { rebuildStack } from './stack';
import { selectDecisionValue, selectRecord } from '../selectors/records';
import { selectBelongsInStack } from '../selectors/stack';
import { stepPushed, stepRemoved } from '../slices/history';
import { cardRestored, cardsRemoved } from '../slices/stack';

const NO_DECISION: Decision = { value: 'none', priceAtDecision: null };

/** Likes, passes or, with `none`, clears. Repeating the current decision records nothing. */
export const decide =
  (propertyId: string, value: DecisionValue): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const previous = selectRecord(state, 'decision', propertyId)?.values ?? NO_DECISION;
    if (value !== previous.value) {
      const priceAtDecision = state.properties[propertyId]?.price ?? null;
      const values = value === 'none' ? NO_DECISION : { value, priceAtDecision };
      dispatch(queueEdit({ kind: 'decision', subjectId: propertyId, values }));
      dispatch(stepPushed({ propertyId, previous }));
    }
    // The top card stays when another device decides it, so even a repeat must remove it.
    if (value !== 'none') dispatch(cardsRemoved([propertyId]));
    else if (previous.value !== 'none') dispatch(rebuildStack({ keepsTopCard: true }));
  };

interface UndoneDecision {
  propertyId: string;
  undoneValue: DecisionValue;
}

/**
 * Reverts the latest decision, or the latest on `expectedPropertyId` when it is given. Returns null
 * when the history holds none.
 */
export const undoDecision =
  (expectedPropertyId?: string): AppThunk<UndoneDecision | null> =>
  (dispatch, getState) => {
    const { history } = getState();
    const stepIndex = history.findLastIndex(
      (step) => step.propertyId === (expectedPropertyId ?? step.propertyId),
    );
    const step = history[stepIndex];
    if (!step) return null;
    const { propertyId, previous } = step;
    const undoneValue = selectDecisionValue(getState(), propertyId);
    dispatch(queueEdit({ kind: 'decision', subjectId: propertyId, values: previous }));
    dispatch(stepRemoved(stepIndex));
    const belongsInStack = selectBelongsInStack(getState(), getState().properties[propertyId]);
    dispatch(belongsInStack ? cardRestored(propertyId) : cardsRemoved([propertyId]));
    return { propertyId, undoneValue };
  };
