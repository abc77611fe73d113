import { MIN_TOUCH_TARGET, SPACING } from '@lodgepole/core/design/layout';
import { TEXT_STYLES } from '@lodgepole/core/design/typography';
import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_NAME_LENGTH } from '../../lib/naming/name';
import type { NameDraft } from '../../lib/naming/useNameDraft';
import { createStyleHook, useTheme } from '../../lib/theme/theme';
import { Icon } from '../ui/Icon';
import { MAX_HEADING_SCALE, Text } from '../ui/Text';

/** A longer name would take more than two lines as a page title. */
const MAX_PAGE_TITLE_LENGTH = 32;

/** A page title that is edited in place. */
export function NameField({ label, draft }: { label: string; draft: NameDraft }): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const variant = draft.name.length > MAX_PAGE_TITLE_LENGTH ? 'sheetTitle' : 'pageTitle';
  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      {/* This invisible copy gives the field the height of the wrapped text. */}
      <Text aria-hidden variant={variant} style={[styles.text, styles.invisible]}>
        {draft.text || draft.name}
      </Text>
      <View style={styles.icon}>
        <Icon name="create-outline" size={22} color={isFocused ? 'accentText' : 'textMuted'} />
      </View>
      <TextInput
        aria-label={label}
        value={draft.text}
        onChangeText={draft.setText}
        placeholder={draft.name}
        maxLength={MAX_NAME_LENGTH}
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        autoCapitalize="words"
        spellCheck={false}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_HEADING_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, TEXT_STYLES[variant], styles.text, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    minHeight: MIN_TOUCH_TARGET,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.background,
  },
  focusedField: { borderBottomColor: colors.accent },
  text: {
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xs,
    paddingLeft: 0,
    paddingRight: SPACING.xxl,
  },
  invisible: { opacity: 0 },
  icon: { position: 'absolute', top: SPACING.md, right: SPACING.xs },
  input: {
    color: colors.text,
    textAlignVertical: 'top',
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
