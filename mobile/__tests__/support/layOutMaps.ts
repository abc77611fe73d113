import { fireEventAsync, screen } from '@testing-library/react-native';

export const MAP_SIZE = { width: 390, height: 700 };

/** Jest computes no layout, and a `TopoMap` mounts its view only once it has a size. */
export async function layOutMaps() {
  for (const map of await screen.findAllByTestId('topo-map')) {
    await fireEventAsync(map, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...MAP_SIZE } } });
  }
  await screen.findAllByTestId('map-view');
}
