import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { restartCheckIn } from '../../lib/checkIn/checkInTimer';
import { useServices } from '../../lib/services';
import { useActiveShare } from '../../lib/share/shareStore';
import { raiseSos } from '../../lib/share/sos';
import { createStyleHook } from '../../lib/theme/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Lets a hurt hiker silence the alarm and text their contacts without canceling SOS. */
export function NeedHelpButton(): ReactElement | null {
  const styles = useStyles();
  const services = useServices();
  const sos = useActiveShare()?.sos;
  if (!sos?.isActive || sos.cause !== 'check_in') return null;

  function confirmSos(): void {
    void raiseSos(services);
    void restartCheckIn(services);
    router.navigate('/share');
  }

  return (
    <Touchable onPress={confirmSos} style={styles.button}>
      <Text weight="semibold" color="onAccent" align="center">
        I need help. Keep SOS on
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 2,
    borderColor: colors.onAccent,
  },
}));
