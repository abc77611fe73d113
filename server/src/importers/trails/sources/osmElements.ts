import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline, type TransformCallback } from 'node:stream';

import { noop } from 'es-toolkit';
import { OSMTransform } from 'osm-pbf-parser-node';

export type OsmTags = Partial<Record<string, string>>;

interface OsmWay {
  type: 'way';
  refs: number[];
  tags?: OsmTags;
}

interface OsmNode {
  type: 'node';
  id: number;
  lon: number;
  lat: number;
  tags?: OsmTags;
}

/** The file header has no `type`. */
type OsmElement = OsmNode | OsmWay | { type?: 'relation' };

/** OSMTransform throws from its stream callbacks, which would end the process. */
class OsmParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(new Error('the file is not valid OSM PBF', { cause: error }));
    }
  }

  override _flush(callback: TransformCallback): void {
    try {
      super._flush(callback);
    } catch (error) {
      callback(new Error('the file is truncated or is not OSM PBF', { cause: error }));
    }
  }
}

/** Streams the blocks of an .osm.pbf file. Throws if the file is empty or corrupt. */
export async function* readOsmBlocks(filePath: string): AsyncGenerator<OsmElement[]> {
  if ((await stat(filePath)).size === 0) throw new Error('the file is empty');
  // An error of either stream reaches the iterator, so the callback has nothing to do.
  yield* pipeline(createReadStream(filePath), new OsmParser(), noop) as AsyncIterable<OsmElement[]>;
}
