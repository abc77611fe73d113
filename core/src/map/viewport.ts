import { clamp } from 'es-toolkit';

import { getBbox } from '../geo/bbox';
import type { Bbox, Position } from '../geo/coordinates';
import { fromTilePoint, toTilePoint } from '../geo/tiles';
import {
  type Camera,
  type CameraTarget,
  type MapPadding,
  type MapSize,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  type ScreenPoint,
  type Viewport,
} from './camera';
import { unprojectPoint, WORLD_SIZE, wrapCoordinate } from './projection';

/** Shows a few miles around the center. */
const DEFAULT_ZOOM = 12;
/** A very short line, or a single point, keeps some terrain around it. */
const MAX_FIT_ZOOM = 15.5;
/** The share of the uncovered area that a fitted box spans, so that its markers stay inside. */
const FIT_FRACTION = 0.78;
/** Applies where the padding covers the whole view, as a fully open sheet does. */
const MIN_UNCOVERED_SIZE = 48;

export interface MapFrame {
  size: MapSize;
  padding: MapPadding;
}

function getUncoveredArea({ size, padding }: MapFrame): MapSize & { center: ScreenPoint } {
  const width = Math.max(size.width - padding.left - padding.right, MIN_UNCOVERED_SIZE);
  const height = Math.max(size.height - padding.top - padding.bottom, MIN_UNCOVERED_SIZE);
  return { width, height, center: { x: padding.left + width / 2, y: padding.top + height / 2 } };
}

function fitBbox([west, south, east, north]: Bbox, { width, height }: MapSize): Camera {
  const min = toTilePoint({ lat: north, lon: west }, 0);
  const max = toTilePoint({ lat: south, lon: east }, 0);
  const worldSize = FIT_FRACTION * Math.min(width / (max.x - min.x), height / (max.y - min.y));
  return {
    center: fromTilePoint({ z: 0, x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }),
    zoom: Math.min(Math.log2(worldSize / WORLD_SIZE), MAX_FIT_ZOOM),
    bearingDeg: 0,
  };
}

/** The camera that shows `target` in the middle of the uncovered part of `frame`. */
export function resolveCamera(target: CameraTarget, frame: MapFrame, current?: Camera): Camera {
  const area = getUncoveredArea(frame);
  const view = 'bbox' in target ? fitBbox(target.bbox, area) : target;
  const camera = {
    center: view.center,
    zoom: clamp(view.zoom ?? current?.zoom ?? DEFAULT_ZOOM, MIN_MAP_ZOOM, MAX_MAP_ZOOM),
    bearingDeg: view.bearingDeg ?? current?.bearingDeg ?? 0,
  };
  const { size } = frame;
  const mirroredCenter = { x: size.width - area.center.x, y: size.height - area.center.y };
  return { ...camera, center: wrapCoordinate(unprojectPoint(mirroredCenter, camera, size)) };
}

/** `bbox` ends at the antimeridian, on the side of `center`. */
export function getViewport(camera: Camera, frame: MapFrame): Viewport {
  const area = getUncoveredArea(frame);
  const center = wrapCoordinate(unprojectPoint(area.center, camera, frame.size));
  const corners = [
    { x: 0, y: 0 },
    { x: area.width, y: 0 },
    { x: 0, y: area.height },
    { x: area.width, y: area.height },
  ].map((corner): Position => {
    const { lat, lon } = unprojectPoint(corner, { ...camera, center }, area);
    return [clamp(lon, -180, 180), lat];
  });
  return { ...camera, center, bbox: getBbox(corners) };
}
