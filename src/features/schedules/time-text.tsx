import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import type { TimeOfDay } from '../../adapters/time-picker';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/tokens';
import { formatTimeParts } from '../shared/time-format';
import { useRegionalPreferences } from '../shared/use-regional-preferences';

interface TimeTextProps {
  time: TimeOfDay;
  color?: ColorName;
  maxFontScale: number;
  style: TextStyle;
}

/** A time in large digits, with a small AM or PM on a 12-hour clock. */
export function TimeText({ time, color, maxFontScale, style }: TimeTextProps): ReactElement {
  const { digits, dayPeriod } = formatTimeParts(time, useRegionalPreferences());

  return (
    <Text variant="heading" color={color} maxFontSizeMultiplier={maxFontScale} style={style}>
      {digits}
      {dayPeriod && (
        // Android applies a nested line height to the whole line, so it must equal the parent's.
        <Text variant="captionStrong" color="textMuted" style={{ lineHeight: style.lineHeight }}>
          &nbsp;{dayPeriod}
        </Text>
      )}
    </Text>
  );
}
