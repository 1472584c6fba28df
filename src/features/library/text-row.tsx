import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextRange } from '../../domain/search/search-results';
import type { TextPreview } from '../../domain/text/text-preview';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { MarkedText } from './marked-text';
import { useTextOption } from './text-picker-context';

const CHOSEN_BADGE = { label: 'Chosen', color: 'onPrimary', background: 'primary' } as const;
const NEXT_BADGE = { label: 'Next', color: 'accent', background: 'accentMuted' } as const;

export interface TextRowContent extends TextPreview {
  /** True for the favourite that the rotation selects next. */
  isNext?: boolean;
  /** The words that a search matched. */
  marks?: { title: TextRange[]; preview: TextRange[] };
}

export const TextRow = memo(function TextRow({ row }: { row: TextRowContent }): ReactElement {
  const colors = useColors();
  const { isSelected, onPress } = useTextOption(row.textRef);
  const preview = row.preview ?? 'Not available on this phone.';
  const badge = isSelected ? CHOSEN_BADGE : row.isNext ? NEXT_BADGE : null;

  return (
    <Touchable
      role="button"
      aria-label={[row.title, badge?.label, preview].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.titleLine}>
        <Text variant="captionStrong" color="accent" style={styles.title}>
          <MarkedText text={row.title} ranges={row.marks?.title} />
        </Text>
        {badge && (
          <View style={[styles.badge, { backgroundColor: colors[badge.background] }]}>
            <Text variant="label" color={badge.color}>
              {badge.label}
            </Text>
          </View>
        )}
      </View>
      <Text variant="excerpt" color={row.preview === null ? 'textMuted' : 'text'}>
        <MarkedText text={preview} ranges={row.marks?.preview} />
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { maxWidth: '100%' },
  badge: { paddingHorizontal: 10, paddingVertical: 2, borderRadius: RADIUS.pill },
});
