import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { SPACING } from './tokens';

interface SectionProps {
  label: string;
  children?: ReactNode;
}

/** A group of controls under a label in spaced capitals. */
export function Section({ label, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="textMuted" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  label: { paddingHorizontal: SPACING.xs },
});
