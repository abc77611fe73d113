import type { LandCoverage } from '@lodgepole/core/api/land';
import type { PackFile } from '@lodgepole/core/api/regions';
import { expandBbox, getBboxCenter, intersectBboxes } from '@lodgepole/core/geo/bbox';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import type { LandCellReader } from '@lodgepole/core/land/cellSearch';
import {
  lookUpLandWithOutline,
  lookUpOwnership,
  MAX_BOUNDARY_DISTANCE_M,
} from '@lodgepole/core/land/pointLookup';
import { listLandStretches } from '@lodgepole/core/land/stretches';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { isBboxCovered } from '@lodgepole/core/regions/coverage';
import { createPackLandCellReader } from '@lodgepole/core/regions/packLand';
import { groupBy, sortBy, uniqBy } from 'es-toolkit';

import { getPackFileReader } from '../regions/packFiles';
import { findPackFile } from '../regions/region';
import { listSavedPacks } from '../regions/regionStore';
import type { Services } from '../services';
import type { LandProvider } from './landProvider';

interface LandFile {
  dataVersion: string;
  /** A land file has the cells within `MAX_BOUNDARY_DISTANCE_M` of its pack's bounds. */
  cellBbox: Bbox;
  readCells: LandCellReader;
}

/** A reader caches the cells that it decodes, so each file keeps one. */
const getCellReaders = memoizeWeakly((services: Services) =>
  memoizeWeakly((file: PackFile) => createPackLandCellReader(getPackFileReader(services, file))),
);

function listLandFiles(services: Services, bbox: Bbox): LandFile[] {
  return listSavedPacks(services).flatMap((pack) => {
    const file = findPackFile(pack, 'land');
    if (!file || !intersectBboxes(pack.bounds, bbox)) return [];
    return {
      dataVersion: pack.dataVersion,
      cellBbox: expandBbox(pack.bounds, MAX_BOUNDARY_DISTANCE_M),
      readCells: getCellReaders(services)(file),
    };
  });
}

/** Samples nine points, because a view can hold thousands of cells. */
async function sampleCoverage(readCells: LandCellReader, bbox: Bbox): Promise<LandCoverage> {
  const [west, south, east, north] = bbox;
  const center = getBboxCenter(bbox);
  const points = [south, center.lat, north].flatMap((lat) =>
    [west, center.lon, east].map((lon) => ({ lat, lon })),
  );
  const samples = await Promise.all(points.map((point) => lookUpOwnership(readCells, point)));
  const coveredCount = samples.filter(({ status }) => status !== 'no_data').length;
  if (coveredCount === 0) return 'none';
  return coveredCount === samples.length ? 'full' : 'partial';
}

/** Null unless saved regions of one `dataVersion` hold all the land of `bbox`. */
export function findSavedLandProvider(services: Services, bbox: Bbox): LandProvider | null {
  const fileGroups = Object.values(
    groupBy(listLandFiles(services, bbox), (file) => file.dataVersion),
  );
  const files = fileGroups.find((group) =>
    isBboxCovered(
      bbox,
      group.map(({ cellBbox }) => cellBbox),
    ),
  );
  if (!files) return null;

  const readCells: LandCellReader = async (cellBbox) => {
    const cellLists = await Promise.all(files.map((file) => file.readCells(cellBbox)));
    return sortBy(
      uniqBy(cellLists.flat(), ({ id }) => id),
      ['id'],
    );
  };
  return {
    readCells,
    lookUpPoint: (point) => lookUpLandWithOutline(readCells, point),
    listTrailStretches: ({ geometry }) => listLandStretches(readCells, geometry.coordinates),
    getCoverage: (viewBbox) => sampleCoverage(readCells, viewBbox),
  };
}
