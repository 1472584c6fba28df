import type { ReactElement } from 'react';

import type { TimePickerProps } from '../src/adapters/time-picker';
import { useColors } from '../src/ui/theme';
import { DARK_COLORS } from '../src/ui/tokens';

export function PreviewTimePicker({ time, onChange }: TimePickerProps): ReactElement {
  const colors = useColors();

  return (
    <input
      type="time"
      aria-label="Time of day"
      defaultValue={[time.hour, time.minute].map((part) => String(part).padStart(2, '0')).join(':')}
      onChange={({ target: { valueAsDate: date } }) => {
        if (date) onChange({ hour: date.getUTCHours(), minute: date.getUTCMinutes() });
      }}
      style={{
        padding: 14,
        border: `1px solid ${colors.accent}`,
        borderRadius: 16,
        outline: 'none',
        background: colors.surface,
        color: colors.text,
        colorScheme: colors === DARK_COLORS ? 'dark' : 'light',
        font: '20px Figtree_400Regular',
      }}
    />
  );
}
