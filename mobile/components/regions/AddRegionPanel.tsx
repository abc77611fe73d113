import { FLOATING_SHADOW, RADIUS, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import { toLargeAreaQuantity } from '@lodgepole/core/units/area';
import { toDataSizeQuantity } from '@lodgepole/core/units/dataSize';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../../lib/keyboard/useIsKeyboardVisible';
import { MAX_NAME_LENGTH, normalizeName } from '../../lib/naming/name';
import { DEFAULT_REGION_NAME } from '../../lib/regions/region';
import type { DownloadPreview } from '../../lib/regions/useDownloadPreview';
import { useServices } from '../../lib/services';
import { useUnits } from '../../lib/settings/settingsStore';
import { createStyleHook } from '../../lib/theme/theme';
import { Button } from '../ui/Button';
import { MetricRow } from '../ui/MetricRow';
import { TextField } from '../ui/TextField';
import { PreviewNotice } from './PreviewNotice';

const UNKNOWN_QUANTITY = { value: '–' };

/** At large text sizes, the panel scrolls rather than covering the map. */
const MAX_HEIGHT_FRACTION = 0.55;

interface AddRegionPanelProps {
  preview: DownloadPreview;
  onDownload: (name: string) => void;
  onHeightChange: (height: number) => void;
}

export function AddRegionPanel({
  preview,
  onDownload,
  onHeightChange,
}: AddRegionPanelProps): ReactElement {
  const styles = useStyles();
  const { files } = useServices();
  const units = useUnits();
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const maxHeight = MAX_HEIGHT_FRACTION * useSafeAreaFrame().height;
  const { areaKm2, estimate, isEstimating, blocker } = preview;
  const suggestedName = estimate?.suggestedName ?? DEFAULT_REGION_NAME;
  // The field follows the suggestion until the hiker types.
  const [typedName, setTypedName] = useState<string | null>(null);

  return (
    <View
      style={[styles.panel, { maxHeight, paddingBottom }]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      testID="add-region-panel"
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <TextField
          label="Region name"
          value={typedName ?? estimate?.suggestedName ?? ''}
          placeholder={suggestedName}
          maxLength={MAX_NAME_LENGTH}
          selectTextOnFocus
          autoCapitalize="words"
          enterKeyHint="done"
          onChangeText={setTypedName}
        />
        <MetricRow
          metrics={[
            {
              label: 'Area',
              ...(areaKm2 > 0 ? toLargeAreaQuantity(areaKm2, units) : UNKNOWN_QUANTITY),
            },
            {
              label: 'Estimated size',
              ...(estimate ? toDataSizeQuantity(estimate.sizeBytes) : UNKNOWN_QUANTITY),
            },
            { label: 'Free on phone', ...toDataSizeQuantity(files.getFreeSpaceBytes()) },
          ]}
        />
        {(!isKeyboardVisible || blocker) && <PreviewNotice preview={preview} />}
      </ScrollView>
      <Button
        label="Download"
        icon="download-outline"
        isDisabled={blocker !== null || isEstimating}
        onPress={() => onDownload(normalizeName(typedName ?? '') || suggestedName)}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: SPACING.md, paddingTop: SPACING.lg },
}));
