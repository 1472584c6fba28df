import type { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { formatTextPreview } from '../../domain/text/prayer-text';
import type { PromptOverview } from '../../services/scheduling/next-prompt';
import { openPrayNowSession } from '../../services/scheduling/pray-now';
import { Sky } from '../../ui/sky/sky';
import type { SkyPhase } from '../../ui/sky/sky-palettes';
import { Text } from '../../ui/text';
import { COLUMN_STYLE, RADIUS, SPACING } from '../../ui/tokens';
import { PrayButton } from '../shared/pray-button';
import { formatUpcomingTime } from '../shared/time-format';
import { useRegionalPreferences } from '../shared/use-regional-preferences';

const LANDSCAPE_TO_WINDOW_RATIO = 0.2;
/** Longer than any Scripture reference. A longer title uses a smaller type. */
const MAX_LARGE_TITLE_LENGTH = 28;

function getGreeting(hour: number): string {
  if (hour < 4) return 'Peace be with you';
  if (hour < 12) return 'Good morning';
  if (hour < 17) return 'Good afternoon';
  return 'Good evening';
}

interface HomeHeaderProps {
  overview: PromptOverview;
  skyPhase: SkyPhase;
  currentTime: DateTime;
}

export function HomeHeader({ overview, skyPhase, currentTime }: HomeHeaderProps): ReactElement {
  const preferences = useRegionalPreferences();
  const windowHeight = useSafeAreaFrame().height;
  const { text, nextPrompt } = overview;
  const titleVariant = text.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';

  return (
    <Sky
      phase={skyPhase}
      minLandscapeHeight={Math.round(windowHeight * LANDSCAPE_TO_WINDOW_RATIO)}
      sunRadius={27}
      sunX="76%"
      footerOverlap={62}
      footer={
        <View style={styles.footer}>
          <PrayButton label="Pray now" openSession={openPrayNowSession} style={styles.button} />
        </View>
      }
    >
      <View style={styles.text}>
        <Text variant="label" color="textMuted">
          {nextPrompt
            ? `Next · ${formatUpcomingTime(nextPrompt.promptTime, currentTime, preferences)}`
            : getGreeting(currentTime.hour)}
        </Text>
        <Text role="heading" variant={titleVariant} numberOfLines={3} style={styles.title}>
          {text.title}
        </Text>
        <Text variant="readingItalic" numberOfLines={3} style={styles.preview}>
          {formatTextPreview(text.lines)}
        </Text>
      </View>
    </Sky>
  );
}

const styles = StyleSheet.create({
  text: { ...COLUMN_STYLE, paddingTop: SPACING.xxl },
  title: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
  preview: { maxWidth: 460, lineHeight: 26, paddingRight: SPACING.xl },
  footer: { ...COLUMN_STYLE, paddingBottom: RADIUS.sheet + SPACING.xl },
  button: { alignSelf: 'flex-start', paddingHorizontal: SPACING.xxl },
});
