import { MAX_SEARCH_LENGTH } from '@lodgepole/core/api/search';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { TEXT_STYLES } from '@lodgepole/core/design/typography';
import { type ReactElement, useRef } from 'react';
import { ActivityIndicator, TextInput, View } from 'react-native';

import { createStyleHook, useTheme } from '../../lib/theme/theme';
import { Icon } from '../ui/Icon';
import { MAX_BODY_SCALE } from '../ui/textScale';
import { Touchable } from '../ui/Touchable';

export const SEARCH_PROMPT = 'Search trails, towns, peaks';

interface SearchFieldProps {
  text: string;
  isSearching: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({ text, isSearching, onChangeText }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      {isSearching ? (
        <ActivityIndicator color={colors.accentText} aria-label="Searching" />
      ) : (
        <Icon name="search-outline" />
      )}
      <TextInput
        ref={inputRef}
        autoFocus
        role="searchbox"
        aria-label="Search"
        value={text}
        onChangeText={onChangeText}
        placeholder={SEARCH_PROMPT}
        placeholderTextColor={colors.textMuted}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_BODY_SCALE}
        style={styles.input}
      />
      {text !== '' && (
        <Touchable aria-label="Clear search" onPress={clearText} style={styles.clearButton}>
          <Icon name="close-circle" color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: SPACING.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  clearButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
