import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Schedule } from '../../domain/scheduling/schedule';
import { ScheduleForm } from './schedule-form';
import { ScheduleLoadingScreen } from './schedule-loading-screen';
import { useSchedules } from './use-schedules';

export function EditScheduleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const schedulesQuery = useSchedules();
  if (schedulesQuery.data === undefined) return <ScheduleLoadingScreen query={schedulesQuery} />;

  return <StoredScheduleForm schedule={schedulesQuery.data.find((other) => other.id === id)} />;
}

function StoredScheduleForm({ schedule }: { schedule: Schedule | undefined }): ReactElement {
  // The first value is kept, so that the form stays mounted while it closes after a deletion.
  const [initialSchedule] = useState(schedule);
  if (initialSchedule === undefined) return <Redirect href="/" />;

  return <ScheduleForm scheduleId={initialSchedule.id} initialValues={initialSchedule} />;
}
