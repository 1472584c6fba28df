import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';
import { COLUMN_STYLE, MIN_TOUCH_SIZE, SPACING } from './tokens';
import { Touchable } from './touchable';
import { CELL_MAX_FONT_SCALE } from './typography';

interface ScreenHeaderProps {
  title?: string;
  /** Shows the back chevron. */
  onBack?: () => void;
  /** Shown when there is no `onBack`. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  leading,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.actions}>
        {onBack ? <IconButton icon={ChevronLeft} label="Back" onPress={onBack} /> : leading}
      </View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="bodyStrong"
          isCentered
          maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.actions, styles.trailingActions]}>{trailing}</View>
    </View>
  );
}

interface HeaderButtonProps {
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
}

/** A text action of a header, such as Cancel or Save. */
export function HeaderButton({ label, onPress, isPrimary }: HeaderButtonProps): ReactElement {
  return (
    <Touchable role="button" aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Text
        variant={isPrimary ? 'bodyStrong' : 'body'}
        color="accent"
        maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    ...COLUMN_STYLE,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
  // Equal minimum widths keep the title centred beside an icon or "Cancel".
  actions: { minWidth: 76, flexDirection: 'row' },
  trailingActions: { justifyContent: 'flex-end' },
  title: { flex: 1 },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
