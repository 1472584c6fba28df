import type { ComponentProps, ReactElement } from 'react';

import { Screen } from '../../ui/screen';
import { HeaderButton, ScreenHeader } from '../../ui/screen-header';
import { closeScreen } from '../shared/navigation';
import { QueryFallback } from '../shared/query-fallback';

export function ScheduleEditorHeader(): ReactElement {
  return (
    <ScreenHeader
      title="Prayer time"
      leading={<HeaderButton label="Cancel" onPress={closeScreen} />}
    />
  );
}

export function ScheduleLoadingScreen({
  query,
}: ComponentProps<typeof QueryFallback>): ReactElement {
  return (
    <Screen>
      <ScheduleEditorHeader />
      <QueryFallback query={query} />
    </Screen>
  );
}
