import * as v from 'valibot';

import {
  deleteCustomPrayerRow,
  findCustomPrayer,
  insertCustomPrayers,
  listPrayerSummaries,
  updateCustomPrayer,
} from '../database/custom-prayer-repository';
import { switchPrayerSchedulesToRotation } from '../database/schedule-repository';
import {
  customPrayerInputSchema,
  type CustomPrayer,
  type CustomPrayerInput,
  type PrayerCursor,
} from '../domain/prayers/custom-prayer';
import { createPrayerPreview, type TextPreview } from '../domain/text/text-preview';
import { formatUtcTimestamp } from '../domain/timestamps';
import type { Dependencies } from './dependencies';
import { removeFromRotation } from './favourites';

const PAGE_SIZE = 50;

interface PrayerPage {
  previews: TextPreview[];
  /** Null on the last page. */
  nextCursor: PrayerCursor | null;
}

export function findStoredPrayer(
  { userDatabase }: Pick<Dependencies, 'userDatabase'>,
  id: string,
): Promise<CustomPrayer | null> {
  return findCustomPrayer(userDatabase, id);
}

/** Returns one page of prayers, newest first. A null `cursor` selects the first page. */
export async function getPrayerPage(
  { userDatabase }: Pick<Dependencies, 'userDatabase'>,
  cursor: PrayerCursor | null,
): Promise<PrayerPage> {
  // One row beyond the page shows whether another page exists.
  const summaries = await listPrayerSummaries(userDatabase, cursor, PAGE_SIZE + 1);
  const cursorRow = summaries.length > PAGE_SIZE ? summaries[PAGE_SIZE - 1] : undefined;

  return {
    previews: summaries.slice(0, PAGE_SIZE).map(createPrayerPreview),
    nextCursor: cursorRow ? { createdAt: cursorRow.createdAt, id: cursorRow.id } : null,
  };
}

/**
 * Inserts or updates the prayer `id`, so a repeated save creates no duplicate. Rejects with a
 * `ValiError` when `input` fails `customPrayerInputSchema`.
 */
export async function saveCustomPrayer(
  { userDatabase, clock }: Pick<Dependencies, 'userDatabase' | 'clock'>,
  id: string,
  input: CustomPrayerInput,
): Promise<void> {
  const updatedAt = formatUtcTimestamp(clock.getCurrentTime());
  const prayer = { ...v.parse(customPrayerInputSchema, input), id, updatedAt };

  await userDatabase.runTransaction(async (transaction) => {
    if (await findCustomPrayer(transaction, id)) await updateCustomPrayer(transaction, prayer);
    else await insertCustomPrayers(transaction, [{ ...prayer, createdAt: updatedAt }]);
  });
}

/** Also removes the prayer's favourite and switches its schedules to the favourites. */
export function deleteCustomPrayer(
  { userDatabase }: Pick<Dependencies, 'userDatabase'>,
  id: string,
): Promise<void> {
  return userDatabase.runTransaction(async (transaction) => {
    await removeFromRotation(transaction, { kind: 'custom', id });
    await switchPrayerSchedulesToRotation(transaction, id);
    await deleteCustomPrayerRow(transaction, id);
  });
}
