import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Bbox, LatLon } from '@lodgepole/core/geo/coordinates';
import { OperatorError } from '@lodgepole/server/errors';
import {
  type Dataset,
  MANIFEST_FILE_NAME,
  readManifest,
} from '@lodgepole/server/importers/manifest';
import { reportToTerminal } from '@lodgepole/server/importers/progress';

import { generateSampleData, SAMPLE_DATA_VERSION } from '../sample-data/generateSampleData';
import { SAMPLE_START_POSITION } from '../sample-data/sampleArea';

const REFERENCE_DATA_DIRECTORY = path.resolve(import.meta.dirname, '../../../shared/data');
const TAHOE_YOSEMITE_BBOX: Bbox = [-120.66, 37.45, -119.1, 39.4];
const MOUNT_TALLAC_TRAILHEAD: LatLon = { lat: 38.92138, lon: -120.06837 };

/** What a dev command imports when the database has no current catalog. */
export interface DataSource {
  isSample: boolean;
  bbox: Bbox | null;
  startPosition: LatLon;
  loadDatasets(): Promise<Dataset[]>;
}

/** The directory of real datasets, for data tests and benchmarks. */
export function getRealDataDirectory(): string {
  const directory = path.resolve(process.env.DATA_DIR ?? REFERENCE_DATA_DIRECTORY);
  if (!existsSync(directory)) {
    throw new OperatorError(
      `Data directory ${directory} does not exist. Set DATA_DIR to one with a datasets.json.`,
    );
  }
  return directory;
}

export function getRealDataSource(bbox: Bbox | null): DataSource {
  return {
    isSample: false,
    bbox,
    startPosition: MOUNT_TALLAC_TRAILHEAD,
    loadDatasets: () => readManifest(getRealDataDirectory()),
  };
}

function getSampleDataSource(storageDirectory: string): DataSource {
  const directory = path.resolve(storageDirectory, `sample-data-v${SAMPLE_DATA_VERSION}`);
  return {
    isSample: true,
    bbox: null,
    startPosition: SAMPLE_START_POSITION,
    async loadDatasets() {
      if (!existsSync(path.join(directory, MANIFEST_FILE_NAME))) {
        await reportToTerminal('Sample area', async () => {
          await generateSampleData(directory);
          return 'generated';
        });
      }
      return readManifest(directory);
    },
  };
}

/** All of DATA_DIR, else Tahoe and Yosemite from the reference data, else the sample area. */
export function selectDataSource(storageDirectory: string, isSampleForced: boolean): DataSource {
  if (isSampleForced) return getSampleDataSource(storageDirectory);
  if (process.env.DATA_DIR) return getRealDataSource(null);
  if (existsSync(REFERENCE_DATA_DIRECTORY)) return getRealDataSource(TAHOE_YOSEMITE_BBOX);
  return getSampleDataSource(storageDirectory);
}
