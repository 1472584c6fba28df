import type { SqlExecutor } from '../adapters/sql-database';
import { listFavouritePrayerSummaries } from '../database/custom-prayer-repository';
import {
  deleteFavourite,
  hasFavourite,
  insertFavourites,
  listFavourites,
} from '../database/favourite-repository';
import { readSettings, writeSettings } from '../database/settings-repository';
import {
  convertPassagePreview,
  createPrayerPreview,
  formatUnavailableTitle,
  type TextPreview,
} from '../domain/text/text-preview';
import { isSameTextRef, type TextRef } from '../domain/text/text-ref';
import { formatUtcTimestamp } from '../domain/timestamps';
import type { Dependencies } from './dependencies';
import { selectFavouriteText } from './scheduling/rotation';
import { listPassagePreviews } from './scripture';
import type { TextDatabases } from './texts';

interface FavouritePreview extends TextPreview {
  /** True for the favourite that the rotation selects next. */
  isNext: boolean;
}

export function isFavourite(
  { userDatabase }: Pick<Dependencies, 'userDatabase'>,
  textRef: TextRef,
): Promise<boolean> {
  return hasFavourite(userDatabase, textRef);
}

/** Returns every favourite in rotation order, including the unavailable ones. */
export async function listFavouritePreviews(databases: TextDatabases): Promise<FavouritePreview[]> {
  const textRefs = (await listFavourites(databases.userDatabase)).map(({ textRef }) => textRef);
  const passageIds = textRefs.filter(({ kind }) => kind === 'library').map(({ id }) => id);
  const passages = await listPassagePreviews(databases, passageIds);
  const prayers = await listFavouritePrayerSummaries(databases.userDatabase);
  const { text: nextText } = await selectFavouriteText(databases);

  const previewsByKind = {
    library: new Map(passages.map((passage) => [passage.id, convertPassagePreview(passage)])),
    custom: new Map(prayers.map((prayer) => [prayer.id, createPrayerPreview(prayer)])),
  };
  return textRefs.map((textRef) => {
    const availableText = previewsByKind[textRef.kind].get(textRef.id);
    return {
      textRef,
      title: availableText?.title ?? formatUnavailableTitle(textRef),
      preview: availableText?.preview ?? null,
      isNext: isSameTextRef(textRef, nextText.textRef),
    };
  });
}

/** Appends `textRef` to the rotation, without changing which favourite is next. Idempotent. */
export function addFavourite(
  { userDatabase, clock }: Pick<Dependencies, 'userDatabase' | 'clock'>,
  textRef: TextRef,
): Promise<void> {
  return userDatabase.runTransaction(async (transaction) => {
    if (await hasFavourite(transaction, textRef)) return;

    const favourites = await listFavourites(transaction);
    const nextIndex = await readNextIndex(transaction, favourites.length);
    const currentTimestamp = formatUtcTimestamp(clock.getCurrentTime());
    const lastTimestamp = favourites.at(-1)?.addedAt ?? currentTimestamp;
    // The rotation is ordered by addedAt, and the clock may have been set back.
    const addedAt = lastTimestamp > currentTimestamp ? lastTimestamp : currentTimestamp;

    await insertFavourites(transaction, [{ textRef, addedAt }]);
    await writeSettings(transaction, { rotateIndex: nextIndex });
  });
}

export function removeFavourite(
  { userDatabase }: Pick<Dependencies, 'userDatabase'>,
  textRef: TextRef,
): Promise<void> {
  return userDatabase.runTransaction((transaction) => removeFromRotation(transaction, textRef));
}

/** Deletes a favourite. The next favourite stays next or, if it is `textRef`, its successor is. */
export async function removeFromRotation(
  transaction: SqlExecutor,
  textRef: TextRef,
): Promise<void> {
  const favourites = await listFavourites(transaction);
  const removedIndex = favourites.findIndex((other) => isSameTextRef(other.textRef, textRef));
  if (removedIndex === -1) return;

  const nextIndex = await readNextIndex(transaction, favourites.length);
  const shiftedIndex = removedIndex < nextIndex ? nextIndex - 1 : nextIndex;

  await deleteFavourite(transaction, textRef);
  await writeSettings(transaction, { rotateIndex: wrapIndex(shiftedIndex, favourites.length - 1) });
}

/** A restored `rotateIndex` may exceed `favouriteCount`. */
async function readNextIndex(transaction: SqlExecutor, favouriteCount: number): Promise<number> {
  const { rotateIndex } = await readSettings(transaction);
  return wrapIndex(rotateIndex, favouriteCount);
}

function wrapIndex(index: number, favouriteCount: number): number {
  return favouriteCount === 0 ? 0 : index % favouriteCount;
}
