import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Calendar from 'lucide-react-native/icons/calendar';
import Feather from 'lucide-react-native/icons/feather';
import Heart from 'lucide-react-native/icons/heart';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BackupFile } from '../../../domain/backup/backup-file';
import { summarizeBackupFile, type BackupSummary } from '../../../domain/backup/backup-summary';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { formatCalendarDate } from '../../shared/date-format';
import { useCurrentTime } from '../../shared/use-current-time';
import { useRegionalPreferences } from '../../shared/use-regional-preferences';
import { formatPastTime } from '../past-time-format';

function formatCount(count: number, noun: string): string {
  if (count === 0) return `No ${noun}s`;
  return count === 1 ? `1 ${noun}` : `${count.toLocaleString('en')} ${noun}s`;
}

function describeHistory(range: BackupSummary['historyRange']): string {
  if (range === null) return 'No history';
  const firstDate = formatCalendarDate(range.firstDate, 'fullDate');
  const lastDate = formatCalendarDate(range.lastDate, 'fullDate');
  return firstDate === lastDate
    ? `History for ${firstDate}`
    : `History from ${firstDate} to ${lastDate}`;
}

/** The date of `file` and what it holds. */
export function FileSummary({ file }: { file: BackupFile }): ReactElement {
  const currentTime = useCurrentTime();
  const preferences = useRegionalPreferences();
  const summary = useMemo(() => summarizeBackupFile(file), [file]);
  const items = [
    { icon: Feather, text: formatCount(summary.prayerCount, 'prayer') },
    { icon: Heart, text: formatCount(summary.favouriteCount, 'favourite') },
    { icon: AlarmClock, text: formatCount(summary.scheduleCount, 'prayer time') },
    { icon: Calendar, text: describeHistory(summary.historyRange) },
  ];

  return (
    <Card>
      <View style={styles.summary}>
        <Text variant="captionStrong" color="textMuted">
          {`Saved ${formatPastTime(summary.exportedAt, currentTime, preferences)}`}
        </Text>
        {items.map(({ icon, text }) => (
          <View key={text} style={styles.item}>
            <Icon icon={icon} color="accent" size={18} />
            <Text style={styles.itemText}>{text}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, padding: SPACING.lg },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  itemText: { flex: 1 },
});
