import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useWarnings } from '../../lib/recording/useWarnings';
import { SaveMapOffer } from '../regions/SaveMapOffer';
import { ShareBar } from '../share/ShareBar';
import { CompactTextScale } from '../ui/textScale';
import { GuidanceCard } from './GuidanceCard';
import { RecorderWarnings } from './RecorderWarnings';

/** On a shorter screen, all four banners together would push Pause and Stop out of view. */
const MIN_ALL_BANNERS_HEIGHT = 760;

/** The cards at the top of the Recorder. */
export function RecorderBanners(): ReactElement {
  const hasWarning = useWarnings().length > 0;
  const isTallScreen = useSafeAreaFrame().height >= MIN_ALL_BANNERS_HEIGHT;
  return (
    <CompactTextScale>
      <GuidanceCard />
      <ShareBar />
      <RecorderWarnings />
      {(isTallScreen || !hasWarning) && <SaveMapOffer />}
    </CompactTextScale>
  );
}
