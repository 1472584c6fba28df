import type { ComponentProps, ReactElement } from 'react';

import { Screen } from '../../ui/screen';
import { QueryFallback } from '../shared/query-fallback';
import { ScheduleEditorHeader } from './schedule-editor-header';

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
