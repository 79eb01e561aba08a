import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '@/testing';

import { TARGET_METRICS } from './offerAdvice';
import { getToolButton, openTool, renderOfferTools } from '../testing/renderOfferTools';

const TITLE = 'Maximum offer';

const setTarget = (sheet, metric, value) =>
  fireEvent(
    sheet.getByLabelText(/^Target /),
    'valueChange',
    value - TARGET_METRICS[metric].range.minimum,
  );
const getApplyButton = (sheet) => sheet.getByRole('button', { name: 'Use as price offered' });

describe('maximum offer', () => {
  it('starts from the price that breaks even', async () => {
    await renderOfferTools();

    expect(getToolButton(TITLE)).toHaveTextContent(/€93,400.*For your target cash flow of €0\/mo/);
  });

  it('follows the slider with the price and its discount', async () => {
    await renderOfferTools();
    const sheet = await openTool(TITLE);

    setTarget(sheet, 'cashFlowMonthly', -200);

    expect(sheet.getByText('€128,900')).toBeOnTheScreen();
    expect(sheet.getByText('€21,100 (14.1 %) under asking price')).toBeOnTheScreen();
  });

  it('sets the offer per m² against the market', async () => {
    await renderOfferTools();
    const sheet = await openTool(TITLE);

    expect(sheet.getByText('€1,868')).toBeOnTheScreen();
    expect(sheet.getByText('−47 %')).toBeOnTheScreen();
    expect(sheet.getByText('Median €3,500/m²')).toBeOnTheScreen();
  });

  it('solves for a gross yield', async () => {
    await renderOfferTools();
    const sheet = await openTool(TITLE);

    fireEvent.press(sheet.getByRole('radio', { name: 'RRP gross yield' }));
    setTarget(sheet, 'grossYieldPct', 8);

    expect(sheet.getByText('€118,000')).toBeOnTheScreen();
  });

  it('saves the offer in the scenario', async () => {
    const { property, services } = await renderOfferTools();
    const putScenario = jest.spyOn(services.api, 'putScenario');

    fireEvent.press(getApplyButton(await openTool(TITLE)));
    await advanceTime(3000);

    expect(putScenario).toHaveBeenCalledWith(
      property.id,
      expect.objectContaining({ priceOffered: 93_400 }),
    );
  });

  it('closes the sheet and confirms the offer', async () => {
    await renderOfferTools();

    fireEvent.press(getApplyButton(await openTool(TITLE)));
    await advanceTime();

    expect(screen.queryByLabelText(TITLE)).toBeNull();
    expect(screen.getByText('Price offered set to €93,400')).toBeOnTheScreen();
  });

  it('measures the discount from the asking price when another price is offered', async () => {
    await renderOfferTools({ scenario: { priceOffered: 120_000 } });
    const sheet = await openTool(TITLE);

    expect(sheet.getByText('€56,600 (37.7 %) under asking price')).toBeOnTheScreen();
  });

  it('never advises more than an asking price that meets the target', async () => {
    await renderOfferTools({ overrides: { price: 90_000 } });
    const sheet = await openTool(TITLE);

    expect(sheet.getByText('The asking price meets your target')).toBeOnTheScreen();
    expect(sheet.getByText('€90,000')).toBeOnTheScreen();
    expect(sheet.getByText('So would any price up to €93,400')).toBeOnTheScreen();
  });

  it('says when no price meets the target', async () => {
    await renderOfferTools();
    const sheet = await openTool(TITLE);

    setTarget(sheet, 'cashFlowMonthly', 500);

    expect(sheet.getByText('No price meets your target')).toBeOnTheScreen();
    expect(getApplyButton(sheet)).toBeDisabled();
  });

  it('names the missing inputs', async () => {
    await renderOfferTools({ overrides: { estRentMonthly: null, propertyTax: null } });

    expect(getToolButton(TITLE)).toHaveTextContent(
      /Enter the rent and property tax to work it out/,
    );
  });
});
