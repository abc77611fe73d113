import type { LatLon } from '@lodgepole/core/geo/coordinates';
import type { PlatformOSType } from 'react-native';

/** A link that opens Apple Maps on iOS, and the hiker's default maps app on Android. */
export function getDirectionsUrl({ lat, lon }: LatLon, platform: PlatformOSType): string {
  const coordinates = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${coordinates}`
    : `geo:${coordinates}?q=${coordinates}`;
}
