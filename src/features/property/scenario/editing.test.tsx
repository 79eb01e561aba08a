import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { LIMITS } from '@/api';
import { advanceTime } from '@/testing';
import { pressControl } from '@/testing/interactions';

import { FIELD_NAMES, FIELDS } from './fields';
import * as photoPagerModule from '../photos/PhotoPager';
import {
  enterFigure,
  getField,
  getSection,
  renderDetail,
  typeTexts,
} from '../testing/renderDetail';

describe('typing', () => {
  test.each([
    ['Price offered', '128900', '−€200'],
    ['Monthly rent', '950', '−€257'],
    ['Charges', '160', '−€388'],
    ['Property tax', '1920', '−€418'],
    ['Renovation cost', '20000', '−€423'],
  ])('in "%s" changes the cash flow at once', async (label, text, expectedCashFlow) => {
    await renderDetail();

    typeTexts(label, [text]);

    expect(screen.getByLabelText(`Monthly cash flow: ${expectedCashFlow}`)).toBeOnTheScreen();
  });

  test('makes no request', async () => {
    const { services } = await renderDetail();
    const spies = Object.keys(services.api).map((name) => jest.spyOn(services.api, name));

    for (const text of ['9', '95', '950']) {
      typeTexts('Monthly rent', [text]);
      await advanceTime(500);
    }

    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  test('does not render the photos again', async () => {
    const pagerSpy = jest.spyOn(photoPagerModule, 'PhotoPager');
    await renderDetail({ photos: ['https://example.com/1.jpg'] });
    expect(pagerSpy).toHaveBeenCalled();
    pagerSpy.mockClear();

    enterFigure('Monthly rent', '950');

    expect(pagerSpy).not.toHaveBeenCalled();
  });

  test('keeps the cash flow in view above the keyboard', async () => {
    const keyboardMock = jest.mocked(useKeyboardState);
    await keyboardMock.withImplementation(
      (select) => select({ isVisible: true, height: 300 }),
      async () => {
        await renderDetail();

        typeTexts('Monthly rent', ['950']);

        expect(getSection('Main figures').getByText('−€257/mo')).toBeOnTheScreen();
      },
    );
  });

  test.each(['140 000', '140,000', '140.000', '€140000'])('"%s" is €140,000', async (text) => {
    await renderDetail();

    enterFigure('Price offered', text);

    expect(getField('Price offered')).toHaveDisplayValue('140,000');
  });

  test.each(['min', 'max'])(
    'the %s of every field shows no NaN, Infinity or −€0',
    async (bound) => {
      await renderDetail();

      FIELD_NAMES.forEach((name) =>
        enterFigure(FIELDS[name].label, `${LIMITS.scenario[name][bound]}`),
      );

      expect(screen.queryByRole('alert')).toBeNull();
      expect(screen.root).not.toHaveTextContent(/NaN|Infinity|−€0/);
    },
  );
});

test('only an estimated input is marked "Estimated"', async () => {
  await renderDetail({ estimatedFields: ['propertyTax'] });

  expect(screen.getByLabelText('Your numbers')).toHaveTextContent(
    /Monthly rentFrom listing.*ChargesFrom listing.*Property taxEstimated.*Renovation cost/,
  );
});

test('"Use as price offered" replaces the text being typed in the field', async () => {
  await renderDetail();
  typeTexts('Price offered', ['14']);

  await pressControl(/Maximum offer/);
  await pressControl('Use as price offered');

  expect(getField('Price offered')).toHaveDisplayValue('93,400');
});

test('"Edit financing" opens the profile editor', async () => {
  await renderDetail();

  await pressControl('Edit financing');

  expect(screen).toHavePathname('/profile');
});
