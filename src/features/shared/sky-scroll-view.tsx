import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SKY_PALETTES, type SkyPhase } from '../../ui/sky/sky-palettes';
import { LightStatusBar } from './light-status-bar';

interface SkyScrollViewProps {
  phase: SkyPhase;
  /** The colour that an overscroll reveals below the content. */
  bottomColor: string;
  children: ReactNode;
}

/** A scrolling screen that starts with a `Sky`. The status bar keeps the sky's top colour. */
export function SkyScrollView({ phase, bottomColor, children }: SkyScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [topColor] = SKY_PALETTES[phase].gradient;

  return (
    <View style={[styles.screen, { backgroundColor: topColor, paddingTop: insets.top }]}>
      <LightStatusBar />
      <View style={[styles.lowerHalf, { backgroundColor: bottomColor }]} />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  lowerHalf: { position: 'absolute', top: '50%', right: 0, bottom: 0, left: 0 },
  content: { flexGrow: 1 },
});
