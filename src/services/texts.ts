import type { SqlExecutor } from '../adapters/sql-database';
import { findCustomPrayer } from '../database/custom-prayer-repository';
import { findPassage } from '../database/library/passage-repository';
import { splitLines, type PrayerText } from '../domain/text/prayer-text';
import type { TextRef } from '../domain/text/text-ref';

/** `userDatabase` may be an open transaction. */
export interface TextDatabases {
  libraryDatabase: SqlExecutor;
  userDatabase: SqlExecutor;
}

/** Returns null when the prayer was deleted or the library does not contain the passage. */
export async function findPrayerText(
  { libraryDatabase, userDatabase }: TextDatabases,
  textRef: TextRef,
): Promise<PrayerText | null> {
  if (textRef.kind === 'library') {
    const passage = await findPassage(libraryDatabase, textRef.id);
    return passage && { textRef, title: passage.reference, lines: passage.lines, locale: null };
  }

  const prayer = await findCustomPrayer(userDatabase, textRef.id);
  return (
    prayer && {
      textRef,
      title: prayer.title,
      lines: splitLines(prayer.body),
      locale: prayer.locale,
    }
  );
}
