import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ALL_WEEKDAYS, type Schedule } from '../../domain/scheduling/schedule';
import { DEFAULT_TEXT_REF, type ScheduleTextRef } from '../../domain/text/text-ref';
import { ScheduleForm } from './schedule-form';
import { ScheduleLoadingScreen } from './schedule-loading-screen';
import { useSchedules } from './use-schedules';

const DEFAULT_HOUR = 7;
const SUGGESTED_HOURS = [DEFAULT_HOUR, 12, 21, 18, 9, 15, 6];

type TextParameters = { textKind?: string; textId?: string; collectionTag?: string };

function parseTextRef({ textKind, textId, collectionTag }: TextParameters): ScheduleTextRef {
  if (textKind === 'rotate') return { kind: textKind, id: null, collectionTag };
  if ((textKind === 'library' || textKind === 'custom') && textId) {
    return { kind: textKind, id: textId };
  }
  return DEFAULT_TEXT_REF;
}

function suggestHour(schedules: readonly Schedule[]): number {
  const usedHours = schedules.map((schedule) => schedule.hour);
  return SUGGESTED_HOURS.find((hour) => !usedHours.includes(hour)) ?? DEFAULT_HOUR;
}

export function NewScheduleScreen(): ReactElement {
  const textParameters = useLocalSearchParams<TextParameters>();
  const schedulesQuery = useSchedules();
  if (schedulesQuery.data === undefined) return <ScheduleLoadingScreen query={schedulesQuery} />;

  return (
    <ScheduleForm
      scheduleId={null}
      initialValues={{
        name: '',
        hour: suggestHour(schedulesQuery.data),
        minute: 0,
        weekdays: [...ALL_WEEKDAYS],
        textRef: parseTextRef(textParameters),
        enabled: true,
        sound: 'bell',
      }}
    />
  );
}
