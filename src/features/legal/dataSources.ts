import type { LegalSection } from './types';

/** The publisher requires this exact wording. */
const RENT_CREDIT =
  '«\u00a0Estimations ANIL, à partir des données du Groupe SeLoger et de leboncoin\u00a0»';

/** The credits of the data behind a property's figures. */
export const DATA_CREDITS = `Sales: DVF (DGFiP, Etalab). Rents: ${RENT_CREDIT}. Tax rates: DGFiP.`;

export const DATA_SOURCE_SECTIONS: LegalSection[] = [
  {
    icon: 'pricetags-outline',
    title: 'Listings',
    paragraphs: [
      'Each property names the platforms that publish it. Its photos and details belong to them or to their advertisers.',
    ],
  },
  {
    icon: 'document-text-outline',
    title: 'Notarised sales',
    paragraphs: [
      'Demandes de valeurs foncières (DVF), published by the DGFiP and geolocated by Etalab. Licence Ouverte 2.0. They may not be used to identify a buyer or a seller.',
    ],
  },
  {
    icon: 'key-outline',
    title: 'Rents',
    paragraphs: [`Carte des loyers: ${RENT_CREDIT}.`],
  },
  {
    icon: 'receipt-outline',
    title: 'Property tax rates',
    paragraphs: ['Fiscalité locale des particuliers, published by the DGFiP.'],
  },
  {
    icon: 'location-outline',
    title: 'Municipalities',
    paragraphs: [
      'Names, postcodes and population: INSEE, through Etalab. Licence Ouverte.',
      'Positions: GeoNames, CC BY 4.0, and IGN, Licence Ouverte 2.0.',
    ],
  },
  {
    icon: 'map-outline',
    title: 'Map',
    paragraphs: [
      'Coast, lakes and rivers: GSHHG 2.3.7, clipped and smoothed. LGPL 3.0 or later.',
      'Roads: Natural Earth. Relief: NASA SRTM30. Both are in the public domain.',
      'Drawn with Leaflet (BSD 2-Clause) and Supercluster (ISC).',
    ],
  },
  {
    icon: 'text-outline',
    title: 'Type and icons',
    paragraphs: [
      'Inter (SIL Open Font License 1.1), Ionicons (MIT) and Material Design Icons (Apache 2.0).',
    ],
  },
];
