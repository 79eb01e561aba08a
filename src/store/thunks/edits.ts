import isEqual from 'fast-deep-equal';

import {
  EMPTY_SCENARIO,
  type FinancingProfile,
  type Scenario,
  type SearchArea,
  type Theme,
} from '@/api';

import { ACCOUNT_SUBJECT } from '../records';
import type { AppThunk } from '../rootReducer';
import { queueEdit } from './queueEdit';
import { rebuildStack } from './stack';
import { selectArea, selectNote, selectProfile, selectScenario } from '../selectors/records';
import { historyCleared } from '../slices/history';

export const saveProfile =
  (values: FinancingProfile): AppThunk =>
  (dispatch, getState) => {
    if (isEqual(values, selectProfile(getState()))) return;
    dispatch(queueEdit({ kind: 'profile', subjectId: ACCOUNT_SUBJECT, values }));
    dispatch(rebuildStack({ keepsTopCard: false }));
  };

/** Changes the area, the filters or both. */
export const saveArea =
  (changes: Partial<SearchArea>): AppThunk =>
  (dispatch, getState) => {
    const area = selectArea(getState());
    const values = { ...area, ...changes };
    if (isEqual(values, area)) return;
    dispatch(queueEdit({ kind: 'area', subjectId: ACCOUNT_SUBJECT, values }));
    dispatch(historyCleared());
    dispatch(rebuildStack({ keepsTopCard: false }));
  };

export const saveTheme = (theme: Theme): AppThunk =>
  queueEdit({ kind: 'theme', subjectId: ACCOUNT_SUBJECT, values: { theme } });

export const completeOnboarding = (): AppThunk =>
  queueEdit({ kind: 'onboarding', subjectId: ACCOUNT_SUBJECT, values: { isOnboarded: true } });

/** Merges `changes` into the property's scenario. A null value removes that override. */
export const saveScenario =
  (propertyId: string, changes: Partial<Scenario>): AppThunk =>
  (dispatch, getState) => {
    const scenario = selectScenario(getState(), propertyId) ?? EMPTY_SCENARIO;
    const values = { ...scenario, ...changes };
    if (isEqual(values, scenario)) return;
    dispatch(queueEdit({ kind: 'scenario', subjectId: propertyId, values }));
  };

/** NUL, or half of an emoji that a length limit cut: the server would refuse the whole note. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

export const saveNote =
  (propertyId: string, enteredText: string): AppThunk =>
  (dispatch, getState) => {
    const text = enteredText.replace(UNSTORABLE_CHARACTERS, '');
    if (text === selectNote(getState(), propertyId)) return;
    dispatch(queueEdit({ kind: 'note', subjectId: propertyId, values: { text } }));
  };
