import { SPACING } from '@lodgepole/core/design/layout';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatHeading, useHeadingDeg } from '../../lib/companion/heading';
import { useUserLocation } from '../../lib/location/useUserLocation';
import { requestOrOpenSettings, usePermission } from '../../lib/permissions/usePermission';
import type { PickedPhoto } from '../../lib/platform/camera';
import { useServices } from '../../lib/services';
import { PhotoButtons } from '../companion/PhotoButtons';
import { EmptyState } from '../ui/EmptyState';
import { ScreenContent } from '../ui/Screen';
import { Text } from '../ui/Text';
import { CompassDial } from './CompassDial';

export interface SkylineCapture {
  photo: PickedPhoto;
  position: LatLon;
  /** Null without a compass, and for a photo from the library. */
  headingDeg: number | null;
}

interface CaptureStepProps {
  onCapture: (capture: SkylineCapture) => void;
}

export function CaptureStep({ onCapture }: CaptureStepProps): ReactElement {
  const services = useServices();
  const permission = services.location.foregroundPermission;
  const { state } = usePermission(permission);
  const position = useUserLocation();

  if (position) return <AimingView position={position} onCapture={onCapture} />;
  if (state === 'granted' || state === null) {
    return (
      <EmptyState
        icon="locate-outline"
        title="Finding where you are"
        message="Make sure that location is on and that you can see the sky."
      />
    );
  }
  return (
    <EmptyState
      icon="location-outline"
      title="Location access is off"
      message="Peaks are worked out from where you stand."
      action={{
        label: state === 'denied' ? 'Open settings' : 'Allow location',
        onPress: () => void requestOrOpenSettings(services, permission),
      }}
    />
  );
}

function AimingView({
  position,
  onCapture,
}: CaptureStepProps & { position: LatLon }): ReactElement {
  const headingDeg = useHeadingDeg();
  return (
    <ScreenContent>
      <View style={styles.instructions}>
        <CompassDial headingDeg={headingDeg} />
        <Text variant="sheetTitle" align="center" isTabular>
          {headingDeg === null ? 'No compass reading' : formatHeading(headingDeg)}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {headingDeg === null
            ? 'Take a photo of the skyline, then tell us which way you faced.'
            : 'Hold your phone flat, pointing at the skyline, then open the camera. We’ll name the summits.'}
        </Text>
      </View>
      {/* The system camera reports no heading, so this is the one from when it was opened. */}
      <PhotoButtons
        onPhoto={(photo, origin) =>
          onCapture({ photo, position, headingDeg: origin === 'camera' ? headingDeg : null })
        }
      />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  instructions: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
