import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { PaidFeature } from '@lodgepole/core/tiers/features';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openPaidFeature } from '../../lib/billing/featureGate';
import { useServices } from '../../lib/services';
import { createStyleHook } from '../../lib/theme/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Five labels share the width of the smallest phone, so they can barely grow. */
const MAX_LABEL_SCALE = 1.1;

interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
  /** On a tier without it, a tap opens the Paywall. */
  feature?: PaidFeature;
}

export const TABS: Tab[] = [
  { routeName: 'index', label: 'Map', icon: 'map-outline' },
  { routeName: 'hikes', label: 'Hikes', icon: 'footsteps-outline' },
  { routeName: 'plan', label: 'Plan', icon: 'trail-sign-outline' },
  { routeName: 'safety', label: 'Safety', icon: 'shield-checkmark-outline' },
  { routeName: 'companion', label: 'Companion', icon: 'sparkles-outline', feature: 'companion' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const services = useServices();
  const activeRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string, feature?: PaidFeature): void {
    services.haptics.playEffect('selection');
    const openTab = (): void => navigation.navigate(routeName);
    if (feature) openPaidFeature(services, feature, openTab);
    else openTab();
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}
    >
      {TABS.map(({ routeName, label, icon, feature }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? 'accentText' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => selectTab(routeName, feature)}
            style={styles.tab}
          >
            <Icon name={icon} size={23} color={color} />
            <Text
              variant="caption"
              weight="semibold"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={styles.label}
            >
              {label}
            </Text>
            <View style={[styles.indicator, isActive && styles.activeIndicator]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  label: { fontSize: 11, lineHeight: 14 },
  indicator: { width: 18, height: 3, borderRadius: RADIUS.pill },
  activeIndicator: { backgroundColor: colors.accentText },
}));
