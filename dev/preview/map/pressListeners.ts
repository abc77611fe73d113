import type { MapViewProps } from '@lodgepole/mobile/lib/platform/mapView';
import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

const LONG_PRESS_DURATION_MS = 500;

/** maplibre-gl has no long press, so it is timed here. A long press is not also a press. */
export function addPressListeners(
  map: MapLibreMap,
  { onPress, onLongPress }: Pick<MapViewProps, 'onPress' | 'onLongPress'>,
): void {
  let timer: number | undefined;
  let isLongPress = false;

  function cancelTimer(): void {
    window.clearTimeout(timer);
  }

  function startTimer({ point }: MapMouseEvent | MapTouchEvent): void {
    cancelTimer();
    isLongPress = false;
    timer = window.setTimeout(() => {
      isLongPress = true;
      onLongPress(point);
    }, LONG_PRESS_DURATION_MS);
  }

  map.on('mousedown', startTimer);
  map.on('touchstart', startTimer);
  for (const eventName of [
    'mouseup',
    'mouseout',
    'touchend',
    'touchcancel',
    'movestart',
    'remove',
  ]) {
    map.on(eventName, cancelTimer);
  }
  map.on('click', ({ point }) => {
    if (!isLongPress) onPress(point);
  });
}
