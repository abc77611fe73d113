import { intersectBboxes } from '../geo/bbox';
import type { Bbox } from '../geo/coordinates';
import { toRadians } from '../geo/distance';
import { expandToTiles, fromTilePoint, toTilePoint } from '../geo/tiles';
import { isBboxCovered } from '../regions/coverage';
import { type Camera, type MapSize, NO_PADDING } from './camera';
import { WORLD_SIZE } from './projection';
import { BASEMAP_SOURCE } from './tileSources';
import { getViewport } from './viewport';

function isRegionEdgeInView(camera: Camera, size: MapSize, regionBounds: Bbox): boolean {
  if (camera.zoom < BASEMAP_SOURCE.minZoom) return false;
  const tileZoom = Math.min(Math.floor(camera.zoom), BASEMAP_SOURCE.maxZoom);
  const drawnBbox = expandToTiles(regionBounds, tileZoom);
  const { bbox } = getViewport(camera, { size, padding: NO_PADDING });
  return intersectBboxes(bbox, drawnBbox) !== null && !isBboxCovered(bbox, [drawnBbox]);
}

/** The nearest camera at which MapLibre's rounding moves raster tiles by zero. */
function alignToPixelGrid(camera: Camera, size: MapSize): Camera {
  // The middle of a view with an odd width or height lies between two points.
  const halfPointX = (Math.ceil(size.width) % 2) / 2;
  const halfPointY = (Math.ceil(size.height) % 2) / 2;
  const angleRad = toRadians(-camera.bearingDeg);
  const offsetX = Math.cos(angleRad) * halfPointX + Math.sin(angleRad) * halfPointY;
  const offsetY = Math.cos(angleRad) * halfPointY + Math.sin(angleRad) * halfPointX;

  const { x, y } = toTilePoint(camera.center, camera.zoom);
  const center = fromTilePoint({
    z: camera.zoom,
    x: (Math.round(x * WORLD_SIZE + offsetX) - offsetX) / WORLD_SIZE,
    y: (Math.round(y * WORLD_SIZE + offsetY) - offsetY) / WORLD_SIZE,
  });
  return { ...camera, center };
}

/**
 * Both MapLibre renderers round the position of raster tiles to whole points, but not that of
 * vector tiles. At a region's edge, the difference shows as a line of missing or doubled hillshade.
 * Returns `camera` itself when no edge is in view, else a camera up to half a point away.
 */
export function hideRegionSeams(camera: Camera, size: MapSize, regionBounds: Bbox[]): Camera {
  const hasEdgeInView = regionBounds.some((bounds) => isRegionEdgeInView(camera, size, bounds));
  return hasEdgeInView ? alignToPixelGrid(camera, size) : camera;
}
