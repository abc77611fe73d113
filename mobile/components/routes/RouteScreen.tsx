import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useRoute } from '../../lib/routes/routeQueries';
import { SummaryPlaceholder } from '../summary/SummaryPlaceholder';
import { RouteDetail } from './RouteDetail';

export function RouteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRoute(id);
  if (!query.data) return <SummaryPlaceholder subject="route" query={query} />;
  return <RouteDetail key={id} route={query.data} />;
}
