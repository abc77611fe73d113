import { uniq } from 'es-toolkit';

import type { Credit } from '../api/version';
import { LAND_SOURCE } from '../land/tileSource';
import { MAX_OVERVIEW_DETAIL_ZOOM } from './style/overviewLayers';
import { BASEMAP_SOURCE, MIN_PLACE_LABEL_ZOOM } from './tileSources';

export type MapCredit = Pick<Credit, 'kind' | 'credit' | 'license'>;

/** The sources of the bundled overview, which `GET /version` does not list. */
export const OVERVIEW_CREDITS: MapCredit[] = [
  { kind: 'basemap', credit: 'Natural Earth', license: 'Public domain' },
  { kind: 'basemap', credit: 'U.S. Census Bureau', license: 'US public domain' },
  { kind: 'places', credit: 'GeoNames', license: 'CC-BY-4.0' },
];

const MAP_CREDIT_KINDS: Credit['kind'][] = ['basemap', 'trails', 'elevation', 'places', 'land'];

const SHORT_NAMES_BY_PUBLISHER = {
  OpenStreetMap: '© OpenStreetMap',
  OpenMapTiles: '© OpenMapTiles',
  'Geological Survey': 'USGS',
  'Forest Service': 'USFS',
  'National Park Service': 'NPS',
  'Census Bureau': 'Census',
  'Bureau of Land Management': 'BLM',
  CPAD: 'CPAD',
  Mapzen: 'Mapzen',
  NASA: 'NASA',
};

/** The catalog's and the overview's credits for everything that the map can draw. */
export function listMapCredits(catalogCredits: MapCredit[]): MapCredit[] {
  return [...catalogCredits, ...OVERVIEW_CREDITS].filter(({ kind }) =>
    MAP_CREDIT_KINDS.includes(kind),
  );
}

/** A credit that names no known publisher is kept whole. */
function shortenCredit({ credit }: MapCredit): string[] {
  const shortNames = Object.entries(SHORT_NAMES_BY_PUBLISHER)
    .filter(([publisher]) => credit.includes(publisher))
    .map(([, shortName]) => shortName);
  return shortNames.length > 0 ? shortNames : [credit];
}

function getMinZoom(kind: Credit['kind']): number {
  return (kind === 'land' ? LAND_SOURCE : BASEMAP_SOURCE).minZoom;
}

/** The short names of the sources that are drawn at `zoom`. */
export function formatCreditLine(catalogCredits: MapCredit[], zoom: number): string {
  const tileCredits = MAP_CREDIT_KINDS.flatMap((kind) =>
    catalogCredits.filter((credit) => credit.kind === kind && zoom >= getMinZoom(kind)),
  );
  const overviewCredits = OVERVIEW_CREDITS.filter(({ kind }) =>
    kind === 'places'
      ? zoom < MIN_PLACE_LABEL_ZOOM
      : zoom < MAX_OVERVIEW_DETAIL_ZOOM || tileCredits.length === 0,
  );
  return uniq([...tileCredits, ...overviewCredits].flatMap(shortenCredit)).join(', ');
}
