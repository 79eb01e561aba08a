import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { EMPTY_SCENARIO, type Property, type Scenario } from '@/api';
import { formatNumberEntry } from '@/lib/parseNumber';
import { saveScenario, selectScenario, useAppDispatch, useAppSelector } from '@/store';

import { type Drafts, omitDraft, parseDrafts } from './drafts';
import {
  FIELD_NAMES,
  type FieldName,
  getDefaultValue,
  getOrigin,
  parseField,
  toOverride,
} from './fields';
import type { FigureOrigin } from './OriginTag';

const TYPING_PAUSE_MS = 2000;

export interface FieldState {
  text: string;
  error: string | undefined;
  origin: FigureOrigin | undefined;
}

export interface ScenarioEditor {
  /** The saved scenario with every valid draft applied. */
  scenario: Scenario;
  hasOverrides: boolean;
  canReset: boolean;
  getField: (name: FieldName) => FieldState;
  changeText: (name: FieldName, text: string) => void;
  finishEditing: (name: FieldName, text: string) => void;
  setPriceOffered: (price: number) => void;
  /** Saves `scenario` in place of the current one, and drops the drafts. */
  replaceScenario: (scenario: Scenario) => void;
}

/**
 * Figures follow each keystroke through drafts. Drafts are saved only when typing stops, because
 * the way to an invalid text leads through valid ones: deleting "850" must not save 8.
 */
export function useScenarioEditor(property: Property): ScenarioEditor {
  const dispatch = useAppDispatch();
  const savedScenario = useAppSelector(
    (state) => selectScenario(state, property.id) ?? EMPTY_SCENARIO,
  );
  const [drafts, setDrafts] = useState<Drafts>({});
  const [activeName, setActiveName] = useState<FieldName | null>(null);
  const { overrides, errors } = useMemo(
    () => parseDrafts(property, drafts, activeName),
    [property, drafts, activeName],
  );
  const scenario = useMemo(() => ({ ...savedScenario, ...overrides }), [savedScenario, overrides]);
  const hasOverrides = FIELD_NAMES.some((name) => scenario[name] !== null);

  useOnTypingStop(drafts, () => {
    dispatch(saveScenario(property.id, overrides));
    setActiveName(null);
  });

  // Stable callbacks let a keystroke skip the other fields and the deferred sections.
  const saveValue = useCallback(
    (name: FieldName, value: number) => {
      dispatch(saveScenario(property.id, { [name]: toOverride(property, name, value) }));
      setDrafts((current) => omitDraft(current, name));
    },
    [dispatch, property],
  );
  const setPriceOffered = useCallback(
    (price: number) => saveValue('priceOffered', price),
    [saveValue],
  );
  const changeText = useCallback((name: FieldName, text: string) => {
    setDrafts((current) => ({ ...current, [name]: text }));
    setActiveName(name);
  }, []);
  const finishEditing = useCallback(
    (name: FieldName, text: string) => {
      const parsed = parseField(name, text);
      setActiveName(null);
      if (parsed.isValid) {
        saveValue(name, parsed.value);
      } else if (
        parsed.cause === 'empty' &&
        getOrigin(property, savedScenario, name) === 'unknown'
      ) {
        setDrafts((current) => omitDraft(current, name));
      }
    },
    [property, savedScenario, saveValue],
  );

  return {
    scenario,
    hasOverrides,
    canReset: hasOverrides || Object.keys(errors).length > 0,
    getField: (name) => {
      const value = scenario[name] ?? getDefaultValue(property, name);
      return {
        text: drafts[name] ?? (value === null ? '' : formatNumberEntry(value, 'euros')),
        error: errors[name],
        origin: getOrigin(property, scenario, name),
      };
    },
    changeText,
    finishEditing,
    setPriceOffered,
    replaceScenario: (replacement) => {
      dispatch(saveScenario(property.id, replacement));
      setDrafts({});
    },
  };
}

/** Calls `onStop` after a pause in typing, when the app leaves the foreground, and on unmount. */
function useOnTypingStop(drafts: Drafts, onStop: () => void): void {
  const notifyStop = useEffectEvent(onStop);

  useEffect(() => {
    const timer = setTimeout(() => notifyStop(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [drafts]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => notifyStop());
    return () => {
      subscription.remove();
      notifyStop();
    };
  }, []);
}
