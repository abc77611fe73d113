import path from 'node:path';

import { getErrorMessage, OperatorError } from '../errors';
import type { ManifestEntry } from '../importers/manifest';
import { downloadArcGisLayer } from './arcGisLayer';
import { type DownloadContext, downloadFile, isNotFound } from './download';
import type { PublisherUrls } from './publisherUrls';
import { listDemTileNames, listStateBboxes } from './stateExtent';

export interface StateSource extends Pick<ManifestEntry, 'format' | 'path' | 'credit'> {
  title: string;
  /** The date of a fixed edition. Other sources change continually. */
  publishedAt?: string;
  /** `outputPath` is `path` within the data directory. */
  download(context: DownloadContext, outputPath: string): Promise<void>;
}

/** In manifest order. */
export function listStateSources(stateCode: string, urls: PublisherUrls): StateSource[] {
  const bboxes = listStateBboxes(stateCode);
  const gnisFileName = `DomesticNames_${stateCode}_Text.zip`;
  const gnisUrl = `${urls.NATIONAL_MAP_URL}/GeographicNames/DomesticNames/${gnisFileName}`;
  const padusFileName = `PADUS4_1_State_${stateCode}_GDB_KMZ.zip`;
  return [
    {
      title: 'NPS trails',
      format: 'nps-trails',
      path: `trails/nps_${stateCode}.geojson`,
      credit: 'National Park Service',
      download: (context, outputPath) =>
        downloadArcGisLayer(context, urls.NPS_TRAILS_URL, bboxes, outputPath),
    },
    {
      title: 'USFS trails',
      format: 'usfs-trails',
      path: `trails/usfs_${stateCode}.geojson`,
      credit: 'USDA Forest Service',
      download: (context, outputPath) =>
        downloadArcGisLayer(context, urls.USFS_TRAILS_URL, bboxes, outputPath),
    },
    {
      title: 'GNIS names',
      format: 'gnis',
      path: `places/${gnisFileName}`,
      credit: 'U.S. Geological Survey, Geographic Names Information System',
      download: (context, outputPath) => downloadFile(context, gnisUrl, outputPath),
    },
    {
      title: 'PAD-US land',
      format: 'padus',
      path: `land/${padusFileName}`,
      credit: 'U.S. Geological Survey Gap Analysis Project, PAD-US 4.1',
      publishedAt: '2025-03',
      download: (context, outputPath) =>
        downloadPadus(context, `${urls.PADUS_URL}?name=${padusFileName}`, outputPath),
    },
    {
      title: '3DEP elevation',
      format: 'dem',
      path: `dem/${stateCode}/*.tif`,
      credit: 'U.S. Geological Survey, 3D Elevation Program',
      download: (context, outputPath) =>
        downloadDemTiles(context, urls, listDemTileNames(stateCode), path.dirname(outputPath)),
    },
  ];
}

/** ScienceBase is reported to refuse some automated downloads. */
async function downloadPadus(
  context: DownloadContext,
  url: string,
  filePath: string,
): Promise<void> {
  try {
    await downloadFile(context, url, filePath);
  } catch (error) {
    throw new OperatorError(
      `${getErrorMessage(error)}. Download the file in a browser, save it as ${filePath}, and run the command again.`,
      { cause: error },
    );
  }
}

async function downloadDemTiles(
  { progress, retryDelayMs }: DownloadContext,
  urls: PublisherUrls,
  tileNames: string[],
  outputDirectory: string,
): Promise<void> {
  for (const [index, tileName] of tileNames.entries()) {
    const fileName = `USGS_1_${tileName}.tif`;
    const url = `${urls.NATIONAL_MAP_URL}/Elevation/1/TIFF/current/${tileName}/${fileName}`;
    const setStatus = (status: string): void =>
      progress.setStatus(`${index + 1} of ${tileNames.length}, ${status}`);
    const context = { progress: { ...progress, setStatus }, retryDelayMs };
    try {
      await downloadFile(context, url, path.join(outputDirectory, fileName));
    } catch (error) {
      if (!isNotFound(error)) throw error;
      progress.reportWarning(
        `3DEP has no tile ${tileName}, which is expected only over open water`,
      );
    }
  }
}
