/** Publishers often record a line's use or status in its name and nowhere else. */

const CLOSED_NAME =
  /\b(private|proposed|decommiss?ioned|obliterated|under construction)\b|(^|[(-] ?)closed\b|\bclosed$/i;
const STREET_NAME = /\b(sidewalks?|crosswalks?|bike lanes?)\b/i;
const SNOW_NAME =
  /\b(sno(w ?)?mo(biles?)?|smt|snowshoe (trail|loop)|ski|nordic|x-?c|x-country)\b|\b(winter|snow|sm)( trail| route| only)?\)?$/i;
const WATER_NAME = /\b(canoe|kayak|paddling|water) (trail|route)\b|\bblueway\b/i;
const MOTOR_NAME = /\b(ohv|orv|atv|utv|4wd|4x4|jeep|motorcycle|moto|(?<!non-?)motorized)\b/i;
const SCRAMBLE_NAME =
  /\b(climb(ers?|ing)|scramble|rappel|descent)\b|\bapproach( trail)?$|^approach\b/i;

/** Whether the name marks a closed route or a part of a street, whatever its use field says. */
export function isExcludedName(sourceName: string): boolean {
  return CLOSED_NAME.test(sourceName) || STREET_NAME.test(sourceName);
}

/** Whether the name marks a snow, water or motor route. It decides where no use is recorded. */
export function isOtherUseName(sourceName: string): boolean {
  return [SNOW_NAME, WATER_NAME, MOTOR_NAME].some((pattern) => pattern.test(sourceName));
}

/** Whether an OpenStreetMap name marks a climbers' route. */
export function isScrambleName(sourceName: string): boolean {
  return SCRAMBLE_NAME.test(sourceName);
}
