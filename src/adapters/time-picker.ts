import type { ComponentType } from 'react';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export interface TimePickerProps {
  time: TimeOfDay;
  uses24HourClock: boolean;
  onChange: (time: TimeOfDay) => void;
  /** Called when a picker that is a dialog closes itself. An inline picker never calls it. */
  onClose: () => void;
}

/** The system's time picker: inline wheels on iOS, a dialog on Android. */
export type TimePicker = ComponentType<TimePickerProps>;
