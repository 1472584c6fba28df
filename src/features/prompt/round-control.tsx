import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADIUS, SKY_COLORS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { CELL_MAX_FONT_SCALE } from '../../ui/typography';
import { useIsWindowTall } from '../shared/use-is-window-tall';

const CIRCLE_SIZE = 72;
const COMPACT_CIRCLE_SIZE = 60;

interface RoundControlProps {
  icon: LucideIcon;
  label: string;
  /** Replaces `label` for a screen reader. */
  accessibilityLabel?: string;
  isActive?: boolean;
  onPress: () => void;
  /** Drawn behind the circle. */
  children?: ReactNode;
}

export function RoundControl({
  icon,
  label,
  accessibilityLabel = label,
  isActive = false,
  onPress,
  children,
}: RoundControlProps): ReactElement {
  const size = useIsWindowTall() ? CIRCLE_SIZE : COMPACT_CIRCLE_SIZE;

  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.control}
    >
      <View>
        {children}
        <View
          style={[styles.circle, { width: size, height: size }, isActive && styles.activeCircle]}
        >
          <Icon icon={icon} color="onPrimary" size={28} />
        </View>
      </View>
      <Text variant="bodyStrong" isCentered maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Gives each `RoundControl` in it an equal share of the width. */
export function RoundControlRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  control: { flex: 1, alignItems: 'center', gap: SPACING.md },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: SKY_COLORS.primary,
  },
  activeCircle: { backgroundColor: SKY_COLORS.accent },
});
