import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import type { ReferenceProblem } from '../../../domain/search/search-results';
import { Banner } from '../../../ui/banner';
import { describeChapterCount } from '../../bible/book-descriptions';

function describeProblem(problem: ReferenceProblem): { title: string; message: string } {
  switch (problem.kind) {
    case 'chapterOutOfRange':
      return {
        title: 'There is no such chapter',
        message: `${problem.bookName} has ${describeChapterCount(problem.chapterCount)}.`,
      };
    case 'verseOutOfRange':
      return {
        title: 'There is no such verse',
        message: `${problem.chapterReference} ends at verse ${problem.lastVerse}.`,
      };
    case 'verseOmitted':
      return {
        title: 'Not in this translation',
        message: `${problem.reference} is not in the Berean Standard Bible, which follows the earliest manuscripts.`,
      };
    case 'rangeAcrossChapters':
      return {
        title: 'A passage stays within one chapter',
        message: 'You can pray each chapter’s part on its own.',
      };
    case 'notInFallbackLibrary':
      return {
        title: 'The whole Bible is not included',
        message: `${problem.reference} is not among the verses in this copy of the app.`,
      };
  }
}

export function ReferenceProblemBanner({ problem }: { problem: ReferenceProblem }): ReactElement {
  return <Banner icon={Info} {...describeProblem(problem)} />;
}
