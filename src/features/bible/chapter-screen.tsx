import { keepPreviousData } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { createFlowingBlocks, createVerseBlocks } from '../../domain/scripture/chapter-layout';
import { createPassage, type Passage } from '../../domain/scripture/passage';
import {
  applyVersePress,
  isVerseSelected,
  type VerseSelection,
} from '../../domain/scripture/verse-selection';
import { findChapter, isWholeBibleIncluded, type Chapter } from '../../services/scripture';
import { Screen } from '../../ui/screen';
import { HeaderButton, ScreenHeader } from '../../ui/screen-header';
import { useDependencies } from '../shared/app-dependencies';
import { closeScreen } from '../shared/navigation';
import { useLibraryQuery, useUserQuery } from '../shared/queries';
import { QueryFallback } from '../shared/query-fallback';
import { ChapterNavigationBar } from './chapter-navigation-bar';
import { ChapterText } from './chapter-text';
import { SelectionBar } from './selection-bar';

export function ChapterScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ bookCode: string; chapter: string; verse?: string }>();
  const chapterRef = { bookCode: parameters.bookCode, chapter: Number(parameters.chapter) };
  const chapterQuery = useLibraryQuery(
    ['chapter', chapterRef],
    // The fallback library has only scattered verses of a chapter.
    async (dependencies) =>
      (await isWholeBibleIncluded(dependencies)) ? findChapter(dependencies, chapterRef) : null,
    { placeholderData: keepPreviousData },
  );
  const screenReaderQuery = useUserQuery(['screenReader'], ({ screenReader }) =>
    screenReader.isEnabled(),
  );
  const chapter = chapterQuery.data;
  if (chapter === null) return <Redirect href="/library" />;

  if (chapter === undefined || screenReaderQuery.isPending) {
    return (
      <Screen>
        <ScreenHeader onBack={closeScreen} />
        <QueryFallback query={chapterQuery} />
      </Screen>
    );
  }

  return (
    <ChapterReader
      key={chapter.reference}
      chapter={chapter}
      initialVerse={Number(parameters.verse ?? 1)}
      isScreenReaderEnabled={screenReaderQuery.data ?? false}
    />
  );
}

interface ChapterReaderProps {
  chapter: Chapter;
  initialVerse: number;
  isScreenReaderEnabled: boolean;
}

function ChapterReader({
  chapter,
  initialVerse,
  isScreenReaderEnabled,
}: ChapterReaderProps): ReactElement {
  const { haptics } = useDependencies();
  const [selection, setSelection] = useState<VerseSelection | null>(null);
  const blocks = useMemo(
    () => (isScreenReaderEnabled ? createVerseBlocks : createFlowingBlocks)(chapter.verses),
    [chapter, isScreenReaderEnabled],
  );

  const handleVersePress = useCallback(
    (verse: number) => {
      haptics.playSelection();
      setSelection((currentSelection) => applyVersePress(currentSelection, verse));
    },
    [haptics],
  );

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader
        title={chapter.reference}
        onBack={closeScreen}
        trailing={selection && <HeaderButton label="Clear" onPress={() => setSelection(null)} />}
      />
      <ChapterText
        blocks={blocks}
        initialVerse={initialVerse}
        selection={selection}
        onPressVerse={handleVersePress}
      />
      {selection ? (
        <SelectionBar passage={createSelectedPassage(chapter, selection)} />
      ) : (
        <ChapterNavigationBar chapter={chapter} />
      )}
    </Screen>
  );
}

function createSelectedPassage(
  { bookCode, chapter, verses }: Chapter,
  selection: VerseSelection,
): Passage {
  const selectedVerses = verses.filter(({ verse }) => isVerseSelected(selection, verse));
  return createPassage({ bookCode, chapter, ...selection }, selectedVerses);
}
