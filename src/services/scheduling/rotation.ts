import { listFavourites } from '../../database/favourite-repository';
import { findSchedule, updateSchedule } from '../../database/schedule-repository';
import { readSettings, writeSettings } from '../../database/settings-repository';
import type { Schedule } from '../../domain/scheduling/schedule';
import type { RotationKind, Session } from '../../domain/scheduling/session';
import type { PrayerText } from '../../domain/text/prayer-text';
import { DEFAULT_TEXT_REF, isSameTextRef, type TextRef } from '../../domain/text/text-ref';
import { listCollectionPassageIds } from '../scripture';
import { findPrayerText, type TextDatabases } from '../texts';

export interface TextSelection {
  text: PrayerText;
  /** Null for a fixed text and for the default text. `nextIndex` is stored on completion. */
  rotation: { kind: RotationKind; nextIndex: number } | null;
}

async function selectDefaultText(databases: TextDatabases): Promise<TextSelection> {
  const text = await findPrayerText(databases, DEFAULT_TEXT_REF);
  if (text === null) throw new Error(`the library does not contain ${DEFAULT_TEXT_REF.id}`);
  return { text, rotation: null };
}

/** Selects the first available text from `startIndex`, wrapping around at the end. */
async function selectRotatingText(
  databases: TextDatabases,
  kind: RotationKind,
  textRefs: readonly TextRef[],
  startIndex: number,
): Promise<TextSelection> {
  for (let offset = 0; offset < textRefs.length; offset += 1) {
    const index = (startIndex + offset) % textRefs.length;
    const textRef = textRefs[index];
    const text = textRef && (await findPrayerText(databases, textRef));
    if (text) return { text, rotation: { kind, nextIndex: (index + 1) % textRefs.length } };
  }
  return selectDefaultText(databases);
}

export async function selectFavouriteText(databases: TextDatabases): Promise<TextSelection> {
  const favourites = await listFavourites(databases.userDatabase);
  const { rotateIndex } = await readSettings(databases.userDatabase);
  const textRefs = favourites.map((favourite) => favourite.textRef);
  return selectRotatingText(databases, 'favourites', textRefs, rotateIndex);
}

/** Selects the text that `schedule` would open now. An unavailable text gives the default text. */
export async function selectScheduleText(
  databases: TextDatabases,
  { textRef, collectionIndex }: Schedule,
): Promise<TextSelection> {
  if (textRef.kind !== 'rotate') {
    const text = await findPrayerText(databases, textRef);
    return text ? { text, rotation: null } : selectDefaultText(databases);
  }
  if (textRef.collectionTag === undefined) return selectFavouriteText(databases);

  const passageIds = await listCollectionPassageIds(databases, textRef.collectionTag);
  const textRefs = passageIds.map((id): TextRef => ({ kind: 'library', id }));
  return selectRotatingText(databases, 'collection', textRefs, collectionIndex);
}

/**
 * Returns null when the rotation no longer selects the session's text. That text was removed or
 * replaced while the session was open, so advancing would skip its successor.
 */
function findNextIndex(session: Session, { text, rotation }: TextSelection): number | null {
  if (rotation?.kind !== session.rotationKind || session.textRef.kind === 'rotate') return null;
  return isSameTextRef(session.textRef, text.textRef) ? rotation.nextIndex : null;
}

/** Advances the rotation that selected the text of a completed `session`, if there is one. */
export async function advanceRotation(databases: TextDatabases, session: Session): Promise<void> {
  const { userDatabase } = databases;

  if (session.rotationKind === 'favourites') {
    const rotateIndex = findNextIndex(session, await selectFavouriteText(databases));
    if (rotateIndex !== null) await writeSettings(userDatabase, { rotateIndex });
  }

  if (session.rotationKind === 'collection' && session.scheduleId !== null) {
    const schedule = await findSchedule(userDatabase, session.scheduleId);
    if (schedule === null) return;
    const collectionIndex = findNextIndex(session, await selectScheduleText(databases, schedule));
    if (collectionIndex === null) return;
    await updateSchedule(userDatabase, { ...schedule, collectionIndex });
  }
}
