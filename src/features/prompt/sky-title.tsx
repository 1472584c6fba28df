import type { ComponentProps, ReactElement } from 'react';

import { Text } from '../../ui/text';
import { CELL_MAX_FONT_SCALE } from '../../ui/typography';

/** Spaced capitals are hard to read beyond about two rows. */
const MAX_LABEL_LENGTH = 32;

type SkyTitleProps = ComponentProps<typeof Text> & { children: string };

export function SkyTitle({ children: title, ...textProps }: SkyTitleProps): ReactElement {
  // Spaced capitals are illegible in a script without case, and separate its joined letters.
  const hasLetterCase = title.toUpperCase() !== title.toLowerCase();

  return (
    <Text
      variant={hasLetterCase && title.length <= MAX_LABEL_LENGTH ? 'label' : 'captionStrong'}
      color="textMuted"
      maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
      {...textProps}
    >
      {title}
    </Text>
  );
}
