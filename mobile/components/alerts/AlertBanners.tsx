import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AlertEntry, listTrailEntries } from '../../lib/alerts/alertEntries';
import { formatAlertStatus } from '../../lib/alerts/alertWording';
import { openAlert } from '../../lib/alerts/openedAlert';
import {
  AGE_REFRESH_INTERVAL_MS,
  type AlertSnapshot,
  findCheckFailure,
} from '../../lib/alerts/snapshot';
import { useNowMs } from '../../lib/clock/useNowMs';
import { useServices } from '../../lib/services';
import { useUnits } from '../../lib/settings/settingsStore';
import { useTheme } from '../../lib/theme/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TONE_COLORS } from '../ui/tone';
import { Touchable } from '../ui/Touchable';
import { HAZARD_ICONS, SEVERITY_TONES } from './alertAppearance';
import { CheckFailureNotice } from './CheckFailureNotice';

function AlertBanner({ entry, nowMs }: { entry: AlertEntry; nowMs: number }): ReactElement {
  const services = useServices();
  const { colors } = useTheme();
  const { hazard, severity, headline } = entry.alert;
  const { fill, foreground } = TONE_COLORS[SEVERITY_TONES[severity]];
  return (
    <Touchable
      onPress={() => openAlert(services, entry)}
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <Icon name={HAZARD_ICONS[hazard]} color={foreground} />
      <View style={styles.text}>
        <Text variant="bodySmall" weight="semibold" color={foreground}>
          {headline}
        </Text>
        <Text
          variant="footnote"
          color={foreground}
        >{`${entry.locationLabel} · ${formatAlertStatus(entry, nowMs)}`}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color={foreground} />
    </Touchable>
  );
}

interface AlertBannersProps {
  /** The alerts along the line. Undefined when they could not be checked. */
  snapshot: AlertSnapshot | undefined;
  subject: 'trail' | 'route';
}

export function AlertBanners({ snapshot, subject }: AlertBannersProps): ReactElement | null {
  const units = useUnits();
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  const entries = listTrailEntries(snapshot, subject, units, nowMs);
  const failure = findCheckFailure([snapshot], nowMs);
  if (entries.length === 0 && !failure) return null;
  return (
    <View style={styles.list}>
      {entries.map((entry) => (
        <AlertBanner key={entry.alert.id} entry={entry} nowMs={nowMs} />
      ))}
      {failure && <CheckFailureNotice failure={failure} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  banner: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
