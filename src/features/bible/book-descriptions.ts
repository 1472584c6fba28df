export function describeChapterCount(chapterCount: number): string {
  return chapterCount === 1 ? '1 chapter' : `${chapterCount} chapters`;
}
