import Fuse from 'fuse.js';

import type { City } from '@/api';

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
]);

/** Tolerates about one typing error in four letters. */
const FUZZY_THRESHOLD = 0.3;

/** Reduces a name to unaccented lower-case words: "St-Florent" is "saint florent". */
function normalizeName(name: string): string {
  const unaccented = name.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  const words = unaccented.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return words.map((word) => ABBREVIATIONS.get(word) ?? word).join(' ');
}

/** Returns a search by name or postcode. Equally good matches keep the order of `cities`. */
export function createCitySearch(cities: City[]): (query: string) => City[] {
  const nameIndex = new Fuse(cities, {
    keys: [{ name: 'name', getFn: (city) => normalizeName(city.name) }],
    threshold: FUZZY_THRESHOLD,
    ignoreFieldNorm: true,
  });

  return (query) => {
    const normalizedQuery = normalizeName(query);
    if (normalizedQuery === '') return cities;
    if (!/^[\d ]+$/.test(normalizedQuery)) {
      return nameIndex.search(normalizedQuery).map(({ item }) => item);
    }
    // A postcode that is nearly right belongs to another town, so digits must match exactly.
    const digits = normalizedQuery.replaceAll(' ', '');
    return cities.filter(({ postcodes }) => postcodes.some((code) => code.startsWith(digits)));
  };
}
