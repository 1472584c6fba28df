import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { Session } from '../../domain/scheduling/session';
import type { Dependencies } from '../../services/dependencies';
import { listHistoryDates, listHistorySessions } from '../../services/history';
import { useUserQuery } from '../shared/queries';

interface HistoryMonth {
  month: string;
  completedDates: string[];
  /** The chosen date if it is in `month`, else the last of `completedDates`. */
  selectedDate: string | undefined;
  /** The completed sessions of `selectedDate`. */
  sessions: Session[];
}

async function readHistoryMonth(
  dependencies: Dependencies,
  month: string,
  chosenDate: string | null,
): Promise<HistoryMonth> {
  const completedDates = await listHistoryDates(dependencies, month);
  const selectedDate = chosenDate?.startsWith(month) ? chosenDate : completedDates.at(-1);
  const sessions = selectedDate ? await listHistorySessions(dependencies, selectedDate) : [];
  return { month, completedDates, selectedDate, sessions };
}

/** Keeps the previous result while it loads, so the grid, dots and list change in one render. */
export function useHistoryMonth(
  month: string,
  chosenDate: string | null,
): UseQueryResult<HistoryMonth> {
  return useUserQuery(
    ['historyMonth', month, chosenDate],
    (dependencies) => readHistoryMonth(dependencies, month, chosenDate),
    { placeholderData: keepPreviousData },
  );
}
