import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { SwitchTrack } from './switch';
import { Text } from './text';
import { useColors } from './theme';
import { SPACING } from './tokens';
import { Touchable } from './touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  /** The current value, beside the title when both fit on one line. */
  value?: string;
  icon?: LucideIcon;
  /** Replaces `icon`, for example with a `SkyWindow`. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

function getRowLabel({ title, value, subtitle }: RowProps): string {
  return [title, value, subtitle].filter(Boolean).join(', ');
}

/** The layout of one row of a `Card`. It is not interactive. */
export function Row({
  title,
  subtitle,
  value,
  icon,
  leading,
  isDestructive = false,
  trailing,
}: RowProps & { trailing?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {icon ? <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} /> : leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text color={isDestructive ? 'danger' : 'text'} style={styles.wrappingText}>
            {title}
          </Text>
          {value !== undefined && (
            <Text color="textMuted" style={styles.wrappingText}>
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

interface ButtonRowProps extends RowProps {
  onPress: () => void;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** False when a press opens no screen, sheet or picker. */
  hasChevron?: boolean;
}

export function ButtonRow({
  onPress,
  isBusy = false,
  hasChevron = true,
  ...rowProps
}: ButtonRowProps): ReactElement {
  const colors = useColors();
  const spinner = <ActivityIndicator aria-hidden color={colors.accent} />;
  const chevron = hasChevron && <Icon icon={ChevronRight} color="textMuted" size={18} />;

  return (
    <Touchable
      role="button"
      aria-label={getRowLabel(rowProps)}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
    >
      <Row {...rowProps} trailing={isBusy ? spinner : chevron} />
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: RowProps & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={getRowLabel(rowProps)}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <Row {...rowProps} trailing={<SwitchTrack isOn={isOn} />} />
    </Touchable>
  );
}

export function RadioRow({
  isSelected,
  onPress,
  ...rowProps
}: RowProps & { isSelected: boolean; onPress: () => void }): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={getRowLabel(rowProps)}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <Row {...rowProps} trailing={isSelected && <Icon icon={Check} color="accent" />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  wrappingText: { flexShrink: 1 },
});
