import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { ColorScheme } from '../../design/colors';
import { LABEL_ANCHOR_LAYER_ID } from '../overlay';
import { MAP_PALETTES } from '../palette';

export type MapStyle = StyleSpecification;

export function buildMapStyle({ scheme }: { scheme: ColorScheme }): MapStyle {
  return {
    version: 8,
    sources: {},
    layers: [
      {
        id: 'ground',
        type: 'background',
        paint: { 'background-color': MAP_PALETTES[scheme].ground },
      },
      { id: LABEL_ANCHOR_LAYER_ID, type: 'background', layout: { visibility: 'none' } },
    ],
  };
}

/** The IDs that the layer `name` has in `mapStyle`: one for each tile set. */
export function findLayerIds(mapStyle: MapStyle, name: string): string[] {
  return mapStyle.layers.map(({ id }) => id).filter((id) => id.startsWith(`${name}@`));
}
