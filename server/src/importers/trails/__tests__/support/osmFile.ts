import { deflateSync } from 'node:zlib';

import type { Position } from '@lodgepole/core/geo/coordinates';
import Pbf from 'pbf';

/** A way, or a node if it has one position. A null position is a node that the file lacks. */
export interface OsmFixture {
  tags: Record<string, string>;
  positions: (Position | null)[];
}

function encodeMessage(write: (pbf: Pbf) => void) {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

/** An .osm.pbf file of one block. The field numbers are those of osmformat.proto. */
export function buildOsmFile(fixtures: OsmFixture[]) {
  const strings = ['', ...fixtures.flatMap(({ tags }) => Object.entries(tags).flat())];
  const writeTags = (pbf: Pbf, tags: OsmFixture['tags']) => {
    pbf.writePackedVarint(
      2,
      Object.keys(tags).map((key) => strings.indexOf(key)),
    );
    pbf.writePackedVarint(
      3,
      Object.values(tags).map((value) => strings.indexOf(value)),
    );
  };

  const group = new Pbf();
  let nextNodeId = 1;
  for (const { tags, positions } of fixtures) {
    const isWay = positions.length > 1;
    const nodeIdDeltas = positions.map((_position, index) => (index === 0 ? nextNodeId : 1));
    for (const position of positions) {
      const nodeId = nextNodeId++;
      if (!position) continue;
      const node = encodeMessage((pbf) => {
        pbf.writeSVarintField(1, nodeId);
        writeTags(pbf, isWay ? {} : tags);
        pbf.writeSVarintField(8, Math.round(position[1] * 1e7));
        pbf.writeSVarintField(9, Math.round(position[0] * 1e7));
      });
      group.writeBytesField(1, node);
    }
    const way = encodeMessage((pbf) => {
      writeTags(pbf, tags);
      pbf.writePackedSVarint(8, nodeIdDeltas);
    });
    if (isWay) group.writeBytesField(3, way);
  }

  const stringTable = encodeMessage((pbf) =>
    strings.forEach((text) => pbf.writeStringField(1, text)),
  );
  return encodeFileBlock(
    encodeMessage((pbf) => {
      pbf.writeBytesField(1, stringTable);
      pbf.writeBytesField(2, group.finish());
    }),
  );
}

function encodeFileBlock(block: Uint8Array) {
  const blob = encodeMessage((pbf) => pbf.writeBytesField(3, deflateSync(block)));
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, 'OSMData');
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}
