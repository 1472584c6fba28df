import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { CustomPrayer } from '../../domain/prayers/custom-prayer';
import { findStoredPrayer } from '../../services/custom-prayers';
import { Screen } from '../../ui/screen';
import { HeaderButton, ScreenHeader } from '../../ui/screen-header';
import { closeScreen } from '../shared/navigation';
import { useUserQuery } from '../shared/queries';
import { QueryFallback } from '../shared/query-fallback';
import { PrayerForm } from './prayer-form';

export function EditPrayerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const prayerQuery = useUserQuery(['customPrayer', id], (dependencies) =>
    findStoredPrayer(dependencies, id),
  );
  if (prayerQuery.data !== undefined) return <StoredPrayerForm prayer={prayerQuery.data} />;

  return (
    <Screen>
      <ScreenHeader leading={<HeaderButton label="Cancel" onPress={closeScreen} />} />
      <QueryFallback query={prayerQuery} />
    </Screen>
  );
}

function StoredPrayerForm({ prayer }: { prayer: CustomPrayer | null }): ReactElement {
  // The first value is kept, so that the form stays mounted while it closes after a deletion.
  const [initialPrayer] = useState(prayer);
  if (initialPrayer === null) return <Redirect href="/library" />;

  const { id, title, body, locale } = initialPrayer;
  return <PrayerForm prayerId={id} isNew={false} initialValues={{ title, body, locale }} />;
}
