import type { City } from '@/api';

type CityRow = [
  code: string,
  name: string,
  postcodes: string,
  population: number,
  lat: number,
  lon: number,
];

const ROWS: CityRow[] = [
  ['2A004', 'Ajaccio', '20000 20090 20167', 76_320, 41.91886, 8.73812],
  ['2A032', 'Bastelicaccia', '20129', 4411, 41.93265, 8.83715],
  ['2A006', 'Alata', '20167', 3681, 41.97636, 8.74208],
  ['2A001', 'Afa', '20167', 3350, 41.98396, 8.79833],
  ['2A247', 'Porto-Vecchio', '20137', 11_198, 41.59101, 9.27947],
  ['2B033', 'Bastia', '20200 20600', 46_867, 42.70219, 9.45123],
  ['2B134', "L'Île-Rousse", '20220', 3231, 42.63371, 8.93764],
  ['2B298', 'Saint-Florent', '20217', 1694, 42.6815, 9.30396],
];

/** The first four are within 20 km of Ajaccio. */
export const CITIES: City[] = ROWS.map(([code, name, postcodes, population, lat, lon]) => ({
  code,
  name,
  postcodes: postcodes.split(' '),
  departmentName: code.startsWith('2A') ? 'Corse-du-Sud' : 'Haute-Corse',
  population,
  lat,
  lon,
}));
