import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadeIn } from '../../ui/fade-in';
import { Sky } from '../../ui/sky/sky';
import { Text } from '../../ui/text';
import { COLUMN_STYLE, SPACING } from '../../ui/tokens';
import { MAX_FONT_SCALES } from '../../ui/typography';
import { useDependencies } from '../shared/app-dependencies';
import { LightStatusBar } from '../shared/light-status-bar';
import { useUserQuery } from '../shared/queries';
import { SkyTitle } from './sky-title';
import { useSkyPhase } from './use-sky-phase';

export const AMEN_FADE_DURATION_MS = 700;
const AUTO_CLOSE_DELAY_MS = 4000;
const AMEN_MESSAGE = 'Amen. Go in peace.';

/** Fractions of the window's height. */
const TEXT_TOP_FRACTION = 0.24;
const MIN_LANDSCAPE_FRACTION = 0.25;
const SUN_RADIUS_FRACTION = 0.065;
const FOOTER_FRACTION = 0.19;

interface AmenViewProps {
  title: string;
  onClose: () => void;
}

/** Fades in over its parent. It closes on a tap and, without a screen reader, by itself. */
export function AmenView({ title, onClose }: AmenViewProps): ReactElement {
  const { haptics, screenReader } = useDependencies();
  const phase = useSkyPhase();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const hasScreenReader = useUserQuery(['screenReader'], () => screenReader.isEnabled()).data;

  useEffect(() => {
    haptics.playSoftImpact();
    screenReader.announceMessage(AMEN_MESSAGE);
  }, [haptics, screenReader]);

  const handleTimeout = useEffectEvent(onClose);
  useEffect(() => {
    if (hasScreenReader) return;
    const timeoutId = setTimeout(() => handleTimeout(), AUTO_CLOSE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [hasScreenReader]);

  const footer = (
    <View
      style={[styles.footer, { minHeight: height * FOOTER_FRACTION, paddingBottom: insets.bottom }]}
    >
      <SkyTitle isCentered>{title}</SkyTitle>
    </View>
  );

  return (
    <FadeIn durationMs={AMEN_FADE_DURATION_MS} style={StyleSheet.absoluteFill}>
      <LightStatusBar />
      <Pressable
        role="button"
        aria-label={AMEN_MESSAGE}
        accessibilityHint="Closes this prayer"
        onPress={onClose}
        style={styles.fill}
      >
        <Sky
          phase={phase}
          minLandscapeHeight={height * MIN_LANDSCAPE_FRACTION}
          sunRadius={height * SUN_RADIUS_FRACTION}
          isSunRising
          footer={footer}
          style={styles.fill}
        >
          <View style={[COLUMN_STYLE, { paddingTop: height * TEXT_TOP_FRACTION }]}>
            <Text variant="display" isCentered style={styles.amen}>
              Amen.
            </Text>
            <Text
              variant="readingItalic"
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALES.heading}
              style={styles.blessing}
            >
              Go in peace.
            </Text>
          </View>
        </Sky>
      </Pressable>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  amen: { fontSize: 64, lineHeight: 74 },
  blessing: { fontSize: 28, lineHeight: 36 },
  footer: { ...COLUMN_STYLE, justifyContent: 'center', paddingTop: SPACING.sm },
});
