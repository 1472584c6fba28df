import { useCallback, useState, type ReactElement } from 'react';

import { formatLocalDate } from '../../domain/timestamps';
import { findHistoryRange } from '../../services/history';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenTitle, ScrollContent } from '../../ui/screen';
import { useDependencies } from '../shared/app-dependencies';
import { formatCalendarDate } from '../shared/date-format';
import { useClockQuery } from '../shared/queries';
import { QueryFallback } from '../shared/query-fallback';
import { useCurrentTime } from '../shared/use-current-time';
import { formatMonth, isMonthInRange, type MonthRange } from './calendar-months';
import { DaySessions } from './day-sessions';
import { MonthCalendar } from './month-calendar';
import { useHistoryMonth } from './use-history-month';

export function HistoryScreen(): ReactElement {
  const rangeQuery = useClockQuery(['historyRange'], findHistoryRange);

  return (
    <Screen hasBottomInset={false}>
      <ScrollContent>
        <ScreenTitle title="History" />
        {rangeQuery.data === undefined ? (
          <QueryFallback query={rangeQuery} />
        ) : (
          <History historyRange={rangeQuery.data} />
        )}
      </ScrollContent>
    </Screen>
  );
}

/** `historyRange` is null until a session is completed. */
function History({ historyRange }: { historyRange: MonthRange | null }): ReactElement {
  const { screenReader } = useDependencies();
  const currentTime = useCurrentTime();
  const [chosenMonth, setChosenMonth] = useState<string | null>(null);
  const [chosenDate, setChosenDate] = useState<string | null>(null);

  const currentMonth = formatMonth(currentTime);
  const range = historyRange ?? { firstMonth: currentMonth, currentMonth, lastMonth: currentMonth };
  // A restore can remove the chosen month from the range.
  const requestedMonth =
    chosenMonth && isMonthInRange(chosenMonth, range) ? chosenMonth : range.currentMonth;
  const monthQuery = useHistoryMonth(requestedMonth, chosenDate);
  const selectMonth = useCallback(
    (month: string) => {
      setChosenMonth(month);
      screenReader.announceMessage(formatCalendarDate(month, 'monthAndYear'));
    },
    [screenReader],
  );
  if (monthQuery.data === undefined) return <QueryFallback query={monthQuery} />;

  const { month, completedDates, selectedDate, sessions } = monthQuery.data;

  return (
    <>
      {historyRange === null && (
        <EmptyState
          skyPhases={['dawn', 'day', 'dusk']}
          title="Your practice will appear here."
          message="A soft dot will mark each day you pray, with the words kept for you."
        />
      )}
      <MonthCalendar
        month={month}
        range={range}
        completedDates={completedDates}
        selectedDate={selectedDate}
        currentDate={formatLocalDate(currentTime)}
        onSelectMonth={selectMonth}
        onSelectDate={setChosenDate}
      />
      {historyRange && <DaySessions sessions={sessions} />}
    </>
  );
}
