import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, buildProperty } from '@/testing';
import { pressControl } from '@/testing/interactions';

import { enterFigure, getSection, renderDetail } from '../testing/renderDetail';

const MARKET = buildProperty().market;

function expectFigure(label) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

describe('an ordinary property', () => {
  beforeEach(() => renderDetail());

  test('shows its returns', () => {
    expect(getSection('Returns').getByLabelText('RRP gross yield: 6.3 %')).toBeOnTheScreen();
    expectFigure('Net yield: 4.9 %');
    expectFigure('IRR, 10 years: 4.5 %');
  });

  test('is compared with the municipal median', () => {
    expect(screen.getByLabelText('Against the market')).toHaveTextContent(
      /−14 % Below market.*€3,000\/m².*Ajaccio median€3,500\/m².*Based on 20 notarised apartment sales, 2024–2026/,
    );
  });

  test('has a monthly breakdown whose lines add up to the cash flow', () => {
    const amounts = getSection('Monthly breakdown')
      .getAllByText(/€/)
      .map((text) => Number(text.props.children.replace('−', '-').replace('€', '')));

    expect(amounts).toHaveLength(6);
    expect(amounts.reduce((sum, amount) => sum + amount)).toBe(-318);
    expectFigure('Monthly cash flow: −€318');
  });

  test('shows the four parts of its score', () => {
    const parts = getSection('Why it scores 50').getAllByLabelText(/points$/);

    expect(parts.map((part) => part.props['aria-label'])).toEqual([
      'Yield: 21 of 40 points',
      'Cash flow: 5 of 30 points',
      'Market gap: 17 of 20 points',
      'Energy: 7 of 10 points',
    ]);
  });

  test('defines its terms in a sheet', async () => {
    await pressControl('Explain: Returns');

    expect(screen.getByText(/^Internal rate of return/)).toBeOnTheScreen();
  });

  test('reads out the equity of the touched year', async () => {
    act(() => fireGestureHandler(getByGestureTestId('equity-chart-tap'), [{ x: 0 }]));
    await advanceTime();

    expect(getSection('Projected equity').getByText('€8,000 today')).toBeOnTheScreen();
  });

  test('lists the equity of each year as text', async () => {
    await pressControl('Equity by year');

    expect(screen.getAllByLabelText(/^(Today|Year \d+): /)).toHaveLength(11);
    expectFigure('Today: Value €150,000, Loan €142,000, Cash in €20,000, Equity €8,000');
  });
});

test.each([
  ['3 sales', { ...MARKET, sampleCount: 3 }, /^Only 3 notarised apartment sales/],
  ['no statistic', null, /^We have no notarised sale/],
])('a market with %s shows "Not enough sales" and no median', async (_, market, explanation) => {
  await renderDetail({ market });

  const section = getSection('Against the market');
  expect(section.getByText('Not enough sales')).toBeOnTheScreen();
  expect(section.getByText(explanation)).toBeOnTheScreen();
  expect(section.queryByText('€3,500/m²')).toBeNull();
});

test('a missing surface hides the price per m² and the gap', async () => {
  await renderDetail({ surfaceM2: null });

  expect(screen.getByText(/gives no surface, so there is nothing to compare/)).toBeOnTheScreen();
  expect(screen.queryByText(/€3,000\/m²|Below market/)).toBeNull();
});

test('an unknown rent is asked for, and the payment still shows', async () => {
  await renderDetail({ estRentMonthly: null });

  expect(screen.getByText('Rent unknown')).toBeOnTheScreen();
  expect(screen.getByText('Enter the rent to see your cash flow and returns.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monthly breakdown')).toHaveTextContent('Monthly payment−€866');
});

test('entering an unknown rent gives every figure', async () => {
  await renderDetail({ estRentMonthly: null });

  enterFigure('Monthly rent', '850');

  expectFigure('Monthly cash flow: −€318');
  expectFigure('IRR, 10 years: 4.5 %');
  expectFigure('Why it scores 50');
});

test('each unknown input is asked for', async () => {
  await renderDetail({ estRentMonthly: null, monthlyCharges: null, propertyTax: null });

  expect(
    screen.getByText(/^Enter the rent, the charges and the property tax to see/),
  ).toBeOnTheScreen();
});

test('a restricted sale has no score and no gap, whatever rent is entered', async () => {
  await renderDetail({ saleRestriction: 'life_annuity', estRentMonthly: null });

  enterFigure('Monthly rent', '850');

  expect(screen.getByText(/^Life annuity: the price is only the first payment/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'No score' })).toBeOnTheScreen();
  expect(screen.queryByText(/Below market/)).toBeNull();
});

test('an IRR without a solution shows "n/a" and the reason', async () => {
  await renderDetail({}, { profile: { downPayment: 0, holdYears: 1 } });

  expectFigure('IRR, 1 year: n/a');
  expect(screen.getByText(/^There is no IRR/)).toBeOnTheScreen();
});

test('a cash purchase says that there is no loan', async () => {
  await renderDetail({}, { profile: { downPayment: 600_000 } });

  expect(screen.getByText(/there is no loan/)).toBeOnTheScreen();
  expect(screen.queryByText(/−€0/)).toBeNull();
});
