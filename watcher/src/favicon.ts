import { getPineViewBox, PINE_PATH } from '@lodgepole/core/design/brandMark';
import { COLORS } from '@lodgepole/core/design/colors';

const { accent, alarm, onAccent } = COLORS.light;

const EXCLAMATION_PATH = 'M38 0h24l-4 66H42zM39 78h22v22H39z';

export function buildFaviconUrl(isUrgent: boolean): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${getPineViewBox(0.7)}">
    <circle cx="50" cy="50" r="71" fill="${isUrgent ? alarm : accent}"/>
    <path d="${isUrgent ? EXCLAMATION_PATH : PINE_PATH}" fill="${onAccent}"/>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
