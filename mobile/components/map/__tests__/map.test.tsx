import { describe, expect, it, jest } from '@jest/globals';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { layOutMaps } from '../../../__tests__/support/layOutMaps';
import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { getCatalogVersionStore } from '../../../lib/catalog/catalogVersion';
import { getInstallId } from '../../../lib/installId/installId';
import { MapThumbnail } from '../MapThumbnail';
import { TopoMap } from '../TopoMap';

const CAMERA = { center: { lat: 38.9, lon: -120.1 }, zoom: 12, bearingDeg: 0 };
const COMPASS_LABEL = 'Turn the map to face north';
const VERSION = {
  dataVersion: 'v1',
  trailCount: 1,
  credits: [{ kind: 'trails', credit: 'USDA Forest Service', license: 'US public domain' }],
};

async function createServicesWithCatalog() {
  const services = createTestServices();
  await getCatalogVersionStore(services).hydration;
  getCatalogVersionStore(services).setState({ version: VERSION });
  return services;
}

/** Returns the state getter of the fake map view. */
async function renderMap(props = {}, services = createTestServices()) {
  await renderWithServices(<TopoMap initialCamera={CAMERA} {...props} />, services);
  await layOutMaps();
  return services.mapView.store.getState;
}

describe('TopoMap', () => {
  it('draws the overview when the server has never been reached', async () => {
    const getMapState = await renderMap();

    expect(Object.keys(getMapState().props.mapStyle.sources)).toEqual(['overview']);
  });

  it('draws the tiles of the stored catalog version', async () => {
    const getMapState = await renderMap({}, await createServicesWithCatalog());

    expect(getMapState().props.mapStyle.sources['basemap@server'].tiles[0]).toContain('/tiles/v1/');
  });

  it('sends the install ID only to tile URLs of the API', async () => {
    const services = createTestServices();

    const getMapState = await renderMap({}, services);

    expect(getMapState().requestHeader).toEqual({
      urlPrefix: `${services.apiBaseUrl}/tiles/`,
      name: 'x-install-id',
      value: await getInstallId(services),
    });
  });

  it('reports a viewport that the hiker moved as a gesture', async () => {
    const onViewportChange = jest.fn();
    const getMapState = await renderMap({ onViewportChange });

    await act(async () => {
      getMapState().props.onCameraMove({ ...CAMERA, zoom: 11 }, true);
      getMapState().props.onCameraIdle({ ...CAMERA, zoom: 10 });
    });

    expect(onViewportChange).toHaveBeenLastCalledWith(expect.objectContaining({ zoom: 10 }), {
      isUserGesture: true,
    });
  });

  it('has no compass while it faces north', async () => {
    await renderMap();

    expect(screen.queryByLabelText(COMPASS_LABEL)).toBeNull();
  });

  it('turns to north when the compass is pressed', async () => {
    const getMapState = await renderMap({ initialCamera: { ...CAMERA, bearingDeg: 40 } });

    await fireEventAsync.press(screen.getByLabelText(COMPASS_LABEL));

    expect(getMapState().camera.bearingDeg).toBe(0);
  });

  it('opens the full credits from the short ones', async () => {
    await renderMap({}, await createServicesWithCatalog());

    await fireEventAsync.press(screen.getByText('USFS'));

    expect(screen.getByText('USDA Forest Service')).toBeOnTheScreen();
  });

  it('says so when its assets cannot be written', async () => {
    const services = createTestServices();
    jest.spyOn(services.files, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await renderWithServices(<TopoMap initialCamera={CAMERA} />, services);

    expect(await screen.findByText('Couldn’t set up the map')).toBeOnTheScreen();
  });
});

describe('MapThumbnail', () => {
  it('shares one snapshot between two thumbnails of the same line', async () => {
    const thumbnail = (
      <MapThumbnail
        positions={[
          [-120.1, 38.9],
          [-120.08, 38.92],
        ]}
        style={{}}
      />
    );
    const services = await renderWithServices(
      <>
        {thumbnail}
        {thumbnail}
      </>,
      await createServicesWithCatalog(),
    );
    const [first, second] = screen.getAllByTestId('map-thumbnail', { includeHiddenElements: true });
    const layoutEvent = { nativeEvent: { layout: { width: 80, height: 80 } } };

    await act(async () => {
      first.props.onLayout(layoutEvent);
      second.props.onLayout(layoutEvent);
    });

    await waitFor(() =>
      expect(screen.getAllByTestId('map-snapshot', { includeHiddenElements: true })).toHaveLength(
        2,
      ),
    );
    expect(services.mapView.store.getState().snapshotRequests).toHaveLength(1);
  });
});
