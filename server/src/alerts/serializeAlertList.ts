import type { AlertList } from './queries';

/** The JSON of `fields`, which must not be empty, plus `key` with the JSON text `valueJson`. */
function stringifyWithRawField(fields: object, key: string, valueJson: string): string {
  return `${JSON.stringify(fields).slice(0, -1)},${JSON.stringify(key)}:${valueJson}}`;
}

/** Returns the JSON of an AlertsResponse. */
export function serializeAlertList({ alerts, ...listFields }: AlertList): string {
  const alertJsons = alerts.map(({ areaJson, ...alertFields }) =>
    stringifyWithRawField(alertFields, 'area', areaJson),
  );
  return stringifyWithRawField(listFields, 'alerts', `[${alertJsons.join(',')}]`);
}
