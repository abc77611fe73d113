import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { clamp } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { formatHeading } from '../../lib/companion/heading';
import {
  type CameraOrientation,
  estimatePitchDeg,
  getPhotoViewport,
  getViewAngleDeg,
  projectPeaks,
} from '../../lib/companion/peakLabels';
import { useVisiblePeaks } from '../../lib/companion/peakQueries';
import type { PickedPhoto } from '../../lib/platform/camera';
import { AiFailureNotice } from '../companion/AiNotices';
import { PendingAnswer } from '../companion/PendingAnswer';
import { ScreenContent } from '../ui/Screen';
import { Stepper } from '../ui/Stepper';
import { LabeledPhoto } from './LabeledPhoto';
import { PeakList } from './PeakList';

/** Leaves room for the alignment controls below a portrait photo. */
const MAX_PHOTO_HEIGHT_RATIO = 0.52;
const HEADING_STEP_DEG = 2;

interface PeaksResultProps {
  photo: PickedPhoto;
  position: LatLon;
  headingDeg: number;
}

export function PeaksResult({ photo, position, headingDeg }: PeaksResultProps): ReactElement {
  const frame = useSafeAreaFrame();
  const { data, error, isFetching, refetch } = useVisiblePeaks(position);
  const [correction, setCorrection] = useState<CameraOrientation>({ headingDeg: 0, pitchDeg: 0 });

  const peaks = data?.peaks ?? [];
  const viewport = getPhotoViewport(photo, frame.width, frame.height * MAX_PHOTO_HEIGHT_RATIO);
  const orientation = {
    headingDeg: headingDeg + correction.headingDeg,
    pitchDeg: estimatePitchDeg(peaks, headingDeg, viewport) + correction.pitchDeg,
  };
  const summits = projectPeaks(peaks, orientation, viewport);

  function rotateCamera(headingChangeDeg: number, pitchChangeDeg: number): void {
    const maxPitchDeg = getViewAngleDeg(viewport, viewport.height / 2);
    setCorrection((current) => ({
      headingDeg: current.headingDeg + headingChangeDeg,
      pitchDeg: clamp(current.pitchDeg + pitchChangeDeg, -maxPitchDeg, maxPitchDeg),
    }));
  }

  return (
    <>
      <LabeledPhoto
        photo={photo}
        viewport={viewport}
        summits={summits}
        onDrag={({ x, y }) =>
          rotateCamera(-getViewAngleDeg(viewport, x), getViewAngleDeg(viewport, y))
        }
      />
      <ScreenContent>
        {!data && isFetching && <PendingAnswer label="Working out what you can see" />}
        {!data && error && <AiFailureNotice error={error} onRetry={() => void refetch()} />}
        {data && (
          <>
            <Stepper
              size="compact"
              caption="Drag the labels onto the skyline"
              valueText={formatHeading(orientation.headingDeg)}
              decrementLabel="Move labels right"
              incrementLabel="Move labels left"
              canDecrement
              onStep={(direction) => rotateCamera(direction * HEADING_STEP_DEG, 0)}
            />
            <PeakList summits={summits} response={data} />
          </>
        )}
      </ScreenContent>
    </>
  );
}
