import type { PeaksResponse } from '@lodgepole/core/api/ai';
import { getCompassDirection } from '@lodgepole/core/geo/bearing';
import { formatDistance, formatElevation } from '@lodgepole/core/units/length';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { ProjectedPeak } from '../../lib/companion/peakLabels';
import { useUnits } from '../../lib/settings/settingsStore';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

interface PeakListProps {
  summits: ProjectedPeak[];
  response: PeaksResponse;
}

export function PeakList({ summits, response }: PeakListProps): ReactElement {
  const units = useUnits();
  if (response.elevationCoverage === 'none') {
    return (
      <Notice
        tone="warning"
        title="No elevation data here"
        message="Without it, we can’t tell which summits you can see."
      />
    );
  }

  return (
    <Section title="In this view" caption={summits.length > 1 ? 'Left to right' : undefined}>
      <ListGroup>
        {summits.length === 0 && (
          <ListRow
            icon="eye-off-outline"
            tone="neutral"
            title="No named summits"
            subtitle={
              response.peaks.length > 0
                ? 'There are some in other directions. Drag the photo to find them.'
                : 'None is in sight from here. Try from higher, more open ground.'
            }
          />
        )}
        {sortBy(summits, ['x']).map(({ peak }) => (
          <ListRow
            key={peak.id}
            icon="triangle-outline"
            title={peak.name}
            subtitle={`${formatElevation(peak.elevationM, units)} · ${formatDistance(peak.distanceM, units)} ${getCompassDirection(peak.bearingDeg)}`}
          />
        ))}
      </ListGroup>
      {response.elevationCoverage === 'partial' && (
        <Text variant="footnote" color="textMuted">
          Summits beyond our elevation data are left out.
        </Text>
      )}
    </Section>
  );
}
