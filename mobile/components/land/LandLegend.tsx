import { landAccessSchema } from '@lodgepole/core/api/land';
import {
  ACCESS_COLORS,
  LAND_PALETTES,
  NO_DATA_PATTERN,
  PATTERN_BY_ACCESS,
} from '@lodgepole/core/land/appearance';
import { OWNER_CLASSES } from '@lodgepole/core/land/ownerClasses';
import { ACCESS_LABELS, WORDING_BY_STATUS } from '@lodgepole/core/land/wording';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useLandStyle } from '../../lib/land/landLayerStore';
import { useTheme } from '../../lib/theme/theme';
import { Legend, LegendGrid, LegendItem } from '../layers/Legend';
import { Divider } from '../ui/Divider';
import { Swatch, SWATCH_SIZE, type SwatchProps } from './Swatch';

type Entry = SwatchProps & { label: string };

const OWNER_ENTRIES: Entry[] = Object.entries(OWNER_CLASSES).map(
  ([ownerClass, { label, color }]) => ({
    label,
    color,
    pattern: ownerClass === 'private' ? PATTERN_BY_ACCESS.private : null,
  }),
);

const PATTERN_ENTRIES: Entry[] = [
  { label: ACCESS_LABELS.restricted, pattern: PATTERN_BY_ACCESS.restricted },
  { label: 'Closed or private', pattern: PATTERN_BY_ACCESS.closed },
  { label: ACCESS_LABELS.unknown, pattern: PATTERN_BY_ACCESS.unknown },
];

const ACCESS_ENTRIES: Entry[] = landAccessSchema.options.map((access) => ({
  label: access === 'public' ? 'Open to the public' : ACCESS_LABELS[access],
  color: ACCESS_COLORS[access],
  pattern: PATTERN_BY_ACCESS[access],
}));

const STATUS_ENTRIES: Entry[] = [
  { label: 'No land data', pattern: NO_DATA_PATTERN },
  { label: WORDING_BY_STATUS.no_record.headline },
];

function renderEntry({ label, ...swatch }: Entry): ReactElement {
  return <LegendItem key={label} label={label} symbol={<Swatch {...swatch} />} />;
}

function DesignationLine(): ReactElement {
  const { scheme } = useTheme();
  return (
    <Svg width={SWATCH_SIZE} height={2}>
      <Path d="M0 1h6m2 0h2m2 0h6" stroke={LAND_PALETTES[scheme].designation} strokeWidth={2} />
    </Svg>
  );
}

export function LandLegend(): ReactElement {
  const isByOwner = useLandStyle()?.colorBy !== 'access';
  return (
    <Legend accessibilityLabel="Land legend">
      <LegendGrid>{(isByOwner ? OWNER_ENTRIES : ACCESS_ENTRIES).map(renderEntry)}</LegendGrid>
      <Divider />
      <LegendGrid>
        {isByOwner && PATTERN_ENTRIES.map(renderEntry)}
        {STATUS_ENTRIES.map(renderEntry)}
        <LegendItem label="Wilderness or other designation" symbol={<DesignationLine />} />
      </LegendGrid>
    </Legend>
  );
}
