import { useMemo, type ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { joinLines } from '../../domain/text/prayer-text';
import { PRAYER_TEXT_SCALES } from '../../ui/prayer-text-scale';
import { SKY_PALETTES } from '../../ui/sky/sky-palettes';
import { useSettings } from '../shared/use-settings';
import { HighlightedText, type HighlightedTextProps } from './highlighted-text';
import { calculateTextSize } from './text-size';
import { useSkyPhase } from './use-sky-phase';

type SkyTextProps = Omit<HighlightedTextProps, 'textSize' | 'edgeColors'>;

/** A `HighlightedText` that fills the upper sky of a `SkyLayout`, at a size that suits it. */
export function SkyText({ lines, ...textProps }: SkyTextProps): ReactElement {
  const frame = useSafeAreaFrame();
  const userScale = PRAYER_TEXT_SCALES[useSettings().prayerTextSize];
  const [top, bottom] = SKY_PALETTES[useSkyPhase()].gradient;
  const textSize = useMemo(
    () => calculateTextSize(joinLines(lines), frame, userScale),
    [lines, frame, userScale],
  );

  return (
    <HighlightedText
      lines={lines}
      textSize={textSize}
      edgeColors={{ top, bottom }}
      {...textProps}
    />
  );
}
