import { expandBbox } from '@lodgepole/core/geo/bbox';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { isBboxCovered } from '@lodgepole/core/regions/coverage';

import { type Services, useServices } from '../services';
import { DEFAULT_REGION_NAME, type OfflineRegion } from './region';
import { addRegion } from './regionActions';
import { requireRegionSlot } from './regionNavigation';
import { listRegions, useRegions } from './regionStore';
import { type DownloadPreview, useDownloadPreview } from './useDownloadPreview';

/** About an hour's walk, so that a wrong turn or a side trip stays on the map. */
const MARGIN_M = 3000;

export interface MapArea {
  /** Defaults to the name that the server suggests. */
  name?: string;
  /** Of the hike itself. The saved region adds a margin. */
  bbox: Bbox;
}

export type SaveMapState =
  | { kind: 'saved' }
  | { kind: 'downloading'; region: OfflineRegion }
  | { kind: 'unsaved'; preview: DownloadPreview; save: () => void };

function findCoveringRegion(regions: OfflineRegion[], bbox: Bbox): OfflineRegion | undefined {
  return regions.find((region) => isBboxCovered(bbox, [region.bbox]));
}

function saveMap(services: Services, name: string, bbox: Bbox): void {
  // A double tap must not take two slots.
  if (findCoveringRegion(listRegions(services), bbox)) return;
  requireRegionSlot(services, () => {
    if (addRegion(services, { name, bbox: expandBbox(bbox, MARGIN_M) }))
      services.haptics.playEffect('success');
  });
}

export function useSaveMap(area: MapArea): SaveMapState {
  const services = useServices();
  const regions = useRegions();
  const isSaved = isBboxCovered(
    area.bbox,
    regions.flatMap(({ pack }) => (pack ? [pack.bounds] : [])),
  );
  const region = findCoveringRegion(regions, area.bbox);
  const preview = useDownloadPreview(isSaved || region ? null : expandBbox(area.bbox, MARGIN_M));

  if (isSaved) return { kind: 'saved' };
  if (region) return { kind: 'downloading', region };
  const name = area.name ?? preview.estimate?.suggestedName ?? DEFAULT_REGION_NAME;
  return { kind: 'unsaved', preview, save: () => saveMap(services, name, area.bbox) };
}
