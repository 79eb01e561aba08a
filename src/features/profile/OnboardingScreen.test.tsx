import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError, DEFAULT_PROFILE } from '@/api';
import { advanceTime, renderApp } from '@/testing';
import { fillFields, pressControl } from '@/testing/interactions';

const SAVE_LABEL = 'Save and start swiping';

const renderScreen = () => renderApp({ user: { isOnboarded: false } });

it('keeps the default profile when skipped', async () => {
  const { account } = await renderScreen();
  await pressControl('Skip');
  expect(screen.getByTestId('top-card')).toBeOnTheScreen();
  expect(account).toMatchObject({ user: { isOnboarded: true }, profile: DEFAULT_PROFILE });
});

it('asks before a skip discards edits', async () => {
  await renderScreen();
  await fillFields({ Term: '25' });
  await pressControl('Skip');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('saves all ten fields and opens the stack', async () => {
  const { account } = await renderScreen();
  await fillFields({
    'Down payment': '35 000',
    Term: '25',
    'Interest rate': '3,15 %',
    Insurance: '0.12',
    'Notary fees': '7,5',
    'Marginal tax rate': '41',
    'Vacant months': '0,5',
    'Holding period': '15',
    'Price growth': '-1',
  });
  await pressControl('Furnished', 'radio');

  await pressControl(SAVE_LABEL);

  expect(account.profile).toMatchObject({
    downPayment: 35_000,
    termYears: 25,
    loanRatePct: 3.15,
    insuranceRatePct: 0.12,
    notaryFeesPct: 7.5,
    regime: 'furnished',
    marginalTaxRatePct: 41,
    vacancyMonths: 0.5,
    holdYears: 15,
    priceGrowthPct: -1,
  });
  expect(screen.getByTestId('top-card')).toBeOnTheScreen();
});

it('stays open with a message when a value is out of range', async () => {
  await renderScreen();
  await fillFields({ Term: '40' });
  await pressControl(SAVE_LABEL);
  expect(screen.getByText('Enter at most 30')).toBeOnTheScreen();
});

it('reports a failed save and sends it again later', async () => {
  const { api, account } = await renderScreen();
  const putProfile = jest.spyOn(api, 'putProfile').mockRejectedValue(new ApiError('server'));
  await fillFields({ Term: '25' });
  await pressControl(SAVE_LABEL);
  await advanceTime(10_000);
  expect(screen.getByText(/pending/)).toBeOnTheScreen();

  putProfile.mockRestore();
  await advanceTime(120_000);

  expect(account.profile.termYears).toBe(25);
});

it('explains the focused field', async () => {
  await renderScreen();
  fireEvent(screen.getByLabelText('Vacant months'), 'focus');
  expect(screen.getByText('The months each year without a paying tenant.')).toBeOnTheScreen();
});

it('names the social levies of the selected regime', async () => {
  await renderScreen();
  await pressControl('Furnished', 'radio');
  expect(screen.getByText(/Social levies \(18.6 %\)/)).toBeOnTheScreen();
});

it.each([
  ['the defaults', {}, /repay €866 a month/],
  ['a rate of zero', { 'Interest rate': '0' }, /repay €627 a month/],
  ['a cash purchase', { 'Down payment': '600,000' }, /need no loan/],
  ['an empty loan field', { Term: '' }, /Complete the loan/],
  ['an empty field outside the loan', { 'Vacant months': '' }, /repay €866 a month/],
])('shows the example payment for %s', async (_, fields, expectedText) => {
  await renderScreen();
  await fillFields(fields);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
