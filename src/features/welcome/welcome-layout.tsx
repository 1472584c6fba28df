import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sky } from '../../ui/sky/sky';
import { SKY_PALETTES } from '../../ui/sky/sky-palettes';
import { Text } from '../../ui/text';
import { COLUMN_STYLE, SPACING } from '../../ui/tokens';
import { SkyScrollView } from '../shared/sky-scroll-view';
import { useIsWindowTall } from '../shared/use-is-window-tall';

const NARROW_COLUMN_STYLE = { ...COLUMN_STYLE, maxWidth: 480 };
const SUN_RADIUS_TO_WINDOW_RATIO = 0.05;

interface WelcomeLayoutProps {
  title: string;
  message: string;
  prefersLargeTitle?: boolean;
  /** The content on the nearest hill. */
  children: ReactNode;
}

export function WelcomeLayout({
  title,
  message,
  prefersLargeTitle = false,
  children,
}: WelcomeLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const sunRadius = Math.round(height * SUN_RADIUS_TO_WINDOW_RATIO);
  const isWindowTall = useIsWindowTall();
  const hasLargeTitle = prefersLargeTitle && isWindowTall;
  const smallerTitleVariant = prefersLargeTitle || isWindowTall ? 'title' : 'heading';

  return (
    <SkyScrollView phase="dawn" bottomColor={SKY_PALETTES.dawn.hills[3]}>
      <Sky
        phase="dawn"
        minLandscapeHeight={(isWindowTall ? 3 : 2.25) * sunRadius}
        sunRadius={sunRadius}
        isSunRising
        footer={
          <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.sm }]}>
            {children}
          </View>
        }
        style={styles.sky}
      >
        <View style={[styles.heading, hasLargeTitle && styles.largeHeading]}>
          <Text role="heading" variant={hasLargeTitle ? 'display' : smallerTitleVariant} isCentered>
            {title}
          </Text>
          <Text color="textMuted" isCentered style={styles.message}>
            {message}
          </Text>
        </View>
      </Sky>
    </SkyScrollView>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1 },
  heading: {
    ...NARROW_COLUMN_STYLE,
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
  },
  largeHeading: { gap: SPACING.lg, paddingTop: 56 },
  message: { maxWidth: 360, alignSelf: 'center', lineHeight: 24 },
  footer: { ...NARROW_COLUMN_STYLE, gap: SPACING.xs },
});
