import { DURATION_MS } from '@lodgepole/core/design/layout';
import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../lib/network/connectivityStore';
import { useServices } from '../../lib/services';

interface PhotoImageProps extends Pick<ImageProps, 'contentFit' | 'accessibilityLabel'> {
  /** Relative to the API's base URL. */
  url: string;
  /** Replaces a photo that does not load. */
  fallback: ReactElement;
}

/** A catalog photo that fills its parent. A change of connectivity retries a failed load. */
export function PhotoImage({
  url,
  fallback,
  contentFit,
  accessibilityLabel = '',
}: PhotoImageProps): ReactElement {
  const { apiBaseUrl } = useServices();
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<{ url: string; isOnline: boolean } | null>(null);
  if (failure?.url === url && failure.isOnline === isOnline) return fallback;
  return (
    <Image
      testID="photo"
      source={`${apiBaseUrl}${url}`}
      accessibilityLabel={accessibilityLabel}
      contentFit={contentFit}
      transition={DURATION_MS.normal}
      onLoad={() => setFailure(null)}
      onError={() => setFailure({ url, isOnline })}
      style={StyleSheet.absoluteFill}
    />
  );
}
