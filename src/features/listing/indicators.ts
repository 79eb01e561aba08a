import type { Property } from '@/api';
import { formatCount } from '@/lib/format';
import type { IconName } from '@/ui';

export interface Indicator {
  icon: IconName;
  label: string;
  /** For a single line of indicators, where the icon says what is counted. */
  shortLabel: string;
}

const PERIOD_LABELS = {
  pre1949: 'Before 1949',
  '1949_1974': '1949–1974',
  '1975_2000': '1975–2000',
  post2000: 'After 2000',
};

const RENTAL_MODE_LABELS = { furnished: 'Furnished', unfurnished: 'Unfurnished' };

export const RENOVATION_INDICATOR = createIndicator({ material: 'hammer-wrench' }, 'To renovate');

function createIndicator(icon: IconName, label: string, shortLabel = label): Indicator {
  return { icon, label, shortLabel };
}

/** Construction period, rooms, bedrooms and rental mode. An unknown fact is left out. */
export function getIndicators(property: Property): Indicator[] {
  const { constructionPeriod, rooms, bedrooms, rentalMode } = property;
  return [
    constructionPeriod !== 'unknown' &&
      createIndicator({ material: 'calendar-blank-outline' }, PERIOD_LABELS[constructionPeriod]),
    rooms !== null &&
      createIndicator({ material: 'floor-plan' }, formatCount(rooms, 'room'), String(rooms)),
    bedrooms !== null &&
      createIndicator(
        { material: 'bed-queen-outline' },
        bedrooms === 0 ? 'No bedroom' : formatCount(bedrooms, 'bedroom'),
        String(bedrooms),
      ),
    rentalMode !== 'unknown' &&
      createIndicator({ material: 'sofa-outline' }, RENTAL_MODE_LABELS[rentalMode]),
  ].filter((indicator) => indicator !== false);
}
