import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { range } from 'es-toolkit';
import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Search } from '../../lib/search/useSearch';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { LoadFailure } from '../ui/LoadFailure';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { TextButton } from '../ui/TextButton';
import { PlaceResultRow, TrailResultRow } from './ResultRows';

/** Few enough that the places show below the trails without scrolling. */
const COLLAPSED_ROW_COUNT = 3;

interface SearchResultsProps {
  search: Search;
  /** False when the results' distances are from the map center rather than from the hiker. */
  hasDistances: boolean;
}

export function SearchResults({ search, hasDistances }: SearchResultsProps): ReactElement {
  const { data, isError, refetch } = search.query;
  if (!data) {
    return isError && !search.isSearching ? (
      <LoadFailure
        subject="search results"
        offlineMessage="Connect to search. Save a region before your next trip to search it without a signal."
        onRetry={() => void refetch()}
      />
    ) : (
      <ResultsSkeleton />
    );
  }

  const { text, trails, places, isSavedOnly } = data;
  if (trails.length === 0 && places.length === 0) {
    // An empty result for an earlier text must not read as the answer to the current one.
    if (search.isSearching) return <ResultsSkeleton />;
    return (
      <EmptyState
        icon="search-outline"
        title="No trails or places match"
        message={
          isSavedOnly
            ? 'You’re offline, so only your saved regions were searched.'
            : 'Check the spelling, or try a nearby town, park or peak.'
        }
      />
    );
  }
  const isCollapsible = trails.length > 0 && places.length > 0;
  return (
    <Fragment key={text}>
      <ResultSection
        title="Trails"
        isCollapsible={isCollapsible}
        rows={trails.map((trail) => (
          <TrailResultRow
            key={trail.id}
            trail={trail}
            searchText={text}
            distanceM={hasDistances ? trail.distanceM : undefined}
          />
        ))}
      />
      <ResultSection
        title="Places"
        isCollapsible={isCollapsible}
        rows={places.map((place) => (
          <PlaceResultRow
            key={place.id}
            place={place}
            searchText={text}
            distanceM={hasDistances ? place.distanceM : undefined}
          />
        ))}
      />
      {isSavedOnly && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          title="From your saved regions"
          message="Connect to search everywhere else."
        />
      )}
    </Fragment>
  );
}

interface ResultSectionProps {
  title: string;
  rows: ReactElement[];
  isCollapsible: boolean;
}

function ResultSection({ title, rows, isCollapsible }: ResultSectionProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;
  // The button takes the room of a row, so it never hides just one.
  const isCollapsed = isCollapsible && !isExpanded && rows.length > COLLAPSED_ROW_COUNT + 1;
  return (
    <Section title={title}>
      <ListGroup>
        {isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}
        {isCollapsed && (
          <TextButton
            label={`Show more ${title.toLowerCase()}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </Section>
  );
}

function ResultsSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={24} width={64} />
      <ListGroup>
        {range(COLLAPSED_ROW_COUNT).map((index) => (
          <View key={index} style={styles.skeletonRow}>
            <Skeleton height={40} width={40} borderRadius={RADIUS.control} />
            <View style={styles.skeletonText}>
              <Skeleton height={16} width="70%" />
              <Skeleton height={12} width="50%" />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md, marginTop: SPACING.xs },
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  skeletonText: { flex: 1, gap: SPACING.sm },
});
