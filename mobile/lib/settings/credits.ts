import { FEED_DESCRIPTIONS } from '@lodgepole/core/alerts/feeds';
import type { Credit } from '@lodgepole/core/api/version';
import { OVERVIEW_CREDITS } from '@lodgepole/core/map/credits';

export interface CreditGroup {
  title: string;
  credits: Pick<Credit, 'credit' | 'license'>[];
}

/** In the order shown. */
const GROUP_TITLES: Record<Credit['kind'], string> = {
  basemap: 'Map',
  trails: 'Trails',
  elevation: 'Elevation',
  places: 'Place names',
  land: 'Land ownership',
  photos: 'Photos',
  alerts: 'Alerts',
};

/** The sources that do not depend on the server's catalog. */
export const BUNDLED_CREDIT_GROUPS: CreditGroup[] = [
  {
    title: 'Weather, fire, smoke and air',
    credits: Object.values(FEED_DESCRIPTIONS),
  },
  { title: 'US overview map', credits: OVERVIEW_CREDITS },
  {
    title: 'Fonts and icons',
    credits: [
      { credit: 'Barlow Condensed, Inter and Noto Sans', license: 'SIL Open Font License 1.1' },
      { credit: 'Ionicons', license: 'MIT License' },
    ],
  },
];

export function groupCredits(credits: Credit[]): CreditGroup[] {
  return Object.entries(GROUP_TITLES)
    .map(([kind, title]) => ({ title, credits: credits.filter((credit) => credit.kind === kind) }))
    .filter((group) => group.credits.length > 0);
}
