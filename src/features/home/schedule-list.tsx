import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TitledSchedule } from '../../services/scheduling/schedules';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { PauseSheet } from '../reminders/pause-sheet';
import { ScheduleRow } from './schedule-row';

interface ScheduleListProps {
  schedules: readonly TitledSchedule[];
  isPaused: boolean;
}

export function ScheduleList({ schedules, isPaused }: ScheduleListProps): ReactElement {
  const [isPauseSheetOpen, setIsPauseSheetOpen] = useState(false);
  const canPause = !isPaused && schedules.some((schedule) => schedule.enabled);

  return (
    <View style={styles.list}>
      <View style={styles.heading}>
        <Text role="heading" variant="section">
          Prayer times
        </Text>
        <Button
          label="Add a time"
          icon={Plus}
          variant="link"
          onPress={() => router.navigate('/schedule/new')}
        />
      </View>
      <Card>
        {schedules.map((schedule) => (
          <ScheduleRow key={schedule.id} schedule={schedule} isPaused={isPaused} />
        ))}
      </Card>
      {canPause && (
        <Button
          label="Pause reminders"
          icon={CirclePause}
          variant="mutedLink"
          onPress={() => setIsPauseSheetOpen(true)}
        />
      )}
      {isPauseSheetOpen && <PauseSheet onClose={() => setIsPauseSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, marginTop: -SPACING.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
});
