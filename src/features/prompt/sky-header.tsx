import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/icon-button';
import { COLUMN_STYLE, MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens';
import { SkyTitle } from './sky-title';
import { useIsWindowTall } from '../shared/use-is-window-tall';

interface SkyHeaderProps {
  title: string;
  /** Shows the back chevron. */
  onBack?: () => void;
  /** A control at the end of the row. */
  children?: ReactNode;
}

export function SkyHeader({ title, onBack, children }: SkyHeaderProps): ReactElement {
  const isWindowTall = useIsWindowTall();

  return (
    <View
      style={[
        styles.header,
        {
          paddingStart: onBack ? SPACING.sm : SPACING.xxl,
          marginBottom: isWindowTall ? SPACING.lg : SPACING.xs,
        },
      ]}
    >
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      <SkyTitle role="heading" numberOfLines={isWindowTall ? 5 : 3} style={styles.title}>
        {title}
      </SkyTitle>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...COLUMN_STYLE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.sm,
    paddingEnd: SPACING.xxl,
  },
  title: { flex: 1, marginEnd: SPACING.md },
});
