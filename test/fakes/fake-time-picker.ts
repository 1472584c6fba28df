import { createElement } from 'react';

import type { TimePickerProps } from '../../src/adapters/time-picker';

/** A host element on which a test fires `change` with an hour and a minute. */
export function FakeTimePicker(props: TimePickerProps) {
  return createElement('TimePicker', { ...props, testID: 'time-picker' });
}
