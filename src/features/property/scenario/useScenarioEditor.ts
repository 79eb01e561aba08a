import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { EMPTY_SCENARIO, type Property, type Scenario } from '@/api';
import { formatNumberEntry } from '@/lib/parseNumber';
import { saveScenario, selectScenario, useAppDispatch, useAppSelector } from '@/store';

import { type Drafts, omitDraft, parseDrafts } from './drafts';
import { FIELD_NAMES, type FieldName, getDefaultValue, getOrigin, toOverride } from './fields';
import type { FigureOrigin } from './OriginTag';

const TYPING_PAUSE_MS = 2000;

interface FieldState {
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
  finishEditing: (name: FieldName) => void;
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
  const savedScenario = useAppSelector((state) => selectScenario(state, property.id));
  const [drafts, setDrafts] = useState<Drafts>({});
  const [activeName, setActiveName] = useState<FieldName | null>(null);
  const { overrides, errors } = useMemo(
    () => parseDrafts(property, drafts, activeName),
    [property, drafts, activeName],
  );
  const scenario = useMemo(
    () => ({ ...(savedScenario ?? EMPTY_SCENARIO), ...overrides }),
    [savedScenario, overrides],
  );
  const hasOverrides = FIELD_NAMES.some((name) => scenario[name] !== null);

  const getValue = (name: FieldName) => scenario[name] ?? getDefaultValue(property, name);
  const saveChanges = (changes: Partial<Scenario>) => dispatch(saveScenario(property.id, changes));
  const stopTyping = () => {
    saveChanges(overrides);
    setActiveName(null);
  };
  useOnTypingStop(drafts, stopTyping);

  const setPriceOffered = useCallback(
    (price: number) => {
      const priceOffered = toOverride(property, 'priceOffered', price);
      dispatch(saveScenario(property.id, { priceOffered }));
      setDrafts((current) => omitDraft(current, 'priceOffered'));
    },
    [dispatch, property],
  );

  return {
    scenario,
    hasOverrides,
    canReset: hasOverrides || Object.keys(errors).length > 0,
    getField: (name) => {
      const value = getValue(name);
      return {
        text: drafts[name] ?? (value === null ? '' : formatNumberEntry(value, 'euros')),
        error: errors[name],
        origin: getOrigin(property, scenario, name),
      };
    },
    changeText: (name, text) => {
      setDrafts((current) => ({ ...current, [name]: text }));
      setActiveName(name);
    },
    finishEditing: (name) => {
      stopTyping();
      const isLeftUnknown = drafts[name] === '' && getValue(name) === null;
      if (name in overrides || isLeftUnknown) {
        setDrafts((current) => omitDraft(current, name));
      }
    },
    setPriceOffered,
    replaceScenario: (replacement) => {
      saveChanges(replacement);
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
