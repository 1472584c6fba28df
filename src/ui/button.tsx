import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, type ColorName } from './tokens';
import { Touchable } from './touchable';

type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'destructive'
  | 'link'
  | 'neutralLink'
  | 'destructiveLink'
  | 'mutedLink';

/** A variant without `background` is text alone. */
const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; background?: ColorName }> = {
  primary: { content: 'onPrimary', background: 'primary' },
  secondary: { content: 'text', background: 'surfaceMuted' },
  destructive: { content: 'onPrimary', background: 'danger' },
  link: { content: 'accent' },
  // For Cancel, because the light accent colour is close to the danger colour.
  neutralLink: { content: 'textMuted' },
  destructiveLink: { content: 'danger' },
  mutedLink: { content: 'textMuted' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { content, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        background && [styles.pill, { backgroundColor: colors[background] }],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon icon={icon} color={content} />}
      <Text
        variant={variant === 'mutedLink' ? 'caption' : 'bodyStrong'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  pill: {
    minHeight: 54,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    // Half of the minimum height, so that a label on several lines clears the corners.
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
});
