import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

import { type PointKm, toSamplePosition } from '../sampleArea';

export function toPointFeature(point: PointKm, properties: GeoJsonProperties): Feature {
  const coordinates = toSamplePosition(point);
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates } };
}

export function toLineFeature(points: PointKm[], properties: GeoJsonProperties): Feature {
  const coordinates = points.map(toSamplePosition);
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

/** Closes each of `rings`. */
export function toPolygonFeature(rings: PointKm[][], properties: GeoJsonProperties): Feature {
  const coordinates = rings.map((ring) => [...ring, ...ring.slice(0, 1)].map(toSamplePosition));
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates } };
}

export function toFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
