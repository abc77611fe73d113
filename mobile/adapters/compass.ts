import { normalizeBearingDeg } from '@lodgepole/core/geo/bearing';
import { watchHeadingAsync } from 'expo-location';

import type { CompassService } from '../lib/platform/compass';

export const nativeCompass: CompassService = {
  watchHeading(listener) {
    // -1 means unknown. On Android, a westerly declination also gives valid negative headings.
    const pendingSubscription = watchHeadingAsync(({ trueHeading }) =>
      listener(trueHeading === -1 ? null : normalizeBearingDeg(trueHeading)),
    ).catch((error: unknown) => {
      console.warn('Heading updates are unavailable', error);
      return null;
    });
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },
};
