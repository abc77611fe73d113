import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { UnitSystem } from '../../units/length';
import type { MapPalette } from '../palette';

type ZoomStop = [zoom: number, value: number | string | ExpressionSpecification];

export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

export function interpolateByZoom(...stops: ZoomStop[]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}

export function isOneOf(property: string, values: string[]): ExpressionSpecification {
  return ['match', ['get', property], values, true, false];
}

export function buildTextPaint(
  color: string,
  palette: MapPalette,
): SymbolLayerSpecification['paint'] {
  return {
    'text-color': color,
    'text-halo-color': palette.halo,
    'text-halo-width': 1.25,
  };
}

/** Greener in distant views, whose tiles omit all but the largest forests. */
export function getGroundColor(palette: MapPalette): ExpressionSpecification {
  return interpolateByZoom([10, palette.distantGround], [13, palette.ground]);
}

/** `elevation` is in feet or meters, according to `units`. */
export function formatElevationText(
  elevation: ExpressionSpecification,
  units: UnitSystem,
): ExpressionSpecification {
  return [
    'concat',
    ['number-format', ['round', elevation], { locale: 'en-US' }],
    units === 'imperial' ? ' ft' : ' m',
  ];
}
