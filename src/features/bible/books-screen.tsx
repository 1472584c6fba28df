import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BOOKS, getBook, type Book } from '../../domain/scripture/books';
import { Screen, ScrollContent } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { closeScreen } from '../shared/navigation';
import { openBook } from './bible-navigation';
import { describeChapterCount } from './book-descriptions';

const TESTAMENTS = [
  { value: 'old', label: 'Old Testament' },
  { value: 'new', label: 'New Testament' },
] as const;

const BOOK_GROUPS = {
  old: [
    { label: 'The Law', books: listBookRange('GEN', 'DEU') },
    { label: 'History', books: listBookRange('JOS', 'EST') },
    { label: 'Psalms and wisdom', books: listBookRange('JOB', 'SNG') },
    { label: 'The Prophets', books: listBookRange('ISA', 'MAL') },
  ],
  new: [
    { label: 'The Gospels and Acts', books: listBookRange('MAT', 'ACT') },
    { label: 'Paul’s letters', books: listBookRange('ROM', 'PHM') },
    { label: 'Other letters and Revelation', books: listBookRange('HEB', 'REV') },
  ],
};

function listBookRange(firstCode: string, lastCode: string): Book[] {
  return BOOKS.slice(BOOKS.indexOf(getBook(firstCode)), BOOKS.indexOf(getBook(lastCode)) + 1);
}

export function BooksScreen(): ReactElement {
  const [testament, setTestament] = useState<Book['testament']>('old');

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader onBack={closeScreen} />
      <ScrollContent hasBottomInset>
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            The whole Bible
          </Text>
          <SegmentedControl
            label="Testament"
            optionRole="tab"
            options={TESTAMENTS}
            value={testament}
            onChange={setTestament}
          />
        </View>
        {BOOK_GROUPS[testament].map(({ label, books }) => (
          <Section key={label} label={label}>
            <View style={styles.grid}>
              {books.map((book) => (
                <BookCell key={book.code} book={book} />
              ))}
            </View>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}

function BookCell({ book }: { book: Book }): ReactElement {
  const { surface, border } = useColors();
  const description = describeChapterCount(book.chapterCount);

  return (
    <View style={styles.cell}>
      <Touchable
        role="button"
        aria-label={`${book.name}, ${description}`}
        onPress={() => openBook(book)}
        style={[styles.button, { backgroundColor: surface, borderColor: border }]}
      >
        <Text variant="section" style={styles.name}>
          {book.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  // Two cells share a row, unless a long name or large text needs all of it.
  cell: { minWidth: '50%', flexGrow: 1, flexShrink: 1, padding: SPACING.xs },
  button: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  name: { fontSize: 19 },
});
