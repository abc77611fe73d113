import type { LatLon } from '../geo/coordinates';
import { EARTH_RADIUS_M, toRadians } from '../geo/distance';
import { fromTilePoint, toTilePoint } from '../geo/tiles';
import type { Camera, MapSize, ScreenPoint } from './camera';

/** Width of the world at zoom 0, in points, in both MapLibre renderers. */
export const WORLD_SIZE = 512;

function rotatePoint({ x, y }: ScreenPoint, angleDeg: number): ScreenPoint {
  const cosine = Math.cos(toRadians(angleDeg));
  const sine = Math.sin(toRadians(angleDeg));
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Exact because the map is never pitched. */
export function projectCoordinate(coordinate: LatLon, camera: Camera, size: MapSize): ScreenPoint {
  const point = toTilePoint(coordinate, camera.zoom);
  const center = toTilePoint(camera.center, camera.zoom);
  const offset = rotatePoint({ x: point.x - center.x, y: point.y - center.y }, -camera.bearingDeg);
  return { x: size.width / 2 + offset.x * WORLD_SIZE, y: size.height / 2 + offset.y * WORLD_SIZE };
}

/** The inverse of `projectCoordinate`. Across the antimeridian, `lon` continues past ±180. */
export function unprojectPoint({ x, y }: ScreenPoint, camera: Camera, size: MapSize): LatLon {
  const center = toTilePoint(camera.center, camera.zoom);
  const offset = rotatePoint({ x: x - size.width / 2, y: y - size.height / 2 }, camera.bearingDeg);
  return fromTilePoint({
    z: camera.zoom,
    x: center.x + offset.x / WORLD_SIZE,
    y: center.y + offset.y / WORLD_SIZE,
  });
}

/** Brings `lon` into the range -180 to 180. */
export function wrapCoordinate({ lat, lon }: LatLon): LatLon {
  return { lat, lon: lon - 360 * Math.round(lon / 360) };
}

export function getMetersPerPoint(lat: number, zoom: number): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(lat))) / (WORLD_SIZE * 2 ** zoom);
}
