import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sky } from '../../ui/sky/sky';
import { SKY_PALETTES } from '../../ui/sky/sky-palettes';
import { Text } from '../../ui/text';
import { COLUMN_STYLE, SPACING } from '../../ui/tokens';
import { SkyScrollView } from '../shared/sky-scroll-view';

/** The window height below which the large title and its margin would push the controls away. */
const MIN_HEIGHT_FOR_LARGE_TITLE = 740;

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
  const hasLargeTitle = prefersLargeTitle && height >= MIN_HEIGHT_FOR_LARGE_TITLE;

  return (
    <SkyScrollView phase="dawn" bottomColor={SKY_PALETTES.dawn.hills[3]}>
      <Sky
        phase="dawn"
        minLandscapeHeight={hasLargeTitle ? 160 : 88}
        sunRadius={hasLargeTitle ? 46 : 32}
        isSunRising
        footer={
          <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.sm }]}>
            {children}
          </View>
        }
        style={styles.sky}
      >
        <View style={[styles.heading, hasLargeTitle && styles.largeHeading]}>
          <Text role="heading" variant={hasLargeTitle ? 'display' : 'title'} isCentered>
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
  heading: { ...COLUMN_STYLE, gap: SPACING.sm, paddingTop: SPACING.xl },
  largeHeading: { gap: SPACING.lg, paddingTop: 68 },
  message: { lineHeight: 24 },
  footer: { ...COLUMN_STYLE, maxWidth: 480, gap: SPACING.xs },
});
