import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sky } from '../../ui/sky/sky';
import { SKY_PALETTES } from '../../ui/sky/sky-palettes';
import { ColorsContext } from '../../ui/theme';
import { COLUMN_STYLE, SKY_COLORS, SPACING } from '../../ui/tokens';
import { LightStatusBar } from '../shared/light-status-bar';
import { useSkyPhase } from './use-sky-phase';

/** Fractions of the window's height. */
const MIN_LANDSCAPE_FRACTION = 0.18;
const SUN_RADIUS_FRACTION = 0.036;
const MAX_FOOTER_FRACTION = 0.55;

/** Lifts the round controls partly over the hills. */
const FOOTER_OVERLAP = 40;

interface SkyLayoutProps {
  header?: ReactNode;
  children: ReactNode;
  /** It must start with an opaque control. It scrolls when large text makes it too tall. */
  footer: ReactNode;
}

/** A full screen under the sky of the current hour, with its controls on the nearest hill. */
export function SkyLayout({ header, children, footer }: SkyLayoutProps): ReactElement {
  const phase = useSkyPhase();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const [topColor] = SKY_PALETTES[phase].gradient;

  return (
    <ColorsContext value={SKY_COLORS}>
      <View style={[styles.fill, { backgroundColor: topColor, paddingTop: insets.top }]}>
        <LightStatusBar />
        {header}
        <Sky
          phase={phase}
          minLandscapeHeight={height * MIN_LANDSCAPE_FRACTION}
          sunRadius={height * SUN_RADIUS_FRACTION}
          sunX="74%"
          footerOverlap={FOOTER_OVERLAP}
          footer={
            <ScrollView
              alwaysBounceVertical={false}
              style={{ maxHeight: height * MAX_FOOTER_FRACTION, marginBottom: insets.bottom }}
              contentContainerStyle={styles.footer}
            >
              {footer}
            </ScrollView>
          }
          style={styles.fill}
        >
          {children}
        </Sky>
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The top padding leaves room for the microphone's ring.
  footer: { ...COLUMN_STYLE, maxWidth: 440, paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
});
