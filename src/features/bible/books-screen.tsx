import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BOOKS, getBook, type Book } from '../../domain/scripture/books';
import { Card } from '../../ui/card';
import { ButtonRow } from '../../ui/row';
import { Screen, ScrollContent } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { COLUMN_STYLE, SPACING } from '../../ui/tokens';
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
    <Screen>
      <ScreenHeader title="The whole Bible" onBack={closeScreen} />
      <View style={styles.tabs}>
        <SegmentedControl
          label="Testament"
          optionRole="tab"
          options={TESTAMENTS}
          value={testament}
          onChange={setTestament}
        />
      </View>
      <ScrollContent key={testament}>
        {BOOK_GROUPS[testament].map(({ label, books }) => (
          <Section key={label} label={label}>
            <Card>
              {books.map((book) => (
                <ButtonRow
                  key={book.code}
                  title={book.name}
                  value={describeChapterCount(book.chapterCount)}
                  onPress={() => openBook(book)}
                />
              ))}
            </Card>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { ...COLUMN_STYLE, paddingBottom: SPACING.md },
});
