import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { createStarterSchedules } from '../../services/scheduling/schedules';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useServiceMutation } from '../shared/queries';
import { SaveFailureSheet } from '../shared/save-failure-sheet';
import { useIsWindowTall } from '../shared/use-is-window-tall';

export function NoSchedules(): ReactElement {
  const isWindowTall = useIsWindowTall();
  const starterMutation = useServiceMutation(createStarterSchedules);

  return (
    <EmptyState
      skyPhases={isWindowTall ? ['dawn', 'day', 'night'] : []}
      title="No prayer times yet"
      message={'Choose a moment in your day,\nand a verse will meet you there.'}
    >
      <Button label="Add a time" icon={Plus} onPress={() => router.navigate('/schedule/new')} />
      <Button
        label="Start with morning, noon and night"
        variant="secondary"
        onPress={starterMutation.mutate}
      />
      <SaveFailureSheet mutation={starterMutation} />
    </EmptyState>
  );
}
