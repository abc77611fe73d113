import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { GeoJSON } from 'geojson';

type WithoutSource<Layer> = Layer extends unknown ? Omit<Layer, 'source' | 'source-layer'> : never;

export type OverlayLayer = WithoutSource<
  Extract<LayerSpecification, { type: 'fill' | 'line' | 'circle' | 'symbol' }>
>;

/**
 * GeoJSON drawn over the map style, in list order. Changing an overlay does not reload the style,
 * and a map view sends `data` to the renderer only when its identity changes.
 */
export interface MapOverlay {
  id: string;
  data: GeoJSON;
  layers: OverlayLayer[];
}
