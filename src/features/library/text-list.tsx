import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { COLUMN_STYLE, RADIUS, SPACING } from '../../ui/tokens';
import { useDrawDistance } from '../../ui/use-draw-distance';
import { TextRow, type TextRowContent } from './text-row';

export interface TextSection {
  heading?: { title: string; variant: 'section' | 'label' };
  rows: readonly TextRowContent[];
  /** A button below the rows. */
  action?: { label: string; onPress: () => void };
}

type RowItem = { type: 'row'; row: TextRowContent; isFirst: boolean; isLast: boolean };
type ListItem =
  | RowItem
  | ({ type: 'heading' } & NonNullable<TextSection['heading']>)
  | ({ type: 'action' } & NonNullable<TextSection['action']>);

interface TextListProps {
  sections: readonly TextSection[];
  /** Spans the full width and scrolls with the list. */
  header?: ReactElement;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
  onEndReached?: () => void;
}

/** A recycling list in which the rows of each section are drawn as one card. */
export function TextList({
  sections,
  header,
  scrollResetKey,
  onEndReached,
}: TextListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const drawDistanceProps = useDrawDistance();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = useMemo(() => sections.flatMap(listSectionItems), [sections]);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      {...drawDistanceProps}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
    />
  );
}

function listSectionItems({ heading, rows, action }: TextSection): ListItem[] {
  if (rows.length === 0) return [];

  const items: ListItem[] = rows.map((row, index) => ({
    type: 'row',
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  if (heading) items.unshift({ type: 'heading', ...heading });
  if (action) items.push({ type: 'action', ...action });
  return items;
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  return (
    <View style={COLUMN_STYLE}>
      {item.type === 'row' && <CardSegment {...item} />}
      {item.type === 'action' && (
        <Button label={item.label} variant="link" onPress={item.onPress} />
      )}
      {item.type === 'heading' && (
        <Text
          role="heading"
          variant={item.variant}
          color={item.variant === 'label' ? 'textMuted' : 'text'}
          style={styles.heading}
        >
          {item.title}
        </Text>
      )}
    </View>
  );
}

function CardSegment({ row, isFirst, isLast }: RowItem): ReactElement {
  const { surface, border } = useColors();

  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
        { backgroundColor: surface, borderColor: border },
      ]}
    >
      <TextRow row={row} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
  segment: { borderWidth: 1, borderTopWidth: 0 },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSegment: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
