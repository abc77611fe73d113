import { NO_PADDING } from '@lodgepole/core/map/camera';
import { hideRegionSeams } from '@lodgepole/core/map/regionSeams';
import { expect, it, vi } from 'vitest';

import { createCameraController } from '../cameraController';

const TAHOE = { lat: 39, lon: -120 };
const YOSEMITE = { lat: 37.7, lon: -119.6 };
const TAHOE_REGION_BOUNDS = [-120.1, 39, -120, 39.05];
const SIZE = { width: 400, height: 800 };

function createReadyController() {
  const controller = createCameraController({ center: TAHOE, zoom: 12 });
  const setCamera = vi.fn();
  controller.setSize(SIZE);
  controller.attachView({ setCamera });
  setCamera.mockClear();
  return { controller, setCamera };
}

it('applies a move that was requested before the view was ready', () => {
  const controller = createCameraController({ center: TAHOE, zoom: 12 });
  const setCamera = vi.fn();
  controller.moveCamera({ center: YOSEMITE, zoom: 14 });

  controller.setSize(SIZE);
  controller.attachView({ setCamera });

  expect(setCamera).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ zoom: 14 }), 0);
});

it('frames the target again when the padding changes', () => {
  const { controller, setCamera } = createReadyController();

  controller.setPadding({ ...NO_PADDING, bottom: 300 });

  expect(setCamera.mock.lastCall[0].center.lat).toBeLessThan(TAHOE.lat);
});

it('leaves the camera alone on a padding change after a gesture', () => {
  const { controller, setCamera } = createReadyController();
  controller.trackCamera({ center: YOSEMITE, zoom: 10, bearingDeg: 0 }, true);

  controller.setPadding({ ...NO_PADDING, bottom: 300 });

  expect(setCamera).not.toHaveBeenCalled();
});

it.each([
  { source: 'a gesture', isUserGesture: true, expectedZoom: 9 },
  { source: 'an unfinished animation', isUserGesture: false, expectedZoom: 12 },
])('moves at z$expectedZoom after $source reported z9', ({ isUserGesture, expectedZoom }) => {
  const { controller, setCamera } = createReadyController();
  controller.trackCamera({ center: TAHOE, zoom: 9, bearingDeg: 0 }, isUserGesture);

  controller.moveCamera({ center: YOSEMITE });

  expect(setCamera.mock.lastCall[0].zoom).toBe(expectedZoom);
});

it('keeps its size while the screen is hidden', () => {
  const { controller } = createReadyController();

  controller.setSize({ width: 0, height: 0 });

  expect(controller.store.getState().size).toEqual(SIZE);
});

it('aligns the camera when a gesture ends at the edge of a region', () => {
  const { controller, setCamera } = createReadyController();
  const camera = { center: TAHOE, zoom: 11.3, bearingDeg: 0 };
  controller.setRegionBounds([TAHOE_REGION_BOUNDS]);
  controller.trackCamera(camera, true);

  controller.endGesture();

  expect(setCamera).toHaveBeenCalledExactlyOnceWith(
    hideRegionSeams(camera, SIZE, [TAHOE_REGION_BOUNDS]),
    0,
  );
});

it('sets no camera when a gesture ends away from every region', () => {
  const { controller, setCamera } = createReadyController();
  controller.setRegionBounds([TAHOE_REGION_BOUNDS]);
  controller.trackCamera({ center: YOSEMITE, zoom: 11.3, bearingDeg: 0 }, true);

  controller.endGesture();

  expect(setCamera).not.toHaveBeenCalled();
});

it('does not interrupt a move that started before the end of a gesture', () => {
  const { controller, setCamera } = createReadyController();
  controller.setRegionBounds([TAHOE_REGION_BOUNDS]);
  controller.trackCamera({ center: TAHOE, zoom: 11.3, bearingDeg: 0 }, true);
  controller.moveCamera({ center: YOSEMITE });

  controller.endGesture();

  expect(setCamera).toHaveBeenCalledOnce();
});
