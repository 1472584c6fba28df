import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '../../ui/text';
import { COLUMN_STYLE, SPACING } from '../../ui/tokens';
import { MAX_FONT_SCALES } from '../../ui/typography';

interface SkyMessageProps {
  title: string;
  message: string;
}

/** Fills the upper sky of a `SkyLayout` that cannot show its prayer text. */
export function SkyMessage({ title, message }: SkyMessageProps): ReactElement {
  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Text variant="display">{title}</Text>
      <Text variant="readingItalic" maxFontSizeMultiplier={MAX_FONT_SCALES.heading}>
        {message}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...COLUMN_STYLE,
    gap: SPACING.md,
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.md,
  },
});
