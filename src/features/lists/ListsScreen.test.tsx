import { act, fireEvent, screen } from 'expo-router/testing-library';

import { ApiError } from '@/api';
import { advanceTime, buildProperty, createTestServices, renderApp, startApp } from '@/testing';
import { pressControl } from '@/testing/interactions';

function renderLikes(properties, options = {}) {
  const decisions = Object.fromEntries(properties.map(({ id }) => [id, 'like']));
  return renderApp({ initialUrl: '/lists', properties, decisions, ...options });
}

const buildProperties = (...prices) => prices.map((price) => buildProperty({ price }));
const readRowPrices = () =>
  screen.queryAllByTestId('list-row').map((row) => row.props.accessibilityLabel.split(', ')[0]);

describe('sorting', () => {
  async function sortByHighestPrice() {
    await pressControl(/^Sort/);
    await pressControl('Price', 'radio');
    await pressControl('Done');
  }

  test('the best score comes first by default', async () => {
    await renderLikes(buildProperties(150_000, 110_000, 190_000));
    expect(readRowPrices()).toEqual(['€110,000', '€150,000', '€190,000']);
  });

  test('the sheet changes the order', async () => {
    await renderLikes(buildProperties(150_000, 110_000, 190_000));
    await sortByHighestPrice();
    expect(readRowPrices()).toEqual(['€190,000', '€150,000', '€110,000']);
  });

  test('the sort is remembered after a restart', async () => {
    const services = await renderLikes(buildProperties(150_000));
    await sortByHighestPrice();
    screen.unmount();
    await startApp(services, '/lists');
    expect(screen.getByText('Price, highest first')).toBeOnTheScreen();
  });
});

describe('row actions', () => {
  test.each([
    ['Pass', 'pass'],
    ['Clear', 'none'],
  ])('%s stores "%s"', async (name, expectedValue) => {
    const [property] = buildProperties(150_000);
    const { account } = await renderLikes([property]);
    await pressControl(name);
    await advanceTime();
    expect(account.decisions.get(property.id).value).toBe(expectedValue);
  });

  test('the toast undoes a move', async () => {
    await renderLikes(buildProperties(150_000));
    await pressControl('Pass');
    await pressControl('Undo');
    expect(readRowPrices()).toEqual(['€150,000']);
  });

  test('a screen reader action moves the row', async () => {
    await renderLikes(buildProperties(150_000));
    fireEvent(screen.getByTestId('list-row'), 'accessibilityAction', {
      nativeEvent: { actionName: 'pass' },
    });
    await pressControl(/Passed/, 'radio');
    expect(readRowPrices()).toEqual(['€150,000']);
  });

  test('a tap opens Detail', async () => {
    const [property] = buildProperties(150_000);
    await renderLikes([property]);
    await pressControl(/^€150,000/);
    expect(screen).toHavePathname(`/property/${property.id}`);
  });
});

describe('a row', () => {
  test.each([
    ['Sold or withdrawn', { status: 'gone' }],
    ['Rent unknown', { estRentMonthly: null }],
    ['Price cut −6 %', { previousPrice: 160_000 }],
  ])('says "%s" for %j', async (expectedText, overrides) => {
    await renderLikes([buildProperty(overrides)]);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('uses the scenario and says so', async () => {
    const property = buildProperty();
    await renderLikes([property], { scenarios: { [property.id]: { renovationCost: 20_000 } } });
    expect(screen.getByText('−€423')).toBeOnTheScreen();
    expect(screen.getByText('Your figures')).toBeOnTheScreen();
  });

  test('names the price offered beside the asking price', async () => {
    const property = buildProperty();
    await renderLikes([property], { scenarios: { [property.id]: { priceOffered: 130_000 } } });
    expect(screen.getByText('Your figures at €130,000')).toBeOnTheScreen();
  });

  test('follows a change of profile', async () => {
    const services = await renderLikes([buildProperty()]);
    services.account.profile = {
      ...services.account.profile,
      loanRatePct: 0,
      updatedAt: new Date().toISOString(),
    };
    act(() => services.emitEvent({ type: 'changed', resource: 'profile' }));
    await advanceTime();
    expect(screen.getByText('−€205')).toBeOnTheScreen();
  });

  test('is marked while its decision is pending', async () => {
    const services = await renderLikes(buildProperties(150_000));
    act(() => services.setOnline(false));
    await pressControl('Pass');
    await pressControl(/Passed/, 'radio');
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });
});

describe('a price cut since the decision', () => {
  function renderCutAndUncut() {
    const [cut, uncut] = buildProperties(150_000, 110_000);
    const decisions = {
      [cut.id]: { value: 'like', priceAtDecision: 160_000 },
      [uncut.id]: { value: 'like', priceAtDecision: 112_000 },
    };
    return renderLikes([cut, uncut], { decisions });
  }

  test('is flagged on its row', async () => {
    await renderCutAndUncut();
    expect(screen.getByText(/since you liked/)).toHaveTextContent('−6 % since you liked');
  });

  test('is counted on the tab', async () => {
    await renderCutAndUncut();
    expect(screen.getByRole('tab', { name: 'Lists, 1 price cut' })).toBeOnTheScreen();
  });

  test('can be shown alone', async () => {
    await renderCutAndUncut();
    await pressControl('1 price cut', 'checkbox');
    expect(readRowPrices()).toEqual(['€150,000']);
  });
});

describe('selecting to compare', () => {
  async function selectRows(rowCount) {
    await pressControl('Compare');
    for (const row of screen.getAllByRole('checkbox').slice(0, rowCount)) fireEvent.press(row);
  }

  test('two rows open Compare', async () => {
    const properties = buildProperties(110_000, 120_000, 130_000);
    await renderLikes(properties);
    await selectRows(2);
    await pressControl('Compare 2 properties');
    expect(screen).toHaveSearchParams({ ids: `${properties[0].id},${properties[1].id}` });
  });

  test('a fifth row is refused', async () => {
    await renderLikes(buildProperties(110_000, 120_000, 130_000, 140_000, 150_000));
    await selectRows(5);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
  });
});

test('a list of 1,000 properties mounts about one screen of rows', async () => {
  await renderLikes(Array.from({ length: 1000 }, () => buildProperty()));
  expect(screen.getByText('1,000 properties')).toBeOnTheScreen();
  expect(readRowPrices().length).toBeLessThan(20);
});

test('an empty list invites the user to swipe', async () => {
  await renderLikes([]);
  expect(screen.getByText('Nothing here yet, start swiping')).toBeOnTheScreen();
});

test('a failed first download is not shown as an empty list', async () => {
  const services = createTestServices();
  jest.spyOn(services.api, 'getDecisions').mockRejectedValue(new ApiError('server'));
  await startApp(services, '/lists');
  expect(screen.getByText('Couldn’t load your lists')).toBeOnTheScreen();
});
