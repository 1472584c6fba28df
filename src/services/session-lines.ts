import type { Session } from '../domain/scheduling/session';
import { joinLines, splitLines, type TextLine } from '../domain/text/prayer-text';
import { findPrayerText, type TextDatabases } from './texts';

/** Returns the lines of the snapshot, with the library's line styles while its words are the same. */
export async function listSessionLines(
  databases: TextDatabases,
  { textRef, textSnapshot }: Session,
): Promise<readonly TextLine[]> {
  const text = textRef.kind === 'library' ? await findPrayerText(databases, textRef) : null;
  return text && joinLines(text.lines) === textSnapshot ? text.lines : splitLines(textSnapshot);
}
