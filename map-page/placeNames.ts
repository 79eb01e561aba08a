import type { Municipality } from './mapData';

export type PlaceRank = 'city' | 'town' | 'village' | 'sea';

export interface PlaceName {
  /** May hold line breaks. */
  text: string;
  rank: PlaceRank;
  lat: number;
  lon: number;
  /** False when the position is not that of a built-up centre. */
  hasDot: boolean;
  minZoom: number;
}

const SEA_NAMES: [text: string, lat: number, lon: number, minZoom: number][] = [
  ['Mer\nMéditerranée', 42.95, 8.55, 0],
  ['Mer\nTyrrhénienne', 41.85, 9.95, 0],
  ['Golfe\nd’Ajaccio', 41.835, 8.665, 9],
  ['Golfe de\nSagone', 42.085, 8.53, 9],
  ['Golfe de\nPorto', 42.285, 8.59, 9],
  ['Golfe de\nValinco', 41.675, 8.77, 9],
  ['Golfe de\nCalvi', 42.63, 8.76, 9.5],
  ['Golfe de\nSaint-Florent', 42.78, 9.23, 9.5],
  ['Golfe de\nPorto-Vecchio', 41.6, 9.47, 9.5],
  ['Bouches de\nBonifacio', 41.32, 9.08, 9],
];

function getRank(population: number): PlaceRank {
  if (population >= 30_000) return 'city';
  return population >= 3000 ? 'town' : 'village';
}

function getMinZoom(population: number, isTownCentre: boolean): number {
  if (population >= 3000) return 0;
  if (population >= 1200 && isTownCentre) return 8.2;
  return population >= 400 ? 9 : 9.7;
}

/** In order of priority, given `municipalities` in descending order of population. */
export function listPlaceNames(municipalities: Municipality[]): PlaceName[] {
  const seaNames = SEA_NAMES.map(([text, lat, lon, minZoom]): PlaceName => {
    return { text, rank: 'sea', lat, lon, hasDot: false, minZoom };
  });
  const townNames = municipalities.map(([text, population, lat, lon, hasDot]): PlaceName => {
    const minZoom = getMinZoom(population, hasDot);
    return { text, rank: getRank(population), lat, lon, hasDot, minZoom };
  });
  return [
    ...townNames.filter(({ rank }) => rank !== 'village'),
    ...seaNames,
    ...townNames.filter(({ rank }) => rank === 'village'),
  ];
}
