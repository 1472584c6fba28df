import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { TimeOfDay, TimePicker, TimePickerProps } from '../time-picker';

// The picker works on one UTC date, so neither daylight saving nor the zone that Hermes cached
// can shift the chosen hour.
const PICKER_ZONE = 'UTC';

function convertToDate({ hour, minute }: TimeOfDay): Date {
  return new Date(Date.UTC(2001, 0, 1, hour, minute));
}

function convertToTimeOfDay(date: Date): TimeOfDay {
  return { hour: date.getUTCHours(), minute: date.getUTCMinutes() };
}

function IosTimePicker({ time, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      timeZoneName={PICKER_ZONE}
      value={convertToDate(time)}
      onValueChange={(_, date) => onChange(convertToTimeOfDay(date))}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** Uses the imperative API, because the component resets its dialog whenever a callback changes. */
function AndroidTimePicker({ time, uses24HourClock, onChange, onClose }: TimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: uses24HourClock,
      timeZoneName: PICKER_ZONE,
      value: convertToDate(time),
      onValueChange: (_, date) => {
        onChange(convertToTimeOfDay(date));
        onClose();
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}

export const NativeTimePicker: TimePicker =
  Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;
