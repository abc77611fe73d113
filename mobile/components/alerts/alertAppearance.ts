import type { Hazard } from '@lodgepole/core/alerts/hazards';
import type { Severity } from '@lodgepole/core/api/alerts';

import type { IconName } from '../ui/Icon';
import type { Tone } from '../ui/tone';

export const SEVERITY_TONES: Record<Severity, Tone> = {
  extreme: 'error',
  severe: 'error',
  moderate: 'warning',
  minor: 'neutral',
};

export const HAZARD_ICONS: Record<Hazard, IconName> = {
  thunderstorm: 'thunderstorm-outline',
  tornado: 'thunderstorm-outline',
  tropicalStorm: 'thunderstorm-outline',
  wind: 'flag-outline',
  extremeWind: 'flag-outline',
  fireWeather: 'flag-outline',
  dust: 'eye-off-outline',
  fog: 'eye-off-outline',
  heat: 'sunny-outline',
  cold: 'thermometer-outline',
  frost: 'thermometer-outline',
  snow: 'snow-outline',
  ice: 'snow-outline',
  avalanche: 'snow-outline',
  flashFlood: 'rainy-outline',
  flood: 'rainy-outline',
  coastalFlood: 'water-outline',
  surf: 'water-outline',
  tsunami: 'water-outline',
  wildfire: 'flame-outline',
  prescribedBurn: 'flame-outline',
  lightSmoke: 'cloud-outline',
  mediumSmoke: 'cloud-outline',
  heavySmoke: 'cloud-outline',
  ashfall: 'cloud-outline',
  airQuality: 'speedometer-outline',
  aqiModerate: 'speedometer-outline',
  aqiSensitive: 'speedometer-outline',
  aqiUnhealthy: 'speedometer-outline',
  aqiVeryUnhealthy: 'speedometer-outline',
  aqiHazardous: 'speedometer-outline',
  volcano: 'triangle-outline',
  earthquake: 'pulse-outline',
  hazardousMaterials: 'nuclear-outline',
  evacuation: 'exit-outline',
  shelterInPlace: 'home-outline',
  civilEmergency: 'megaphone-outline',
  policeSearch: 'megaphone-outline',
  phoneOutage: 'call-outline',
  outlook: 'partly-sunny-outline',
  general: 'warning-outline',
};
