import { useState, type ReactElement } from 'react';

import { useDependencies } from '../shared/app-dependencies';
import { useSettings } from '../shared/use-settings';
import { PrayerForm } from './prayer-form';

export function NewPrayerScreen(): ReactElement {
  const { createId } = useDependencies();
  const { locale } = useSettings();
  const [prayerId] = useState(createId);

  return <PrayerForm prayerId={prayerId} isNew initialValues={{ title: '', body: '', locale }} />;
}
