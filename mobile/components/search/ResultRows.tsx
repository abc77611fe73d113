import type { Place } from '@lodgepole/core/api/search';
import type { TrailSummary } from '@lodgepole/core/api/trails';
import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitByMatch } from '../../lib/search/matchSpans';
import { openPlaceResult, openTrailResult } from '../../lib/search/openResult';
import { formatPlaceDetails } from '../../lib/search/placeDisplay';
import { useServices } from '../../lib/services';
import { useUnits } from '../../lib/settings/settingsStore';
import { formatLengthAndGain, formatTrailArea } from '../../lib/trails/trailLabels';
import { formatDistanceAway } from '../../lib/trails/trailProximity';
import { DifficultyLabel } from '../trails/DifficultyLabel';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { PLACE_ICONS } from './placeIcons';

const LAST_SPACE = / (?=\S+$)/;

interface ResultRowProps {
  /** The text to emphasize in the name. */
  searchText?: string;
  /** From the hiker. */
  distanceM?: number;
}

export function TrailResultRow({
  trail,
  searchText = '',
  distanceM,
}: ResultRowProps & { trail: TrailSummary }): ReactElement {
  const services = useServices();
  const units = useUnits();
  return (
    <ListRow
      icon="trail-sign-outline"
      title={emphasizeMatch(trail.name, searchText)}
      subtitle={formatTrailArea(trail)}
      accessory={distanceM !== undefined && <Distance distanceM={distanceM} />}
      onPress={() => openTrailResult(services, trail)}
    >
      <View style={styles.figures}>
        <DifficultyLabel trail={trail} />
        <Text variant="footnote" weight="medium" color="textSecondary">
          {formatLengthAndGain(trail, units)}
        </Text>
      </View>
    </ListRow>
  );
}

export function PlaceResultRow({
  place,
  searchText = '',
  distanceM,
}: ResultRowProps & { place: Place }): ReactElement {
  const services = useServices();
  return (
    <ListRow
      icon={PLACE_ICONS[place.kind]}
      tone="neutral"
      title={emphasizeMatch(place.name, searchText)}
      subtitle={formatPlaceDetails(place, useUnits())}
      accessory={distanceM !== undefined && <Distance distanceM={distanceM} />}
      onPress={() => openPlaceResult(services, place)}
    />
  );
}

function emphasizeMatch(name: string, searchText: string): ReactNode {
  return splitByMatch(name, searchText).map(({ text, isMatch }, index) => (
    <Text key={index} weight={isMatch ? 'bold' : undefined}>
      {text}
    </Text>
  ));
}

/** On two lines, which leaves the name more width. */
function Distance({ distanceM }: { distanceM: number }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" align="right">
      {formatDistanceAway(distanceM, useUnits()).replace(LAST_SPACE, '\n')}
    </Text>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginTop: 2 },
});
