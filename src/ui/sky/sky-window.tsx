import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Sky } from './sky';
import type { SkyPhase } from './sky-palettes';

interface SkyWindowProps {
  phase: SkyPhase;
  width: number;
  /** A caption on the nearest hill. */
  children?: ReactNode;
}

/** The sky in an arched window. Every dimension is a proportion of `width`. */
export const SkyWindow = memo(function SkyWindow({
  phase,
  width,
  children,
}: SkyWindowProps): ReactElement {
  return (
    <Sky
      phase={phase}
      minLandscapeHeight={width * 0.6}
      sunRadius={width * 0.16}
      footer={<View style={{ minHeight: width * 0.1 }}>{children}</View>}
      style={{
        width,
        minHeight: Math.round(width * 1.2),
        borderTopLeftRadius: width / 2,
        borderTopRightRadius: width / 2,
        borderBottomLeftRadius: width * 0.16,
        borderBottomRightRadius: width * 0.16,
      }}
    >
      <View style={{ height: width * 0.28 }} />
    </Sky>
  );
});
