import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../lib/theme/theme';
import { MapBadge } from '../land/MapBadge';

/** Keeps the badge from flashing after each pan on a fast connection. */
const LOADING_DELAY_MS = 400;

export function LoadingBadge({ title }: { title: string }): ReactElement | null {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), LOADING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <MapBadge symbol={<ActivityIndicator aria-hidden color={colors.textMuted} />} title={title} />
  );
}
