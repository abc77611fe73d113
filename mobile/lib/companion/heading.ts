import { getCompassDirection, normalizeBearingDeg } from '@lodgepole/core/geo/bearing';
import { capitalize } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { useServices } from '../services';

/** Whole degrees from true north, or null without a compass reading. */
export function useHeadingDeg(): number | null {
  const { compass } = useServices();
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);
  useEffect(
    () =>
      compass.watchHeading((reading) =>
        setHeadingDeg(reading === null ? null : Math.round(reading)),
      ),
    [compass],
  );
  return headingDeg;
}

/** `Northeast · 48°` */
export function formatHeading(headingDeg: number): string {
  return `${capitalize(getCompassDirection(headingDeg))} · ${normalizeBearingDeg(Math.round(headingDeg))}°`;
}
