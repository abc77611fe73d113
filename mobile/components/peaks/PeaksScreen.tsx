import { type ReactElement, useState } from 'react';

import { useHasFeature } from '../../lib/billing/useTier';
import { LockedAiFeature } from '../companion/LockedAiFeature';
import { StackHeader } from '../navigation/StackHeader';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { CaptureStep, type SkylineCapture } from './CaptureStep';
import { DirectionStep } from './DirectionStep';
import { PeaksResult } from './PeaksResult';

export function PeaksScreen(): ReactElement {
  const isUnlocked = useHasFeature('companion');
  const [capture, setCapture] = useState<SkylineCapture | null>(null);

  function renderStep(): ReactElement {
    if (!isUnlocked) return <LockedAiFeature feature="companion" />;
    if (!capture) return <CaptureStep onCapture={setCapture} />;
    if (capture.headingDeg === null) {
      return (
        <DirectionStep
          photo={capture.photo}
          onSelect={(headingDeg) => setCapture({ ...capture, headingDeg })}
        />
      );
    }
    return (
      <PeaksResult
        photo={capture.photo}
        position={capture.position}
        headingDeg={capture.headingDeg}
      />
    );
  }

  return (
    <Screen>
      <StackHeader
        title="Peaks"
        control={capture && <TextButton label="New photo" onPress={() => setCapture(null)} />}
      />
      {renderStep()}
    </Screen>
  );
}
