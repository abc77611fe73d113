import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { TEXT_STYLES } from '@lodgepole/core/design/typography';
import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStyleHook, useTheme } from '../../lib/theme/theme';
import { Text } from './Text';
import { MAX_BODY_SCALE } from './textScale';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  return (
    <View style={styles.field}>
      <Text variant="footnote" weight="semibold" color="textSecondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_BODY_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}
        {...props}
      />
      {hasError && (
        <Text variant="footnote" color="errorText" role="alert">
          {error}
        </Text>
      )}
      {!hasError && hint !== undefined && (
        <Text variant="footnote" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: 52,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.errorText },
}));
