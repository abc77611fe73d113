import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { ColorScheme } from '../../design/colors';
import type { UnitSystem } from '../../units/length';
import type { MapPalette } from '../palette';

export interface StyleContext {
  scheme: ColorScheme;
  palette: MapPalette;
  units: UnitSystem;
}

type WithoutSource<Layer> = Layer extends { source: string } ? Omit<Layer, 'source'> : never;

/** A layer that is repeated for each tile set, which supplies its source. */
export type TileLayer = WithoutSource<LayerSpecification>;
