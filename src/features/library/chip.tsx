import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface ChipProps {
  title: string;
  accessibilityLabel: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ title, accessibilityLabel, isSelected, onPress }: ChipProps): ReactElement {
  const { primary, surfaceMuted } = useColors();

  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? primary : surfaceMuted }]}>
        <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, paddingVertical: SPACING.xs },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
});
