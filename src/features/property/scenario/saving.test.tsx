import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { ApiError, EMPTY_SCENARIO } from '@/api';
import { advanceTime } from '@/testing';
import { pressControl } from '@/testing/interactions';

import { enterFigure, getField, renderDetail, typeTexts } from '../testing/renderDetail';

/** Longer than the editor's pause and the queue's together. */
const SYNC_TIME_MS = 5000;

async function getServerScenario({ services, property }) {
  await advanceTime(SYNC_TIME_MS);
  return services.account.scenarios.get(property.id);
}

describe('a valid figure is saved', () => {
  test('after a pause in typing', async () => {
    const detail = await renderDetail();

    typeTexts('Monthly rent', ['950']);

    expect(await getServerScenario(detail)).toMatchObject({ ...EMPTY_SCENARIO, monthlyRent: 950 });
  });

  test('when the screen closes with the field still focused', async () => {
    const detail = await renderDetail();
    typeTexts('Monthly rent', ['950']);

    act(() => router.replace('/'));

    expect(await getServerScenario(detail)).toMatchObject({ monthlyRent: 950 });
  });

  test('when the app leaves the foreground', async () => {
    const listenerSpy = jest.spyOn(AppState, 'addEventListener').mockClear();
    const { services, property } = await renderDetail();
    typeTexts('Monthly rent', ['950']);

    act(() => listenerSpy.mock.calls.forEach(([, listener]) => listener('background')));
    await advanceTime(1500);

    expect(services.account.scenarios.get(property.id)).toMatchObject({ monthlyRent: 950 });
  });

  test('as no override when it equals the figure of the listing', async () => {
    const detail = await renderDetail({}, { scenario: { priceOffered: 140_000 } });

    enterFigure('Price offered', '150000');

    expect(await getServerScenario(detail)).toMatchObject(EMPTY_SCENARIO);
  });
});

describe('an invalid figure', () => {
  const INVALID_ENTRIES = [
    ['empty', ['90', '9', ''], /^Enter an amount/],
    ['negative', ['-900'], /^Enter at least/],
    ['absurd', ['9000', '90000', '900000000'], /^Enter at most/],
    ['not a number', ['9oo'], /^That is not an amount/],
  ];

  test.each(INVALID_ENTRIES)('that is %s gets a message', async (_, texts, expectedMessage) => {
    await renderDetail();

    typeTexts('Monthly rent', texts);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test.each(INVALID_ENTRIES)('that is %s leaves the saved scenario alone', async (_, texts) => {
    const detail = await renderDetail({}, { scenario: { monthlyRent: 900 } });

    typeTexts('Monthly rent', texts);
    fireEvent(getField('Monthly rent'), 'blur');

    expect(await getServerScenario(detail)).toMatchObject({ monthlyRent: 900 });
    expect(screen.getByLabelText('Rent /mo: €900')).toBeOnTheScreen();
  });

  test('that starts a larger amount gets its message only once typing stops', async () => {
    await renderDetail();

    typeTexts('Price offered', ['140']);
    expect(screen.queryByRole('alert')).toBeNull();
    await advanceTime(SYNC_TIME_MS);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter at least €1,000');
  });

  test('is dropped when an unknown figure is left empty', async () => {
    await renderDetail({ estRentMonthly: null });
    typeTexts('Monthly rent', ['8']);

    enterFigure('Monthly rent', '');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a saved scenario', () => {
  const SCENARIO = { priceOffered: 140_000, monthlyRent: 900 };

  test('is marked beside the asking price', async () => {
    await renderDetail({}, { scenario: SCENARIO });

    expect(screen.getByRole('heading', { name: '€150,000' })).toBeOnTheScreen();
    expect(screen.getByText('Your figures, offering €140,000')).toBeOnTheScreen();
  });

  test('is cleared by one reset', async () => {
    const detail = await renderDetail({}, { scenario: SCENARIO });

    await pressControl('Reset figures');

    expect(getField('Price offered')).toHaveDisplayValue('150,000');
    expect(await getServerScenario(detail)).toMatchObject(EMPTY_SCENARIO);
  });

  test('returns when the reset is undone', async () => {
    const detail = await renderDetail({}, { scenario: SCENARIO });
    await pressControl('Reset figures');

    await pressControl('Undo');

    expect(await getServerScenario(detail)).toMatchObject(SCENARIO);
  });
});

test('a figure being typed is not stored once the account is deleted elsewhere', async () => {
  const { services } = await renderDetail();
  jest
    .spyOn(services.api, 'postDecisions')
    .mockRejectedValue(new ApiError('refused', { code: 'account_deleted' }));
  typeTexts('Monthly rent', ['950']);

  await pressControl('Like');

  expect(screen).toHavePathname('/welcome');
  expect(services.storage.getAllKeys()).toEqual([]);
});
