import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getBook, type Book } from '../../../domain/scripture/books';
import type { SearchResults } from '../../../domain/search/search-results';
import { isWholeBibleIncluded } from '../../../services/scripture';
import { Card } from '../../../ui/card';
import { ButtonRow, Row } from '../../../ui/row';
import { SkyWindow } from '../../../ui/sky/sky-window';
import { COLUMN_STYLE, SPACING } from '../../../ui/tokens';
import { openBook } from '../../bible/bible-navigation';
import { describeChapterCount } from '../../bible/book-descriptions';
import { useLibraryQuery } from '../../shared/queries';
import { getCollectionSkyPhase } from '../collection-sky';
import { RotationRow } from '../rotation-row';
import { useIsInPicker } from '../text-picker-context';
import { TextRow } from '../text-row';
import { ReferenceProblemBanner } from './reference-problem-banner';
import { createHitRow } from './search-hit-row';

export function countDirectMatches({ references, collections }: SearchResults): number {
  return references.passages.length + references.bookCodes.length + collections.length;
}

/** The passages, books and collections that a query names, above its full-text results. */
export function DirectMatches({ results }: { results: SearchResults }): ReactElement | null {
  const { problem, passages, bookCodes } = results.references;
  const hasMatches = countDirectMatches(results) > 0;
  if (!hasMatches && problem === null) return null;

  return (
    <View style={styles.container}>
      {problem && <ReferenceProblemBanner problem={problem} />}
      {hasMatches && (
        <Card>
          {passages.map((hit) => (
            <TextRow key={hit.textRef.id} row={createHitRow(hit)} />
          ))}
          {bookCodes.map((bookCode) => (
            <BookRow key={bookCode} book={getBook(bookCode)} />
          ))}
          {results.collections.map(({ tag, title, description }) => (
            <RotationRow
              key={tag}
              rotationRef={{ kind: 'rotate', id: null, collectionTag: tag }}
              title={`${title} collection`}
              subtitle={description}
              leading={<SkyWindow phase={getCollectionSkyPhase(tag)} width={36} />}
            />
          ))}
        </Card>
      )}
    </View>
  );
}

function BookRow({ book }: { book: Book }): ReactElement {
  const isInPicker = useIsInPicker();
  const hasWholeBible = useLibraryQuery(['hasWholeBible'], isWholeBibleIncluded).data;

  if (isInPicker || hasWholeBible === false) {
    return <Row icon={BookOpen} title={book.name} subtitle="Now type a chapter and verse" />;
  }

  return (
    <ButtonRow
      icon={BookOpen}
      title={book.name}
      subtitle={describeChapterCount(book.chapterCount)}
      onPress={() => {
        Keyboard.dismiss();
        openBook(book);
      }}
    />
  );
}

const styles = StyleSheet.create({
  container: { ...COLUMN_STYLE, gap: SPACING.md, paddingTop: SPACING.sm },
});
