import { readFileSync } from 'node:fs';

import { createCitySearch } from './citySearch';

/** The server's 360 municipalities, most populous first as `/cities` returns them. */
const cities = readFileSync('server/rendita/cities/municipalities.csv', 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => line.split(','))
  .map(([code, name, postcodes, population]) => ({
    code,
    name,
    postcodes: postcodes.split(' '),
    population: Number(population),
  }))
  .sort((first, second) => second.population - first.population);

const searchCities = createCitySearch(cities);

describe('offline city search', () => {
  it.each([
    ['ile rousse', "L'Île-Rousse"],
    ['L’ÎLE-ROUSSE', "L'Île-Rousse"],
    ['porto vecchio', 'Porto-Vecchio'],
    ['portovecchio', 'Porto-Vecchio'],
    ['st florent', 'Saint-Florent'],
    ['St-Florent ', 'Saint-Florent'],
    ['ste lucie de tallano', 'Sainte-Lucie-de-Tallano'],
    ['sartene', 'Sartène'],
    ['aj', 'Ajaccio'],
    ['ajacio', 'Ajaccio'],
    ['20137', 'Porto-Vecchio'],
    ['20 137', 'Porto-Vecchio'],
    ['20090', 'Ajaccio'],
  ])('ranks "%s" first as %s', (query, expectedName) => {
    expect(searchCities(query)[0].name).toBe(expectedName);
  });

  it('ranks every municipality first for its own name', () => {
    const misrankedNames = cities
      .map(({ name }) => name)
      .filter((name) => searchCities(name)[0].name !== name);

    expect(misrankedNames).toEqual([]);
  });

  it.each(['Marseille', '75001', '20999'])('finds nothing for "%s"', (query) => {
    expect(searchCities(query)).toEqual([]);
  });

  it('lists the largest towns first for an empty query', () => {
    expect(
      searchCities(' ')
        .slice(0, 2)
        .map(({ name }) => name),
    ).toEqual(['Ajaccio', 'Bastia']);
  });
});
