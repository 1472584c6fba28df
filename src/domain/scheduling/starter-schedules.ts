import { ALL_WEEKDAYS, type ScheduleInput } from './schedule';

/** The schedules behind "Start with morning, noon and night". */
export const STARTER_SCHEDULES: readonly ScheduleInput[] = [
  { name: 'Morning', hour: 7, collectionTag: 'morning' },
  { name: 'Noon', hour: 12, collectionTag: 'midday' },
  { name: 'Night', hour: 21, collectionTag: 'night' },
].map(({ name, hour, collectionTag }) => ({
  name,
  hour,
  minute: 0,
  weekdays: [...ALL_WEEKDAYS],
  textRef: { kind: 'rotate', id: null, collectionTag },
  enabled: true,
  sound: 'bell',
}));
