import type { ComponentProps, ReactElement } from 'react';

import { Text } from '../../ui/text';
import { CELL_MAX_FONT_SCALE } from '../../ui/typography';

type SkyTitleProps = ComponentProps<typeof Text> & { children: string };

export function SkyTitle({ children: title, ...textProps }: SkyTitleProps): ReactElement {
  // Spaced capitals are illegible in a script without case, and separate its joined letters.
  const hasLetterCase = title.toUpperCase() !== title.toLowerCase();

  return (
    <Text
      variant={hasLetterCase ? 'label' : 'captionStrong'}
      color="textMuted"
      maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
      {...textProps}
    >
      {title}
    </Text>
  );
}
