import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ColorsContext } from '../theme';
import { SKY_COLORS } from '../tokens';
import { Landscape } from './landscape';
import { SKY_PALETTES, type SkyPhase } from './sky-palettes';
import { UpperSky } from './upper-sky';

interface SkyProps {
  phase: SkyPhase;
  /** The height of the landscape when `children` and `footer` leave no free space. */
  minLandscapeHeight: number;
  sunRadius: number;
  sunX?: `${number}%`;
  isSunRising?: boolean;
  /** Content on the dark upper sky. A scroll view here shrinks to the available height. */
  children?: ReactNode;
  /** Content on the nearest hill. */
  footer?: ReactNode;
  /** How far `footer` extends up over the lighter hills. Only opaque controls belong there. */
  footerOverlap?: number;
  style?: StyleProp<ViewStyle>;
}

/**
 * A column of upper sky, landscape and nearest hill. Text lives only in the first and the last, so
 * longer or larger text moves the horizon and never reaches a colour that fails contrast.
 */
export function Sky({
  phase,
  minLandscapeHeight,
  sunRadius,
  sunX = '50%',
  isSunRising = false,
  children,
  footer,
  footerOverlap = 0,
  style,
}: SkyProps): ReactElement {
  const { gradient, hills } = SKY_PALETTES[phase];

  return (
    <ColorsContext value={SKY_COLORS}>
      <View style={[styles.sky, { backgroundColor: hills[3] }, style]}>
        <View style={[styles.upperSky, { backgroundColor: gradient[1] }]}>
          <UpperSky phase={phase} maxStarCount={Math.round(sunRadius / 2)} />
          {children}
        </View>
        <View style={[styles.landscape, { height: minLandscapeHeight }]}>
          <Landscape phase={phase} sunRadius={sunRadius} sunX={sunX} isSunRising={isSunRising} />
        </View>
        <View style={{ marginTop: -footerOverlap }}>{footer}</View>
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden' },
  upperSky: { flexGrow: 1, flexShrink: 1 },
  landscape: { flexGrow: 3 },
});
