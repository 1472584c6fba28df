import type { ComponentPropsWithRef, ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { useColors } from './theme';
import type { ColorName } from './tokens';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from './typography';

type TextProps = ComponentPropsWithRef<typeof NativeText> & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
