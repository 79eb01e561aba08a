import { DEFAULT_AREA, DEFAULT_PROFILE, EMPTY_SCENARIO } from '@/api';

import { decide } from './decisions';
import { saveArea, saveNote, saveProfile, saveScenario } from './edits';
import { buildProperty, buildRankedProperties } from '../../../dev/in-memory';
import { selectCanUndo } from '../selectors/basic';
import { selectNote, selectPendingCount, selectScenario } from '../selectors/records';
import { setUpStore } from '../testing/setUpStore';

test('a profile change ranks the cached cards again at once', () => {
  const studio = buildProperty({ price: 80_000, estRentMonthly: 400, market: null });
  const villa = buildProperty({ price: 600_000, estRentMonthly: 3000, market: null });
  const { dispatch, getCardIds } = setUpStore([studio, villa]);
  expect(getCardIds()).toEqual([studio.id, villa.id]);

  dispatch(saveProfile({ ...DEFAULT_PROFILE, downPayment: 700_000 }));
  expect(getCardIds()).toEqual([villa.id, studio.id]);
});

test('a property without a rent is ranked last', () => {
  const { getCardIds, ids } = setUpStore([
    buildProperty({ estRentMonthly: null }),
    buildProperty({ price: 900_000 }),
  ]);
  expect(getCardIds()).toEqual([ids[1], ids[0]]);
});

test.each([
  [{ radiusKm: 5 }, { lat: 42 }],
  [{ propertyTypes: ['apartment'] }, { type: 'house' }],
  [{ hideUnderOffer: true }, { underOffer: true }],
  [{ hideRenovation: true }, { needsRenovation: true }],
  [{ maxPrice: 150_000 }, { price: 150_001 }],
])('the area %j removes a cached card with %j', (changes, overrides) => {
  const { dispatch, getCardIds, ids } = setUpStore([buildProperty(overrides), buildProperty()]);
  expect(getCardIds()).toHaveLength(2);
  dispatch(saveArea(changes));
  expect(getCardIds()).toEqual([ids[1]]);
});

test('widening the filters again brings the cached cards back', () => {
  const { dispatch, getCardIds, ids } = setUpStore(buildRankedProperties(3));
  dispatch(saveArea({ maxPrice: 1000 }));
  dispatch(saveArea({ maxPrice: null }));
  expect(getCardIds()).toEqual(ids);
});

test('an area change clears the undo history', () => {
  const { dispatch, select, ids } = setUpStore([buildProperty()]);
  dispatch(decide(ids[0], 'like'));
  dispatch(saveArea({ radiusKm: 30 }));
  expect(select(selectCanUndo)).toBe(false);
});

test('saving unchanged values queues nothing', () => {
  const { dispatch, select, ids } = setUpStore([buildProperty()]);
  dispatch(saveProfile({ ...DEFAULT_PROFILE }));
  dispatch(saveArea({ ...DEFAULT_AREA }));
  dispatch(saveScenario(ids[0], {}));
  dispatch(saveNote(ids[0], ''));
  expect(select(selectPendingCount)).toBe(0);
});

test('a scenario change keeps the other overrides', () => {
  const { dispatch, select, ids } = setUpStore([buildProperty()]);
  dispatch(saveScenario(ids[0], { monthlyRent: 900 }));
  dispatch(saveScenario(ids[0], { renovationCost: 0 }));
  expect(select(selectScenario, ids[0])).toEqual({
    ...EMPTY_SCENARIO,
    monthlyRent: 900,
    renovationCost: 0,
  });
});

test('resetting a scenario keeps the note', () => {
  const { dispatch, select, ids } = setUpStore([buildProperty()]);
  dispatch(saveScenario(ids[0], { monthlyRent: 900 }));
  dispatch(saveNote(ids[0], 'South-facing'));
  dispatch(saveScenario(ids[0], EMPTY_SCENARIO));

  expect(select(selectScenario, ids[0])).toBeNull();
  expect(select(selectNote, ids[0])).toBe('South-facing');
});

test('a note loses only the characters that the server cannot store', () => {
  const { dispatch, select, ids } = setUpStore([buildProperty()]);
  dispatch(saveNote(ids[0], 'Vue 🌊🌊 mer\0 \ud83c'));
  expect(select(selectNote, ids[0])).toBe('Vue 🌊🌊 mer ');
});
