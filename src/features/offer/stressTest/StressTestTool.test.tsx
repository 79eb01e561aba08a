import { getToolButton, openTool, renderOfferTools } from '../testing/renderOfferTools';

const TITLE = 'Stress test';

describe('stress test', () => {
  it('leads with the three shocks at once', async () => {
    await renderOfferTools();

    expect(getToolButton(TITLE)).toHaveTextContent(/−€475\/mo/);
  });

  it('lists the cash flow and IRR of each case beside the base case', async () => {
    await renderOfferTools();
    const sheet = await openTool(TITLE);

    const cashFlows = sheet.getAllByLabelText(/\/mo$/).map((text) => text.props.children);
    const irrs = sheet.getAllByLabelText(/^IRR /).map((text) => text.props.children);

    expect(cashFlows).toEqual(['−€318', '−€371', '−€358', '−€389', '−€382', '−€318']);
    expect(irrs).toEqual(['4.5', '3.1', '2.7', '2.6', '2.5', '−0.5'].map((irr) => `${irr}\u00a0%`));
  });

  it('sets both tax regimes side by side', async () => {
    await renderOfferTools();
    const sheet = await openTool(TITLE);

    expect(sheet.getByText('−€318/mo')).toBeOnTheScreen();
    expect(sheet.getByText('−€335/mo')).toBeOnTheScreen();
  });

  it('stresses the rent of the scenario', async () => {
    await renderOfferTools({ scenario: { monthlyRent: 1000 } });
    const sheet = await openTool(TITLE);

    expect(sheet.getByText('€900 instead of €1,000')).toBeOnTheScreen();
  });

  it('adds the levy of the profile’s regime', async () => {
    await renderOfferTools({ profile: { regime: 'furnished' } });
    const sheet = await openTool(TITLE);

    expect(sheet.getByText('18.6 % on top of your 30 %')).toBeOnTheScreen();
  });

  it('asks for an unknown rent', async () => {
    await renderOfferTools({ overrides: { estRentMonthly: null } });
    const sheet = await openTool(TITLE);

    expect(sheet.getByText(/^Enter the rent under/)).toBeOnTheScreen();
  });
});
