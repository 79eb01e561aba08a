import { encode } from '@googlemaps/polyline-codec';
import { parse } from 'csv-parse/sync';
import type { FeatureCollection, MultiLineString, MultiPolygon, Polygon } from 'geojson';
import { readFile } from 'node:fs/promises';

import {
  COORDINATE_PRECISION,
  type EncodedShape,
  type MapData,
  type Municipality,
  type TerrainKind,
} from '../../map-page/mapData';

const GEOMETRY_PATH = 'map-page/data/corsica.geojson';
const MUNICIPALITIES_PATH = 'server/rendita/cities/municipalities.csv';

type Terrain = FeatureCollection<
  Polygon | MultiPolygon | MultiLineString,
  { layer: TerrainKind; level?: number }
>;
type MunicipalityRow = Record<'name' | 'population' | 'lat' | 'lon' | 'position_source', string>;

async function readShapes(): Promise<EncodedShape[]> {
  const terrain = JSON.parse(await readFile(GEOMETRY_PATH, 'utf8')) as Terrain;
  return terrain.features.map(({ geometry, properties }) => {
    const paths =
      geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : geometry.coordinates;
    return {
      kind: properties.layer,
      level: properties.level,
      paths: paths.map((positions) =>
        encode(
          (positions as [number, number][]).map(([lon, lat]) => [lat, lon]),
          COORDINATE_PRECISION,
        ),
      ),
    };
  });
}

async function readMunicipalities(): Promise<Municipality[]> {
  const rows = parse<MunicipalityRow>(await readFile(MUNICIPALITIES_PATH), { columns: true });
  return rows
    .sort((first, second) => Number(second.population) - Number(first.population))
    .map((row) => [
      row.name,
      Number(row.population),
      Number(row.lat),
      Number(row.lon),
      row.position_source === 'town_center',
    ]);
}

export async function readMapData(): Promise<MapData> {
  return { shapes: await readShapes(), municipalities: await readMunicipalities() };
}
