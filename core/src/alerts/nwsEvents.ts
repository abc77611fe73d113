import type { Hazard } from './hazards';

/** Events for vessels, which are not served. */
const MARINE_SUBJECTS = new Set([
  'Brisk Wind',
  'Freezing Spray',
  'Gale',
  'Hazardous Seas',
  'Heavy Freezing Spray',
  'Hurricane Force Wind',
  'Low Water',
  'Marine Weather',
  'Small Craft',
  'Special Marine',
  'Storm',
]);

const HAZARD_BY_SUBJECT = new Map(
  Object.entries<Hazard>({
    '911 Telephone Outage': 'phoneOutage',
    'Air Quality': 'airQuality',
    'Air Stagnation': 'airQuality',
    Ashfall: 'ashfall',
    Avalanche: 'avalanche',
    'Beach Hazards': 'surf',
    Blizzard: 'snow',
    'Blowing Dust': 'dust',
    Blue: 'policeSearch',
    'Child Abduction Emergency': 'policeSearch',
    'Civil Danger': 'civilEmergency',
    'Civil Emergency Message': 'civilEmergency',
    'Coastal Flood': 'coastalFlood',
    'Cold Weather': 'cold',
    'Dense Fog': 'fog',
    'Dense Smoke': 'heavySmoke',
    Dust: 'dust',
    'Dust Storm': 'dust',
    Earthquake: 'earthquake',
    'Evacuation Immediate': 'evacuation',
    'Extreme Cold': 'cold',
    'Extreme Fire Danger': 'fireWeather',
    'Extreme Heat': 'heat',
    'Extreme Wind': 'extremeWind',
    Fire: 'wildfire',
    'Fire Weather': 'fireWeather',
    'Flash Flood': 'flashFlood',
    Flood: 'flood',
    Freeze: 'frost',
    'Freezing Fog': 'ice',
    Frost: 'frost',
    'Hazardous Materials': 'hazardousMaterials',
    'Hazardous Weather Outlook': 'outlook',
    Heat: 'heat',
    'High Surf': 'surf',
    'High Wind': 'wind',
    Hurricane: 'tropicalStorm',
    'Hydrologic Outlook': 'flood',
    'Ice Storm': 'ice',
    'Lake Effect Snow': 'snow',
    'Lake Wind': 'wind',
    'Lakeshore Flood': 'coastalFlood',
    'Law Enforcement': 'civilEmergency',
    'Local Area Emergency': 'civilEmergency',
    'Nuclear Power Plant': 'hazardousMaterials',
    'Radiological Hazard': 'hazardousMaterials',
    'Red Flag': 'fireWeather',
    'Rip Current': 'surf',
    'Severe Thunderstorm': 'thunderstorm',
    'Severe Weather': 'thunderstorm',
    'Shelter In Place': 'shelterInPlace',
    'Short Term Forecast': 'outlook',
    'Snow Squall': 'snow',
    'Special Weather': 'outlook',
    'Storm Surge': 'tropicalStorm',
    Tornado: 'tornado',
    'Tropical Cyclone Local': 'tropicalStorm',
    'Tropical Storm': 'tropicalStorm',
    Tsunami: 'tsunami',
    Typhoon: 'tropicalStorm',
    Volcano: 'volcano',
    Wind: 'wind',
    'Winter Storm': 'snow',
    'Winter Weather': 'snow',
  }),
);

/** The event name without its level: `Flood` for `Flood Watch`. */
function getEventSubject(event: string): string {
  return event.replace(/ (Warning|Watch|Advisory|Statement|Alert)$/, '');
}

export function isMarineEvent(event: string): boolean {
  return MARINE_SUBJECTS.has(getEventSubject(event));
}

export function getEventHazard(event: string): Hazard {
  return HAZARD_BY_SUBJECT.get(getEventSubject(event)) ?? 'general';
}
