import { listFavourites } from '../../database/favourite-repository';
import { listSchedules } from '../../database/schedule-repository';
import { findCompletedDateRange } from '../../database/session-repository';
import { hasCustomPrayer } from '../../database/user-data-repository';
import type { Dependencies } from '../dependencies';

/** Whether a restore would replace a prayer, a favourite, a schedule or a completed session. */
export async function hasUserData({
  userDatabase,
}: Pick<Dependencies, 'userDatabase'>): Promise<boolean> {
  return (
    (await hasCustomPrayer(userDatabase)) ||
    (await findCompletedDateRange(userDatabase)) !== null ||
    (await listSchedules(userDatabase)).length > 0 ||
    (await listFavourites(userDatabase)).length > 0
  );
}
