import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { intersectBboxes } from '@lodgepole/core/geo/bbox';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { mapKeys } from 'es-toolkit';
import type { Feature, Geometry } from 'geojson';

import { readWithGdal } from './vector/gdalReader';
import { isLonLatGeoJson, readGeoJsonFeatures } from './vector/geoJsonReader';
import { getGeometryBbox, isLonLatBbox, type SourceFeature } from './vector/sourceFeature';
import { extractVectorFiles } from './vector/zipArchive';

/** In EPSG:4326, with lower-cased property names. */
export type VectorFeature = Feature<Geometry, Record<string, unknown>>;

interface ReadOptions {
  /** Keeps the features whose bounding box intersects it. They are not clipped. */
  bbox?: Bbox | null;
  /** Called for each record that is skipped because its geometry is null or empty. */
  onMissingGeometry?: () => void;
}

/**
 * Streams the features of every layer of a GeoJSON file (plain or gzipped), a shapefile, a
 * GeoPackage, a file geodatabase, or a zip archive of those. Throws if the file is corrupt.
 */
export async function* readVectorFeatures(
  filePath: string,
  { bbox = null, onMissingGeometry }: ReadOptions = {},
): AsyncGenerator<VectorFeature> {
  for await (const { geometry, properties } of readSourceFeatures(filePath, bbox)) {
    const geometryBbox = geometry && getGeometryBbox(geometry);
    if (!geometry || !geometryBbox) {
      onMissingGeometry?.();
      continue;
    }
    if (!isLonLatBbox(geometryBbox)) {
      throw new Error(
        `coordinates ${geometryBbox.join(',')} are not longitude and latitude, and the file does not declare their CRS`,
      );
    }
    if (bbox && !intersectBboxes(bbox, geometryBbox)) continue;
    yield {
      type: 'Feature',
      geometry,
      properties: mapKeys(properties ?? {}, (_value, name) => name.toLowerCase()),
    };
  }
}

async function* readSourceFeatures(
  filePath: string,
  bbox: Bbox | null,
): AsyncGenerator<SourceFeature> {
  // GDAL reads GeoJSON too, but several times more slowly.
  if (/\.(geo)?json(\.gz)?$/i.test(filePath) && (await isLonLatGeoJson(filePath))) {
    yield* readGeoJsonFeatures(filePath);
    return;
  }
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'lodgepole-vector-'));
  try {
    if (/\.zip$/i.test(filePath)) {
      for (const memberPath of await extractVectorFiles(filePath, temporaryDirectory)) {
        yield* readSourceFeatures(memberPath, bbox);
      }
    } else {
      yield* readWithGdal({ filePath, bbox, outputDirectory: temporaryDirectory });
    }
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
