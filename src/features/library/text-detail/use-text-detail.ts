import type { UseQueryResult } from '@tanstack/react-query';

import type { PrayerText } from '../../../domain/text/prayer-text';
import type { TextRef } from '../../../domain/text/text-ref';
import type { Dependencies } from '../../../services/dependencies';
import { isFavourite } from '../../../services/favourites';
import { isWholeBibleIncluded, listPassageCollections } from '../../../services/scripture';
import { findPrayerText } from '../../../services/texts';
import type { SkyPhase } from '../../../ui/sky/sky-palettes';
import { useUserQuery } from '../../shared/queries';
import { getCollectionSkyPhase } from '../collection-sky';

export interface TextDetail {
  text: PrayerText;
  skyPhase: SkyPhase;
  hasWholeBible: boolean;
}

/** `detail` is null when the text is unavailable. Such a text can still be a favourite. */
export function useTextDetail(
  textRef: TextRef,
): UseQueryResult<{ detail: TextDetail | null; isFavourite: boolean }> {
  return useUserQuery(['textDetail', textRef], async (dependencies) => ({
    detail: await findTextDetail(dependencies, textRef),
    isFavourite: await isFavourite(dependencies, textRef),
  }));
}

async function findTextDetail(
  dependencies: Dependencies,
  textRef: TextRef,
): Promise<TextDetail | null> {
  const text = await findPrayerText(dependencies, textRef);
  if (text === null) return null;

  const [firstCollection] = await listPassageCollections(dependencies, textRef.id);
  return {
    text,
    skyPhase: getCollectionSkyPhase(firstCollection?.tag),
    hasWholeBible: await isWholeBibleIncluded(dependencies),
  };
}
