import type { FeedId } from '../api/alerts';
import { METERS_PER_MILE } from '../units/length';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../units/time';

interface FeedDescription {
  /** What the feed covers, as it reads in a sentence. */
  subject: string;
  shortName: string;
  credit: string;
  license: string;
  /** The age of the last success beyond which the feed is stale: several missed runs of its job. */
  maxAgeMs: number;
}

export const FEED_DESCRIPTIONS: Record<FeedId, FeedDescription> = {
  nws: {
    subject: 'weather',
    shortName: 'NWS',
    credit: 'National Weather Service',
    license: 'US public domain',
    maxAgeMs: 15 * MS_PER_MINUTE,
  },
  wfigs: {
    subject: 'wildfires',
    shortName: 'NIFC',
    credit: 'National Interagency Fire Center',
    license: 'US public domain',
    maxAgeMs: MS_PER_HOUR,
  },
  hms: {
    subject: 'smoke',
    shortName: 'NOAA',
    credit: 'NOAA Hazard Mapping System',
    license: 'US public domain',
    maxAgeMs: 2 * MS_PER_HOUR,
  },
  airnow: {
    subject: 'air quality',
    shortName: 'AirNow',
    credit: 'EPA AirNow and its partner agencies',
    license: 'Preliminary data',
    maxAgeMs: 2 * MS_PER_HOUR,
  },
};

/** A perimeter is hours or days old, so a fire this close to a trail counts as well. */
export const FIRE_TRAIL_MARGIN_M = 5 * METERS_PER_MILE;
