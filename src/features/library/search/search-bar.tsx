import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '../../../ui/icon';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { CELL_MAX_FONT_SCALE, TEXT_STYLES } from '../../../ui/typography';

interface SearchBarProps {
  /** Null until the field is focused, and again after Cancel. */
  queryText: string | null;
  onChange: (queryText: string | null) => void;
}

export function SearchBar({ queryText, onChange }: SearchBarProps): ReactElement {
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const isSearching = queryText !== null;
  const borderColor = isSearching ? colors.accent : colors.border;

  function clearSearch(): void {
    inputRef.current?.focus();
    onChange('');
  }

  function cancelSearch(): void {
    inputRef.current?.blur();
    onChange(null);
  }

  return (
    <View style={styles.bar}>
      <View style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
        <Icon icon={Search} color="textMuted" />
        <TextInput
          ref={inputRef}
          aria-label="Search"
          placeholder={isSearching ? 'Search' : 'A word, or “John 3:16”'}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
          value={queryText ?? ''}
          onChangeText={onChange}
          onFocus={isSearching ? undefined : () => onChange('')}
          style={[styles.input, { color: colors.text }]}
        />
        {Boolean(queryText) && (
          <IconButton icon={X} label="Clear search" color="textMuted" onPress={clearSearch} />
        )}
      </View>
      {isSearching && (
        <Touchable
          role="button"
          aria-label="Cancel search"
          onPress={cancelSearch}
          style={styles.cancelButton}
        >
          <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}>
            Cancel
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  input: {
    // iOS misplaces the text of a single-line field that has a line height.
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    // The field's border colour is the focus indicator.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  cancelButton: { justifyContent: 'center', paddingLeft: SPACING.md },
});
