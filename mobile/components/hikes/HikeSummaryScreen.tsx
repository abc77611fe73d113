import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useHike } from '../../lib/hikes/hikeQueries';
import { SummaryPlaceholder } from '../summary/SummaryPlaceholder';
import { HikeSummary } from './HikeSummary';

export function HikeSummaryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useHike(id);
  const hike = query.data;
  if (!hike) return <SummaryPlaceholder subject="hike" query={query} />;
  if (hike.state === 'recording' || hike.state === 'paused') return <Redirect href="/recorder" />;
  return <HikeSummary key={hike.id} hike={hike} />;
}
