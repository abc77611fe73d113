import type { Place } from '@lodgepole/core/api/search';
import type { TrailSort, TrailSummary } from '@lodgepole/core/api/trails';
import { getBbox, getBboxCenter, intersectBboxes } from '@lodgepole/core/geo/bbox';
import type { Bbox, LatLon } from '@lodgepole/core/geo/coordinates';
import { type CameraTarget, CONTINENTAL_US_BBOX, type Viewport } from '@lodgepole/core/map/camera';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { createStore, useStore } from 'zustand';

import { getPlaceCameraTarget } from '../search/placeDisplay';
import { type Services, useServices } from '../services';
import { EMPTY_FILTER_SELECTION, type FilterSelection } from './trailFilters';

/** Shows the trails within a short walk. */
const LOCATION_ZOOM = 13;
/** The opening view keeps about a mile of terrain around the hiker. */
const OPENING_MARGIN_DEG = 0.012;
/** A trail that reaches further from the hiker would make the opening view too coarse. */
const MAX_OPENING_REACH_M = 40_000;

interface ExploreState {
  /**
   * The point whose nearest trails are listed, or null before the map has left the US overview.
   * Framing a card's trail leaves it alone, so that swiping never reorders the cards.
   */
  center: LatLon | null;
  /** The map moves whenever this object is replaced. */
  cameraTarget: CameraTarget;
  /** True from the first location fix until anything else moves the map. */
  isOpeningView: boolean;
  /** Null selects the first card. */
  selectedTrailId: string | null;
  /** Listed first, whatever its distance and the filters. */
  pinnedTrailId: string | null;
  place: Place | null;
  /** The saved region whose outline is drawn. */
  shownRegionId: string | null;
  filterSelection: FilterSelection;
  sort: TrailSort;
}

interface ExploreActions {
  /** Leaves the US overview for `location`. Does nothing once the map has been moved. */
  openAtLocation: (location: LatLon) => void;
  /** Widens the opening view to hold `trail`, once. */
  frameOpeningTrail: (trail: TrailSummary) => void;
  showLocation: (location: LatLon) => void;
  showPlace: (place: Place) => void;
  clearPlace: () => void;
  showRegion: (regionId: string, bbox: Bbox) => void;
  /** Frames a trail from anywhere in the catalog, and lists the trails around it. */
  showTrail: (trail: TrailSummary) => void;
  /** Selects and frames the trail of a card. */
  selectCard: (trail: TrailSummary) => void;
  /** Selects a trail that was tapped on the map. */
  selectLine: (trailId: string, options: { hasCard: boolean }) => void;
  /** Follows a pan or zoom by the hiker. A chosen trail stays selected while it is in view. */
  followViewport: (viewport: Viewport, selectedTrail: TrailSummary | null) => void;
  setFilterSelection: (filterSelection: FilterSelection) => void;
  setSort: (sort: TrailSort) => void;
}

const NO_SELECTION = { selectedTrailId: null, pinnedTrailId: null, isOpeningView: false };

function getOpeningTarget({ lat, lon }: LatLon, trail: TrailSummary): CameraTarget {
  const [west, south, east, north] = trail.bbox;
  return {
    bbox: getBbox([
      [west, south],
      [east, north],
      [lon - OPENING_MARGIN_DEG, lat - OPENING_MARGIN_DEG],
      [lon + OPENING_MARGIN_DEG, lat + OPENING_MARGIN_DEG],
    ]),
  };
}

/** What the Map shows. It lives outside the screen, because Search and other screens set it. */
export const getExploreStore = memoizeWeakly((_services: Services) =>
  createStore<ExploreState & ExploreActions>((set, get) => ({
    ...NO_SELECTION,
    center: null,
    cameraTarget: { bbox: CONTINENTAL_US_BBOX },
    place: null,
    shownRegionId: null,
    filterSelection: EMPTY_FILTER_SELECTION,
    sort: 'distance',

    openAtLocation(location) {
      if (get().center) return;
      get().showLocation(location);
      set({ isOpeningView: true });
    },

    frameOpeningTrail(trail) {
      const { center, isOpeningView, cameraTarget } = get();
      if (!center || !isOpeningView) return;
      const isInReach = (trail.distanceM ?? 0) + trail.lengthM <= MAX_OPENING_REACH_M;
      set({
        isOpeningView: false,
        cameraTarget: isInReach ? getOpeningTarget(center, trail) : cameraTarget,
      });
    },

    showLocation({ lat, lon }) {
      const center = { lat, lon };
      set({ ...NO_SELECTION, center, place: null, cameraTarget: { center, zoom: LOCATION_ZOOM } });
    },

    showPlace(place) {
      const center = { lat: place.lat, lon: place.lon };
      set({ ...NO_SELECTION, center, place, cameraTarget: getPlaceCameraTarget(place) });
    },

    showRegion(shownRegionId, bbox) {
      const center = getBboxCenter(bbox);
      set({ ...NO_SELECTION, center, place: null, shownRegionId, cameraTarget: { bbox } });
    },

    showTrail(trail) {
      set({ center: trail.centroid, pinnedTrailId: trail.id, place: null });
      get().selectCard(trail);
    },

    selectCard({ id, bbox }) {
      set({ selectedTrailId: id, cameraTarget: { bbox }, isOpeningView: false });
    },

    selectLine(trailId, { hasCard }) {
      set({ selectedTrailId: trailId, pinnedTrailId: hasCard ? get().pinnedTrailId : trailId });
    },

    followViewport({ center, bbox }, selectedTrail) {
      const isInView = selectedTrail !== null && intersectBboxes(selectedTrail.bbox, bbox) !== null;
      const trailId = isInView ? get().selectedTrailId : null;
      set({ center, selectedTrailId: trailId, pinnedTrailId: trailId, isOpeningView: false });
    },

    clearPlace: () => set({ place: null }),
    setFilterSelection: (filterSelection) => set({ ...NO_SELECTION, filterSelection }),
    setSort: (sort) => set({ ...NO_SELECTION, sort }),
  })),
);

export function useExplore<Value>(select: (store: ExploreState & ExploreActions) => Value): Value {
  return useStore(getExploreStore(useServices()), select);
}
