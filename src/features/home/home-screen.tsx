import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../ui/screen';
import { getSkyPhase } from '../../ui/sky/sky-palettes';
import { useColors } from '../../ui/theme';
import { COLUMN_STYLE, RADIUS, SPACING } from '../../ui/tokens';
import { NotificationBanner } from '../reminders/notification-banner';
import { PauseBanner } from '../reminders/pause-banner';
import { usePromptOverview } from '../reminders/use-prompt-overview';
import { useSchedules } from '../schedules/use-schedules';
import { BackupFailureBanner } from '../settings/backup-failure-banner';
import { QueryFallback } from '../shared/query-fallback';
import { SkyScrollView } from '../shared/sky-scroll-view';
import { useCurrentTime } from '../shared/use-current-time';
import { HomeHeader } from './home-header';
import { NoSchedules } from './no-schedules';
import { ScheduleList } from './schedule-list';

export function HomeScreen(): ReactElement {
  const colors = useColors();
  const currentTime = useCurrentTime();
  const overviewQuery = usePromptOverview();
  const schedulesQuery = useSchedules();
  const overview = overviewQuery.data;
  const schedules = schedulesQuery.data;

  if (overview === undefined || schedules === undefined) {
    return (
      <Screen hasBottomInset={false}>
        <QueryFallback query={overview === undefined ? overviewQuery : schedulesQuery} />
      </Screen>
    );
  }

  const skyPhase = getSkyPhase((overview.nextPrompt?.promptTime ?? currentTime).hour);

  return (
    <SkyScrollView phase={skyPhase} bottomColor={colors.background}>
      <HomeHeader overview={overview} skyPhase={skyPhase} currentTime={currentTime} />
      <View
        style={[
          styles.panel,
          { backgroundColor: colors.background, boxShadow: `0 -1px 0 ${colors.border}` },
        ]}
      >
        <View style={styles.column}>
          {overview.pause && <PauseBanner pause={overview.pause} />}
          <NotificationBanner />
          <BackupFailureBanner />
          {schedules.length === 0 ? (
            <NoSchedules />
          ) : (
            <ScheduleList schedules={schedules} isPaused={overview.pause !== null} />
          )}
        </View>
      </View>
    </SkyScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    marginTop: -RADIUS.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  column: { ...COLUMN_STYLE, flexGrow: 1, gap: SPACING.lg, paddingVertical: SPACING.xl },
});
