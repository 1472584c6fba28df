import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Passage } from '../../domain/scripture/passage';
import { Button } from '../../ui/button';
import { FadeIn } from '../../ui/fade-in';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { COLUMN_STYLE, RADIUS, SPACING } from '../../ui/tokens';
import { CELL_MAX_FONT_SCALE } from '../../ui/typography';
import { useDependencies } from '../shared/app-dependencies';
import { openTextDetail } from '../shared/navigation';
import { describeSpeakingDuration } from './speaking-duration';

/** Names the selected passage, also to a screen reader, and opens it. */
export function SelectionBar({ passage }: { passage: Passage }): ReactElement {
  const { screenReader } = useDependencies();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { id, reference, lines } = passage;

  useEffect(() => {
    screenReader.announceMessage(`${reference} selected. Continue is at the bottom of the screen.`);
  }, [screenReader, reference]);

  return (
    <FadeIn
      startOffsetY={SPACING.xl}
      style={[
        styles.bar,
        { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.md },
      ]}
    >
      <View style={styles.text}>
        <Text variant="section" maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}>
          {reference}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}>
          {describeSpeakingDuration(lines)}
        </Text>
      </View>
      <Button
        label="Continue"
        onPress={() => openTextDetail({ kind: 'library', id })}
        style={styles.button}
      />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...COLUMN_STYLE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    // The chapter scrolls on behind the rounded corners.
    marginTop: -RADIUS.sheet,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: '0 -6px 24px rgba(9, 10, 22, 0.14)',
  },
  // The text takes the free space of a shared line. The button fills a line only after it wraps.
  text: { flexGrow: 100, flexShrink: 1 },
  button: { flexGrow: 1 },
});
