import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { GeoJSON } from 'geojson';

type WithoutSource<Layer> = Layer extends unknown ? Omit<Layer, 'source' | 'source-layer'> : never;

export type OverlayLayer = WithoutSource<
  Extract<LayerSpecification, { type: 'fill' | 'line' | 'circle' | 'symbol' }>
>;

/**
 * GeoJSON drawn over the map style, in list order. Changing an overlay does not reload the style,
 * and a map view sends `data` to the renderer only when its identity changes. Overlay IDs and
 * layer IDs must be unique in one map.
 */
export interface MapOverlay {
  id: string;
  data: GeoJSON;
  layers: OverlayLayer[];
  /** Layers on sources of the map style, for example to highlight a feature of its tiles. */
  tileLayers?: LayerSpecification[];
}

/** An invisible layer of the style, directly below its labels. */
export const LABEL_ANCHOR_LAYER_ID = 'label-anchor';

/** Lines and fills go below the style's labels. Markers, which get no ID, go on top. */
export function getBeforeLayerId({ type }: Pick<LayerSpecification, 'type'>): string | undefined {
  return type === 'line' || type === 'fill' ? LABEL_ANCHOR_LAYER_ID : undefined;
}
