import { LETTING_RULES_YEAR } from '@/finance';

import type { LegalSection } from './types';

export const DISCLAIMER_SUMMARY =
  'Scores and financial figures are estimates from public sources and your own parameters. They are not advice, and their accuracy is not guaranteed.';

export const DISCLAIMER_SECTIONS: LegalSection[] = [
  {
    icon: 'home-outline',
    title: 'Listings can be wrong',
    paragraphs: [
      'Prices, surfaces and ratings come from the platforms that publish them. A property may have changed or sold since Rendita last saw it.',
    ],
  },
  {
    icon: 'stats-chart-outline',
    title: 'Rents and costs are estimated',
    paragraphs: [
      'When a listing does not state the rent, charges or property tax, Rendita estimates them from local averages and marks them “Estimated”. The real amounts can be quite different.',
    ],
  },
  {
    icon: 'calculator-outline',
    title: 'Tax is simplified',
    paragraphs: [
      'Cash flow, yields and IRR apply one tax rate to the rent. They leave out social levies unless you add them to that rate, as well as capital gains tax and selling costs.',
      `Letting rules are those known in ${LETTING_RULES_YEAR}.`,
    ],
  },
  {
    icon: 'people-outline',
    title: 'Check before you commit',
    paragraphs: [
      'Visit the property, read its surveys, and go over the figures with your bank, notary or tax adviser before you make an offer.',
    ],
  },
];
