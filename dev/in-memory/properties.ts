import type { EnergyClass, Property } from '@/api';

import { CITIES } from './cities';

const FIRST_SEEN_AT = '2026-11-02T06:00:00Z';
const LAST_SEEN_AT = '2026-12-01T06:00:00Z';

let builtCount = 0;

/** A €150,000 apartment of 50 m² in Ajaccio, with a new id. It scores 50 on the default profile. */
export function buildProperty(overrides: Partial<Property> = {}): Property {
  builtCount += 1;
  const price = overrides.price ?? 150_000;
  return {
    id: `00000000-0000-4000-8000-${builtCount.toString(16).padStart(12, '0')}`,
    sourceRefs: [
      { platform: 'Sample', externalId: String(builtCount), url: null, lastSeenAt: LAST_SEEN_AT },
    ],
    type: 'apartment',
    price,
    previousPrice: null,
    priceHistory: [{ price, observedAt: FIRST_SEEN_AT }],
    surfaceM2: 50,
    rooms: 2,
    bedrooms: 1,
    lat: 41.9227,
    lon: 8.7361,
    isPositionApproximate: false,
    cityCode: '2A004',
    cityName: 'Ajaccio',
    constructionPeriod: '1975_2000',
    energyClass: 'C',
    ghgClass: 'B',
    underOffer: false,
    rentalMode: 'unknown',
    needsRenovation: false,
    isTenanted: false,
    saleRestriction: null,
    photos: [],
    monthlyCharges: 60,
    propertyTax: 720,
    estRentMonthly: 850,
    estimatedFields: ['estRentMonthly'],
    market: {
      medianPriceM2: 3500,
      sampleCount: 20,
      periodFrom: '2024-07-01',
      periodTo: '2026-06-30',
    },
    status: 'active',
    firstSeenAt: FIRST_SEEN_AT,
    lastSeenAt: LAST_SEEN_AT,
    ...overrides,
  };
}

/** Properties whose rank in the stack is their index. */
export function buildRankedProperties(count: number): Property[] {
  return Array.from({ length: count }, (_, index) =>
    buildProperty({ price: 120_000 + index * 100 }),
  );
}

const ENERGY_CLASSES: EnergyClass[] = ['C', 'D', 'B', 'E', 'C', 'F', 'A'];

/** Twenty-four varied properties around Ajaccio. */
export function buildSampleProperties(): Property[] {
  return CITIES.slice(0, 4).flatMap((city, cityIndex) =>
    [28, 41, 55, 68, 84, 112].map((surfaceM2, sizeIndex) => {
      const index = cityIndex * 6 + sizeIndex;
      const isHouse = surfaceM2 > 80;
      const rooms = Math.ceil(surfaceM2 / 28);
      return buildProperty({
        type: isHouse ? 'house' : 'apartment',
        price: Math.round((surfaceM2 * (2600 + ((index * 370) % 1900))) / 1000) * 1000,
        surfaceM2,
        rooms,
        bedrooms: rooms - 1,
        cityCode: city.code,
        cityName: city.name,
        lat: city.lat + 0.002 * sizeIndex,
        lon: city.lon - 0.002 * (index % 4),
        energyClass: ENERGY_CLASSES[index % ENERGY_CLASSES.length] ?? 'unknown',
        underOffer: index % 7 === 3,
        needsRenovation: index % 5 === 2,
        rentalMode: index % 2 === 0 ? 'unfurnished' : 'furnished',
        monthlyCharges: isHouse ? 0 : Math.round(surfaceM2 * 1.25),
        propertyTax: surfaceM2 * 10,
        estRentMonthly: Math.round(115 * Math.sqrt(surfaceM2)),
      });
    }),
  );
}
