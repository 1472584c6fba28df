import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  countCharacters,
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  type CustomPrayerInput,
} from '../../domain/prayers/custom-prayer';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { SPACING } from '../../ui/tokens';

/** The fraction of its limit from which a field shows its length. */
const COUNTER_THRESHOLD = 0.75;

const FIELDS = {
  title: { label: 'Title', maxLength: MAX_TITLE_LENGTH, blankMessage: 'Give your prayer a title.' },
  body: {
    label: 'Prayer or passage',
    maxLength: MAX_BODY_LENGTH,
    blankMessage: 'Add the words of your prayer.',
  },
};

type PrayerTextFieldProps = Omit<ComponentProps<typeof TextField>, 'label'> & {
  name: keyof typeof FIELDS;
  control: Control<CustomPrayerInput>;
};

/** The input has no `maxLength`, which would silently truncate a paste. */
export function PrayerTextField({
  name,
  control,
  ...inputProps
}: PrayerTextFieldProps): ReactElement {
  const { label, maxLength, blankMessage } = FIELDS[name];
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name, control });
  const characterCount = countCharacters(value);

  function getErrorMessage(): string | undefined {
    if (characterCount > maxLength) return `Shorten this to ${formatCount(maxLength)} characters.`;
    return error?.message === 'blank' ? blankMessage : undefined;
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label={label}
        errorMessage={getErrorMessage()}
        autoCapitalize="sentences"
        value={value}
        onChangeText={onChange}
        {...inputProps}
      />
      {characterCount >= maxLength * COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          color={characterCount > maxLength ? 'danger' : 'textMuted'}
          style={styles.counter}
        >
          {`${formatCount(characterCount)} of ${formatCount(maxLength)}`}
        </Text>
      )}
    </View>
  );
}

function formatCount(count: number): string {
  return count.toLocaleString('en');
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  counter: { alignSelf: 'flex-end', paddingHorizontal: SPACING.xs },
});
