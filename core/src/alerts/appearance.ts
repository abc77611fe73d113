import type { Alert } from '../api/alerts';
import type { Hazard } from './hazards';

export interface AreaStyle {
  label: string;
  color: string;
  fillOpacity: number;
  /** For a figure drawn on the solid color. */
  textColor?: string;
}

const DARK_TEXT = '#111412';
const LIGHT_TEXT = '#FFFFFF';

/** A reporting area's circle is an approximation, so its marker carries the color. */
const AIR_FILL_OPACITY = 0.06;

export const FIRE_STYLES = {
  active: { label: 'Active fire', color: '#EA3A16', fillOpacity: 0.42 },
  controlled: { label: 'Contained/planned', color: '#B07A55', fillOpacity: 0.42 },
};

export const WEATHER_STYLES = {
  severe: { label: 'Severe weather', color: '#D6408F', fillOpacity: 0.14 },
  moderate: { label: 'Other weather', color: '#4F7DF0', fillOpacity: 0.14 },
};

export const SMOKE_STYLES = {
  lightSmoke: { label: 'Light smoke', color: '#8A847D', fillOpacity: 0.18 },
  mediumSmoke: { label: 'Medium smoke', color: '#8A847D', fillOpacity: 0.34 },
  heavySmoke: { label: 'Heavy smoke', color: '#8A847D', fillOpacity: 0.52 },
};

/** The hues of the EPA's AQI categories. */
export const AIR_STYLES = {
  aqiModerate: {
    label: 'Moderate air',
    color: '#F2CF1D',
    textColor: DARK_TEXT,
    fillOpacity: AIR_FILL_OPACITY,
  },
  aqiSensitive: {
    label: 'Sensitive groups',
    color: '#FF8A1F',
    textColor: DARK_TEXT,
    fillOpacity: AIR_FILL_OPACITY,
  },
  aqiUnhealthy: {
    label: 'Unhealthy',
    color: '#DC2626',
    textColor: LIGHT_TEXT,
    fillOpacity: AIR_FILL_OPACITY,
  },
  aqiVeryUnhealthy: {
    label: 'Very unhealthy',
    color: '#8F3F97',
    textColor: LIGHT_TEXT,
    fillOpacity: AIR_FILL_OPACITY,
  },
  aqiHazardous: {
    label: 'Hazardous',
    color: '#8E1233',
    textColor: LIGHT_TEXT,
    fillOpacity: AIR_FILL_OPACITY,
  },
};

const OBSERVATION_STYLES: Partial<Record<Hazard, AreaStyle>> = { ...SMOKE_STYLES, ...AIR_STYLES };

export function isSevere({ severity }: Alert): boolean {
  return severity === 'extreme' || severity === 'severe';
}

export function getAreaStyle(alert: Alert): AreaStyle {
  const { feed, hazard } = alert;
  if (feed === 'wfigs') return isSevere(alert) ? FIRE_STYLES.active : FIRE_STYLES.controlled;
  const weatherStyle = isSevere(alert) ? WEATHER_STYLES.severe : WEATHER_STYLES.moderate;
  return feed === 'nws' ? weatherStyle : (OBSERVATION_STYLES[hazard] ?? weatherStyle);
}
