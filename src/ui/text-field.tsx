import { useState, type ComponentPropsWithRef, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { ErrorMessage } from './error-message';
import { Section } from './section';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';
import { TEXT_STYLES } from './typography';

type TextFieldProps = Omit<ComponentPropsWithRef<typeof TextInput>, 'onFocus' | 'onBlur'> & {
  label: string;
  errorMessage?: string;
};

export function TextField({
  label,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const error = errorMessage !== undefined && <ErrorMessage message={errorMessage} />;

  return (
    <Section label={label}>
      {/* The end of a multiline field can be off screen or behind the keyboard. */}
      {inputProps.multiline && error}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: errorMessage === undefined ? validBorderColor : colors.danger,
          },
          style,
        ]}
        {...inputProps}
      />
      {!inputProps.multiline && error}
    </Section>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: TEXT_STYLES.reading.fontFamily,
    fontSize: TEXT_STYLES.reading.fontSize,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    // The border colour is the focus indicator.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // iOS misaligns the text of a single-line input that has a line height.
  multilineInput: { lineHeight: TEXT_STYLES.reading.lineHeight },
});
