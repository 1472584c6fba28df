import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';

interface StretchedSvgProps {
  viewBox?: string;
  children: ReactNode;
}

/**
 * Scales `viewBox` to fill its parent. Its shapes must not use percent units: on a phone,
 * react-native-svg resolves those once and keeps the result when the parent is resized.
 */
export function StretchedSvg({
  viewBox = '0 0 100 100',
  children,
}: StretchedSvgProps): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none">
      {children}
    </Svg>
  );
}
