import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { DATA_CREDITS, DISCLAIMER_SUMMARY } from '@/features/legal';
import { advanceTime, startApp } from '@/testing';
import { pressControl } from '@/testing/interactions';

import { getField, getSection, renderDetail } from './testing/renderDetail';

test('a gone property shows the banner', async () => {
  await renderDetail({ status: 'gone' });

  expect(screen.getByText(/^Sold or withdrawn\. These are its last known/)).toBeOnTheScreen();
});

test('a sitting tenant gets a warning', async () => {
  await renderDetail({ isTenanted: true });

  expect(screen.getByText(/^Sitting tenant: the current lease/)).toBeOnTheScreen();
});

test('every known indicator shows', async () => {
  await renderDetail({ needsRenovation: true, rentalMode: 'furnished' });

  expect(getSection('The property').getByLabelText('Energy class C')).toBeOnTheScreen();
  expect(screen.getByLabelText('The property')).toHaveTextContent(
    /GHG.*1975–2000.*2 rooms.*1 bedroom.*Furnished.*To renovate.*50 m²/,
  );
});

describe('photos', () => {
  const createPhotos = (count) =>
    Array.from({ length: count }, (_, index) => `https://example.com/${index}.jpg`);

  test('a property without one shows the placeholder', async () => {
    await renderDetail({ photos: [] });

    expect(screen.getByText('No photo')).toBeOnTheScreen();
  });

  test('a counter replaces the dots above eight', async () => {
    await renderDetail({ photos: createPhotos(9) });

    expect(screen.getByText('1 / 9')).toBeOnTheScreen();
  });

  test('a tap opens the full-screen view, which pages with its buttons', async () => {
    await renderDetail({ photos: createPhotos(3) });
    await pressControl(/^Photo 1 of 3/);

    await pressControl('Next photo');

    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  });
});

describe('sources', () => {
  const lastSeenAt = '2026-06-01T00:00:00Z';
  const sourceRefs = [
    { platform: 'bienici', externalId: '1', url: 'https://example.com/a', lastSeenAt },
    { platform: 'notaires', externalId: '2', url: 'https://example.com/b', lastSeenAt },
    { platform: 'agency', externalId: '3', url: null, lastSeenAt },
  ];
  beforeEach(() => renderDetail({ sourceRefs }));

  test('each is named, and only those with a URL can be opened', () => {
    expect(screen.getByLabelText('Sources')).toHaveTextContent(/Bien’ici.*notaires.*Agency/);
    expect(screen.getAllByText('Open original listing')).toHaveLength(2);
  });

  test('a listing opens in the browser', async () => {
    const openSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

    await pressControl('Open original listing on Immobilier.notaires');

    expect(openSpy).toHaveBeenCalledWith('https://example.com/b');
  });

  test('a listing that fails to open is reported', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity handles the URL'));

    await pressControl('Open in browser');

    expect(screen.getByText('No browser could open this listing')).toBeOnTheScreen();
  });

  test('the disclaimer and the data credits follow them', () => {
    expect(screen.getByText(DISCLAIMER_SUMMARY)).toBeOnTheScreen();
    expect(screen.getByText(DATA_CREDITS)).toBeOnTheScreen();
  });
});

describe('the footer', () => {
  test.each([
    [['Like'], 'like', ['Pass', 'Liked']],
    [['Pass'], 'pass', ['Passed', 'Like']],
    [['Like', 'Pass'], 'pass', ['Passed', 'Like']],
    [['Like', 'Liked'], 'none', ['Pass', 'Like']],
  ])('after %j records "%s" and shows %j', async (presses, expectedValue, expectedLabels) => {
    const { services, property } = await renderDetail();

    for (const name of presses) {
      await pressControl(name);
    }

    expect(services.account.decisions.get(property.id).value).toBe(expectedValue);
    for (const name of expectedLabels) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });
});

describe('the note', () => {
  test('is sent to the server', async () => {
    const { services, property } = await renderDetail();

    fireEvent.changeText(getField('Private note'), 'Ask about the roof');
    await advanceTime(2000);

    expect(services.account.notes.get(property.id).text).toBe('Ask about the roof');
  });

  test('survives an offline restart straight after a keystroke', async () => {
    const { services, property } = await renderDetail();
    fireEvent.changeText(getField('Private note'), 'Ask about the roof');

    screen.unmount();
    services.setOnline(false);
    await startApp(services, `/property/${property.id}`);

    expect(getField('Private note')).toHaveDisplayValue('Ask about the roof');
  });

  test('survives a reset of the figures', async () => {
    await renderDetail({}, { scenario: { monthlyRent: 900 } });
    fireEvent.changeText(getField('Private note'), 'Ask about the roof');

    await pressControl('Reset figures');

    expect(getField('Private note')).toHaveDisplayValue('Ask about the roof');
  });

  test('stops at 2,000 characters and says so', async () => {
    await renderDetail();

    fireEvent.changeText(getField('Private note'), 'a'.repeat(2000));

    expect(getField('Private note')).toHaveProp('maxLength', 2000);
    expect(screen.getByText('This note is full: 2,000 characters at most.')).toBeOnTheScreen();
  });
});
