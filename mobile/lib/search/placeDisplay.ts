import type { Place } from '@lodgepole/core/api/search';
import { STATE_NAMES_BY_CODE } from '@lodgepole/core/geo/states';
import type { CameraTarget } from '@lodgepole/core/map/camera';
import { PLACE_KIND_LABELS, type PlaceKind } from '@lodgepole/core/places/placeKinds';
import { formatElevation, type UnitSystem } from '@lodgepole/core/units/length';
import { compact } from 'es-toolkit';

const DEFAULT_PLACE_ZOOM = 12.5;

/** Kinds that are wider than the default view, or whose trails start outside it. */
const ZOOMS_BY_KIND: Partial<Record<PlaceKind, number>> = {
  town: 11.5,
  range: 9,
  forest: 10,
  wilderness: 10,
};

export function getPlaceCameraTarget({ lat, lon, kind, bbox }: Place): CameraTarget {
  return bbox
    ? { bbox }
    : { center: { lat, lon }, zoom: ZOOMS_BY_KIND[kind] ?? DEFAULT_PLACE_ZOOM };
}

/** `Peak · 9,738 ft · California`. */
export function formatPlaceDetails({ kind, elevationM, state }: Place, units: UnitSystem): string {
  const hasElevation = elevationM !== null && (kind === 'peak' || kind === 'pass');
  return compact([
    PLACE_KIND_LABELS[kind],
    hasElevation && formatElevation(elevationM, units),
    state && STATE_NAMES_BY_CODE[state],
  ]).join(' · ');
}
