import { FitWriter } from '@markw65/fit-file-writer';
import { zip } from 'es-toolkit';
import { strToU8 } from 'fflate';

import { toPosition } from '../geo/coordinates';
import { toRadians } from '../geo/distance';
import { measureLine } from '../geo/measuredLine';
import type { GpxPoint } from '../gpx/gpxPath';

/** A FIT field holds 255 bytes, including the string's terminator. */
const MAX_NAME_BYTE_COUNT = 254;

/** Course records need timestamps, from which a watch paces its virtual partner. */
const COURSE_SPEED_M_PER_S = 1;

/** FIT strings are UTF-8, and `FitWriter` writes one byte per character, so it gets a byte string. */
function encodeName(name: string): string {
  const characters = Array.from(name).slice(0, MAX_NAME_BYTE_COUNT);
  while (strToU8(characters.join('')).length > MAX_NAME_BYTE_COUNT) characters.pop();
  return String.fromCharCode(...strToU8(characters.join('')));
}

export function encodeFitCourse(
  name: string,
  points: GpxPoint[],
  createdAt: Date,
): Uint8Array<ArrayBuffer> {
  const [start] = points;
  const end = points.at(-1);
  if (!start || !end) throw new RangeError('points must not be empty');

  const writer = new FitWriter({ noCompressedTimestamps: true });
  const toSemicircles = (angleDeg: number): number => writer.latlng(toRadians(angleDeg));
  const { distancesM, lengthM } = measureLine(points.map(toPosition));
  const startTime = writer.time(createdAt);
  const getTimestamp = (distanceM: number): number =>
    startTime + Math.round(distanceM / COURSE_SPEED_M_PER_S);
  const endTime = getTimestamp(lengthM);

  writer.writeMessage('file_id', {
    type: 'course',
    manufacturer: 'development',
    product: 0,
    serial_number: startTime,
    time_created: startTime,
  });
  writer.writeMessage('course', { name: encodeName(name), sport: 'hiking' });
  writer.writeMessage('lap', {
    timestamp: startTime,
    start_time: startTime,
    total_elapsed_time: endTime - startTime,
    total_timer_time: endTime - startTime,
    total_distance: lengthM,
    start_position_lat: toSemicircles(start.lat),
    start_position_long: toSemicircles(start.lon),
    end_position_lat: toSemicircles(end.lat),
    end_position_long: toSemicircles(end.lon),
  });
  writer.writeMessage('event', { timestamp: startTime, event: 'timer', event_type: 'start' });
  for (const [{ lat, lon, elevationM }, distanceM] of zip(points, distancesM)) {
    writer.writeMessage('record', {
      timestamp: getTimestamp(distanceM),
      position_lat: toSemicircles(lat),
      position_long: toSemicircles(lon),
      distance: distanceM,
      ...(elevationM !== null && { altitude: elevationM }),
    });
  }
  writer.writeMessage('event', {
    timestamp: endTime,
    event: 'timer',
    event_type: 'stop_disable_all',
  });

  const { buffer, byteOffset, byteLength } = writer.finish();
  return new Uint8Array(buffer, byteOffset, byteLength).slice();
}
