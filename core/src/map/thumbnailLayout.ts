import { getBbox } from '../geo/bbox';
import { type Position, toLatLon } from '../geo/coordinates';
import { simplifyLine } from '../geo/simplifyLine';
import { type Camera, type MapSize, NO_PADDING, type ScreenPoint } from './camera';
import { getMetersPerPoint, projectCoordinate } from './projection';
import { resolveCamera } from './viewport';

/** In points: too small to see, and it reduces a track of any length to a few dozen vertices. */
const SIMPLIFY_TOLERANCE = 0.4;

export interface ThumbnailLayout {
  camera: Camera;
  /** SVG path data. */
  path: string;
  start: ScreenPoint;
}

/** Fits `segments` into `size`. Returns null when they hold no position. */
export function layOutThumbnail(segments: Position[][], size: MapSize): ThumbnailLayout | null {
  const positions = segments.flat();
  if (!positions[0]) return null;

  const camera = resolveCamera({ bbox: getBbox(positions) }, { size, padding: NO_PADDING });
  const toleranceM = SIMPLIFY_TOLERANCE * getMetersPerPoint(camera.center.lat, camera.zoom);
  const projectPosition = (position: Position): ScreenPoint =>
    projectCoordinate(toLatLon(position), camera, size);
  const commands = segments.flatMap((segment) =>
    simplifyLine(segment, toleranceM)
      .map(projectPosition)
      .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`),
  );
  return { camera, path: commands.join(''), start: projectPosition(positions[0]) };
}
