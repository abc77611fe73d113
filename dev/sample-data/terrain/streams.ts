import { range } from 'es-toolkit';

import { CELL_COUNT, getCellCenter, getValue } from '../grid';
import { traceToSource } from '../gridSearch';
import { type Valley, VALLEYS } from '../layout/water';
import { smoothLine } from '../lines';
import type { PointKm } from '../sampleArea';
import type { Terrain } from './terrain';
import { listChannelCells } from './waterBodies';

/** About 0.5 km², a typical catchment for the head of a mapped mountain stream. */
const MIN_STREAM_AREA_CELLS = 520;
const MIN_STREAM_CELL_COUNT = 9;

export interface Stream {
  name?: string;
  kind: Valley['kind'];
  /** From source to mouth. */
  points: PointKm[];
}

/** The named streams and their tributaries. Each ends at a lake, another stream or the area's edge. */
export function traceStreams({
  downstreamCells,
  drainageAreas,
  elevationsM,
  lakeMask,
}: Terrain): Stream[] {
  const waterMask = lakeMask.slice();

  function traceStream(source: number, kind: Stream['kind'], name?: string): Stream[] {
    const path = traceToSource(downstreamCells, source);
    const mouthIndex = path.findIndex((cell) => waterMask[cell]);
    const cells = mouthIndex === -1 ? path : path.slice(0, mouthIndex + 1);
    if (cells.length < MIN_STREAM_CELL_COUNT) return [];
    for (const cell of cells) waterMask[cell] = 1;
    return [{ name, kind, points: smoothLine(cells.map(getCellCenter), 2) }];
  }

  /** A valley's course can begin in a lake, so its stream starts at the first cell that drains away. */
  function traceNamedStream(valley: Valley): Stream[] {
    for (const cell of listChannelCells(valley)) {
      const streams = traceStream(cell, valley.kind, valley.streamName);
      if (streams.length > 0) return streams;
    }
    return [];
  }

  const namedStreams = VALLEYS.flatMap(traceNamedStream);
  const streamCells = range(CELL_COUNT).filter(
    (cell) => getValue(drainageAreas, cell) >= MIN_STREAM_AREA_CELLS,
  );
  const highestFirst = streamCells.sort(
    (first, second) => getValue(elevationsM, second) - getValue(elevationsM, first),
  );
  return [...namedStreams, ...highestFirst.flatMap((cell) => traceStream(cell, 'stream'))];
}
