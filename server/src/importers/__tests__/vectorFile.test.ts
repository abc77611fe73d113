import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { noop, omit } from 'es-toolkit';
import { zipSync } from 'fflate';
import type { MultiPolygon } from 'geojson';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createFeatureSplitter } from '../vector/featureSplitter';
import { loadGdal } from '../vector/gdal';
import { readVectorFeatures, type VectorFeature } from '../vectorFile';

const FEATURE = {
  type: 'Feature',
  properties: { Unit_Nm: 'Año "Nuevo" {east} \\' },
  geometry: { type: 'Point', coordinates: [-96, 23] },
};
const EXPECTED_FEATURE = { ...FEATURE, properties: { unit_nm: FEATURE.properties.Unit_Nm } };
const COLLECTION = { type: 'FeatureCollection', features: [FEATURE, FEATURE] };
const COLLECTION_TEXT = JSON.stringify(COLLECTION);

/** PAD-US's Albers projection, whose origin is at 96° W, 23° N. */
const ALBERS_CRS = 'ESRI:102039';

let directory: string;

async function writeFixture(fileName: string, content: string | Uint8Array) {
  await writeFile(path.join(directory, fileName), content);
  return fileName;
}

async function readFeatures(fileName: string, bbox?: Bbox) {
  const features: VectorFeature[] = [];
  for await (const feature of readVectorFeatures(path.join(directory, fileName), { bbox })) {
    features.push(feature);
  }
  return features;
}

async function readMembers(subdirectory: string, prefix = '') {
  const members: Record<string, Uint8Array> = {};
  for (const fileName of await readdir(path.join(directory, subdirectory))) {
    if (fileName.startsWith(prefix))
      members[fileName] = await readFile(path.join(directory, subdirectory, fileName));
  }
  return members;
}

/** Writes a point layer and a layer with a circle of radius 1 km, in each binary format. */
async function writeBinaryFixtures() {
  await mkdir(path.join(directory, 'layers'));
  await writeFixture('layers/points.csv', 'WKT,Unit_Nm\n"POINT (0 0)",Origin\n');
  await writeFixture(
    'layers/circles.csv',
    'WKT,Unit_Nm\n"CURVEPOLYGON (CIRCULARSTRING (0 9e5, 1e3 901e3, 2e3 9e5, 1e3 899e3, 0 9e5))",Circle\n',
  );
  const layers = [
    ['points', 'wkbPoint'],
    ['circles', 'wkbCurvePolygon'],
  ].map(
    ([name, type]) => `
      <OGRVRTLayer name="${name}">
        <SrcDataSource relativeToVRT="1">${name}.csv</SrcDataSource>
        <GeometryType>${type}</GeometryType>
        <LayerSRS>${ALBERS_CRS}</LayerSRS>
      </OGRVRTLayer>`,
  );
  await writeFixture('layers/all.vrt', `<OGRVRTDataSource>${layers.join('')}</OGRVRTDataSource>`);
  const gdal = await loadGdal(directory, noop);
  for (const dataset of (await gdal.open(path.join(directory, 'layers/all.vrt'))).datasets) {
    await gdal.ogr2ogr(dataset, ['-f', 'GPKG'], 'land');
    await gdal.ogr2ogr(dataset, ['-f', 'OpenFileGDB'], 'land');
    await gdal.ogr2ogr(dataset, ['-f', 'ESRI Shapefile', 'points'], 'points');
  }
  await writeFixture(
    'land.gdb.zip',
    zipSync({ download: { 'land.gdb': await readMembers('land.gdb') } }),
  );
  await writeFixture('shapefile.zip', zipSync(await readMembers('.', 'points.')));
}

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'lodgepole vector test '));
  await writeBinaryFixtures();
});

afterAll(() => rm(directory, { recursive: true, force: true }));

describe('readVectorFeatures on GeoJSON', () => {
  it.each([
    ['minified.geojson', COLLECTION_TEXT],
    ['gzipped.geojson.gz', gzipSync(COLLECTION_TEXT)],
    ['BOM_CRLF.JSON', `\uFEFF${JSON.stringify(COLLECTION, null, 2).replaceAll('\n', '\r\n')}`],
    [
      'foreign-members.geojson',
      JSON.stringify({ meta: { a: {} }, ...COLLECTION, links: [{}, {}] }),
    ],
  ])('reads %s with lower-cased property names', async (fileName, content) => {
    const features = await readFeatures(await writeFixture(fileName, content));

    expect(features).toEqual([EXPECTED_FEATURE, EXPECTED_FEATURE]);
  });

  it('reprojects from a legacy crs member, even one after the features', async () => {
    const feature = {
      ...FEATURE,
      geometry: { type: 'Point', coordinates: [-13358338.895, 4721671.573] },
    };
    const crs = { type: 'name', properties: { name: 'EPSG:3857' } };
    const content = gzipSync(JSON.stringify({ ...COLLECTION, features: [feature], crs }));

    const features = await readFeatures(await writeFixture('mercator.geojson.gz', content));

    expect(features).toMatchObject([{ geometry: { coordinates: [-120, 39] } }]);
  });

  it('leaves out features outside bbox', async () => {
    const fileName = await writeFixture('outside.geojson', COLLECTION_TEXT);

    expect(await readFeatures(fileName, [-121, 38, -120, 39])).toEqual([]);
  });

  it.each([
    ['cut-in-feature.geojson', COLLECTION_TEXT.slice(0, -20), /truncated/],
    ['cut-after-feature.geojson', COLLECTION_TEXT.slice(0, -2), /truncated/],
    ['cut.geojson.gz', gzipSync(COLLECTION_TEXT).subarray(0, -12), /truncated/],
    ['empty.geojson', '', /truncated/],
    ['latin1.geojson', Buffer.from(COLLECTION_TEXT, 'latin1'), /utf-8/],
    ['error-response.geojson', '{"error":{"code":500}}', /not a GeoJSON FeatureCollection/],
    ['null-longitude.geojson', COLLECTION_TEXT.replace('-96', 'null'), /position \[null,23]/],
    ['undeclared-crs.geojson', COLLECTION_TEXT.replaceAll('-96', '479883'), /CRS/],
  ])('rejects %s', async (fileName, content, expectedMessage) => {
    await expect(readFeatures(await writeFixture(fileName, content))).rejects.toThrow(
      expectedMessage,
    );
  });
});

describe('createFeatureSplitter', () => {
  it('gives the same features wherever the chunks end', () => {
    const splitter = createFeatureSplitter();

    const featureTexts = [...COLLECTION_TEXT].flatMap((character) =>
      splitter.splitChunk(character),
    );

    expect(featureTexts).toEqual([JSON.stringify(FEATURE), JSON.stringify(FEATURE)]);
  });
});

describe('readVectorFeatures on binary formats', () => {
  it('reads a zipped shapefile in another projection', async () => {
    expect(await readFeatures('shapefile.zip')).toMatchObject([
      { properties: { unit_nm: 'Origin' }, geometry: FEATURE.geometry },
    ]);
  });

  it.each(['land.gpkg', 'land.gdb.zip'])('reads every layer of %s', async (fileName) => {
    const features = await readFeatures(fileName);

    expect(features.map(({ properties }) => properties.unit_nm).sort()).toEqual([
      'Circle',
      'Origin',
    ]);
  });

  it('turns the curves of a file geodatabase into many short edges', async () => {
    const [circle] = await readFeatures('land.gdb', [-97, 30, -95, 33]);

    expect((circle?.geometry as MultiPolygon).coordinates.flat(2).length).toBeGreaterThan(300);
  });

  it('rejects a truncated zip archive', async () => {
    const archive = zipSync(await readMembers('.', 'points.')).subarray(0, -40);

    await expect(readFeatures(await writeFixture('cut.zip', archive))).rejects.toThrow(/truncated/);
  });

  it('rejects a shapefile whose last record is cut off', async () => {
    const members = await readMembers('.', 'points.');
    const shapes = await readFile(path.join(directory, 'points.shp'));
    const archive = zipSync({ ...members, 'points.shp': shapes.subarray(0, -8) });

    await expect(readFeatures(await writeFixture('cut-shapes.zip', archive))).rejects.toThrow(
      /incomplete/,
    );
  });

  it('rejects a shapefile without its projection', async () => {
    const archive = zipSync(omit(await readMembers('.', 'points.'), ['points.prj']));

    await expect(readFeatures(await writeFixture('no-prj.zip', archive))).rejects.toThrow(
      /coordinate system/,
    );
  });
});
