import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { COLUMN_STYLE, MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens';
import { CELL_MAX_FONT_SCALE } from '../../ui/typography';

/** Below this window height, the space under the header goes to the text. */
const MIN_TALL_WINDOW_HEIGHT = 700;

interface SkyHeaderProps {
  title: string;
  /** Shows the back chevron. */
  onBack?: () => void;
  /** A control at the end of the row. */
  children?: ReactNode;
}

export function SkyHeader({ title, onBack, children }: SkyHeaderProps): ReactElement {
  const isWindowTall = useSafeAreaFrame().height >= MIN_TALL_WINDOW_HEIGHT;

  return (
    <View
      style={[
        styles.header,
        {
          paddingStart: onBack ? SPACING.sm : SPACING.xxl,
          marginBottom: isWindowTall ? SPACING.lg : 0,
        },
      ]}
    >
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      <Text
        role="heading"
        variant="label"
        color="textMuted"
        numberOfLines={3}
        maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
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
