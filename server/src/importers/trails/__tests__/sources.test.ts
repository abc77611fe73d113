import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { describe, expect, it, onTestFinished } from 'vitest';

import { readNpsTrails } from '../sources/npsTrails';
import { readOsm } from '../sources/osm';
import type { SourceReader } from '../sources/sourceLine';
import { readUsfsTrails } from '../sources/usfsTrails';
import { readUsgsTrails } from '../sources/usgsTrails';
import { buildGeoJson, buildLineFeature, parseGridLine } from './support/grid';
import { buildOsmFile, type OsmFixture } from './support/osmFile';

const ONE_MILE = '0,0 0,1609.344';

async function readContent(
  read: SourceReader,
  fileName: string,
  content: string | Uint8Array,
  bbox: Bbox | null = null,
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'lodgepole-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, fileName), content);
  const features = [];
  for await (const feature of read(path.join(directory, fileName), bbox)) features.push(feature);
  return features;
}

function readRecord(read: SourceReader, properties: object) {
  return readContent(
    read,
    'trails.geojson',
    buildGeoJson([buildLineFeature(properties, ONE_MILE)]),
  );
}

function readWay(
  tags: OsmFixture['tags'],
  positions: OsmFixture['positions'] = parseGridLine(ONE_MILE),
) {
  return readContent(readOsm, 'area.osm.pbf', buildOsmFile([{ tags, positions }]));
}

describe('readUsfsTrails', () => {
  it.each([
    { TRAIL_NAME: 'MT. TALLAC', TRAIL_NO: '17E33', ALLOWED_TE: '21' },
    { trail_name: 'MT. TALLAC', trail_no: '17E33', allowed_terra_use: '54321' },
    { TRAIL_NAME: 'MT. TALLAC', TRAIL_NO: '17E33', ALLOWED_TE: 'N/A' },
    { TRAIL_NAME: 'MT. TALLAC', TRAIL_NO: '17E33', ALLOWED_TE: '' },
  ])('reads %j', async (properties) => {
    expect(await readRecord(readUsfsTrails, properties)).toMatchObject([
      { name: 'Mount Tallac Trail', trailNumber: '17E33' },
    ]);
  });

  it.each([
    { TRAIL_NAME: 'PINE', ALLOWED_TE: '54' },
    { TRAIL_NAME: 'PINE', TRAIL_SURF: 'SNOW' },
    { trail_name: 'PINE', trail_type: 'WATER' },
    { TRAIL_NAME: 'PINE SNOMO', ALLOWED_TE: 'N/A' },
  ])('leaves out %j', async (properties) => {
    expect(await readRecord(readUsfsTrails, properties)).toEqual([]);
  });

  it('keeps a line whose name is null', async () => {
    expect(await readRecord(readUsfsTrails, { TRAIL_NAME: null })).toMatchObject([{ name: null }]);
  });

  it('reads each part of a MultiLineString as a line', async () => {
    const coordinates = [parseGridLine('0,0 0,100'), parseGridLine('0,900 0,1000')];
    const geometry = { type: 'MultiLineString', coordinates };
    const content = buildGeoJson([
      { type: 'Feature', properties: { TRAIL_NAME: 'PINE' }, geometry },
    ]);

    const lines = await readContent(readUsfsTrails, 'trails.geojson', content);

    expect(lines.map(({ positions }) => positions)).toEqual(coordinates);
  });

  it('rejects the file of another publisher', async () => {
    await expect(readRecord(readUsfsTrails, { TRLNAME: 'Mist Trail' })).rejects.toThrow(
      'no feature is a line with a field named trail_name',
    );
  });
});

describe('readNpsTrails', () => {
  it.each(['Hiker/Pedestrian|Snowmobile', 'Unknown', 'Non-Motorized', 'Pack and Saddle', ''])(
    'reads a trail whose use is "%s"',
    async (TRLUSE) => {
      expect(await readRecord(readNpsTrails, { TRLNAME: 'Snow Creek', TRLUSE })).toMatchObject([
        { name: 'Snow Creek Trail' },
      ]);
    },
  );

  it.each([
    { TRLUSE: 'Motorized' },
    { TRLUSE: 'Non-Motorized Watercraft' },
    { TRLUSE: 'Snowshoe|Cross-Country Ski' },
    { TRLSURFACE: 'Water' },
    { TRLSTATUS: 'Decommissioned' },
    { OPENTOPUBL: 'No' },
    { TRLNAME: 'concrete sidewalk', TRLUSE: 'Hike' },
  ])('leaves out %j', async (properties) => {
    expect(await readRecord(readNpsTrails, { TRLNAME: 'Pine', ...properties })).toEqual([]);
  });
});

describe('readUsgsTrails', () => {
  it('scales a simplified line to its surveyed length', async () => {
    expect(await readRecord(readUsgsTrails, { name: 'Pine', lengthmiles: 1.2 })).toMatchObject([
      { lengthFactor: expect.closeTo(1.2) },
    ]);
  });

  it('ignores a surveyed length that cannot be that of the line', async () => {
    expect(await readRecord(readUsgsTrails, { name: 'Pine', lengthmiles: 86 })).toMatchObject([
      { lengthFactor: 1 },
    ]);
  });

  it.each([{ hikerpedestrian: 'N' }, { trailtype: 'Water Trail' }, { name: 'Pine (Private)' }])(
    'leaves out %j',
    async (properties) => {
      expect(await readRecord(readUsgsTrails, { name: 'Pine', ...properties })).toEqual([]);
    },
  );
});

describe('readOsm', () => {
  const PATH = { tags: { highway: 'path' }, positions: parseGridLine(ONE_MILE) };

  it('reads a path with its name and number', async () => {
    expect(await readWay({ highway: 'path', name: 'Bayview Trail', ref: '17E04' })).toMatchObject([
      { kind: 'path', name: 'Bayview Trail', trailNumber: '17E04' },
    ]);
  });

  it.each<OsmFixture['tags']>([
    { highway: 'footway', footway: 'sidewalk' },
    { highway: 'path', access: 'private' },
    { highway: 'path', foot: 'no' },
    { highway: 'path', surface: 'snow' },
    { highway: 'track', name: 'Castle Valley OHV Trail' },
    { highway: 'motorway' },
    { highway: 'residential', access: 'private' },
    { highway: 'service', service: 'driveway' },
  ])('leaves out %j', async (tags) => {
    expect(await readWay(tags)).toEqual([]);
  });

  it('keeps a private way that is open on foot', async () => {
    expect(await readWay({ highway: 'track', access: 'private', foot: 'yes' })).toHaveLength(1);
  });

  it.each([
    { highway: 'track', name: 'Frog Lake Road', kind: 'track' },
    { highway: 'path', name: 'Snake Dike Approach', kind: 'scramble' },
  ])('reads $name as a $kind without a trail name', async ({ highway, name, kind }) => {
    expect(await readWay({ highway, name })).toMatchObject([{ kind, name: null }]);
  });

  it.each<[OsmFixture['tags'], string]>([
    [{ highway: 'tertiary' }, 'road'],
    [{ highway: 'service' }, 'service_road'],
    [{ amenity: 'parking' }, 'parking'],
  ])('reads the way %j as %s access', async (tags, kind) => {
    expect(await readWay(tags)).toMatchObject([{ type: 'access', kind }]);
  });

  it('reads a trailhead node', async () => {
    expect(await readWay({ highway: 'trailhead' }, [[-120, 38]])).toEqual([
      { type: 'access', kind: 'trailhead', positions: [[-120, 38]] },
    ]);
  });

  it('splits a way at a node that the extract lacks', async () => {
    const positions = [...parseGridLine('0,0 0,100'), null, ...parseGridLine('0,900 0,1000')];

    expect(await readWay({ highway: 'path' }, positions)).toHaveLength(2);
  });

  it('leaves out a way outside bbox', async () => {
    expect(await readContent(readOsm, 'area.osm.pbf', buildOsmFile([PATH]), [0, 0, 1, 1])).toEqual(
      [],
    );
  });

  it.each([
    { problem: 'empty', content: '' },
    { problem: 'truncated', content: buildOsmFile([PATH]).subarray(0, -5) },
    { problem: 'not OSM PBF', content: '<?xml version="1.0"?><osm></osm>' },
    { problem: 'not valid OSM PBF', content: buildOsmFile([PATH]).fill(0, 30) },
  ])('rejects a file that is $problem', async ({ problem, content }) => {
    await expect(readContent(readOsm, 'area.osm.pbf', content)).rejects.toThrow(problem);
  });
});
