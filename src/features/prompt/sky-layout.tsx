import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sky } from '../../ui/sky/sky';
import { SKY_PALETTES } from '../../ui/sky/sky-palettes';
import { ColorsContext } from '../../ui/theme';
import { COLUMN_STYLE, SKY_COLORS, SPACING } from '../../ui/tokens';
import { LightStatusBar } from '../shared/light-status-bar';
import { useSkyPhase } from './use-sky-phase';

/** Fractions of the window's height. */
const LANDSCAPE_FRACTION = 0.18;
const SHORT_LANDSCAPE_FRACTION = 0.13;
const TALL_FOOTER_FRACTION = 0.3;
const MAX_FOOTER_FRACTION = 0.5;

const SUN_TO_LANDSCAPE_RATIO = 0.2;
/** Lifts the round controls partly over the hills, and keeps them clear of the sun. */
const OVERLAP_TO_LANDSCAPE_RATIO = 0.25;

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
  const [footerHeight, setFooterHeight] = useState(0);
  // A tall footer takes its space from the landscape before it takes any from the text.
  const isFooterTall = footerHeight > height * TALL_FOOTER_FRACTION;
  const landscapeHeight = height * (isFooterTall ? SHORT_LANDSCAPE_FRACTION : LANDSCAPE_FRACTION);

  return (
    <ColorsContext value={SKY_COLORS}>
      <View style={[styles.fill, { backgroundColor: topColor, paddingTop: insets.top }]}>
        <LightStatusBar />
        {header}
        <Sky
          phase={phase}
          minLandscapeHeight={landscapeHeight}
          sunRadius={landscapeHeight * SUN_TO_LANDSCAPE_RATIO}
          sunX="74%"
          footerOverlap={landscapeHeight * OVERLAP_TO_LANDSCAPE_RATIO}
          footer={
            <ScrollView
              alwaysBounceVertical={false}
              persistentScrollbar
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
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
