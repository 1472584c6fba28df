import { Info } from 'luxon';

import { createQueryClient } from '../src/features/shared/query-client';
import { createDependencies } from '../src/services/dependencies';
import { createFakeAdapters } from '../test/fakes/fake-adapters';
import { browserDatabaseStorage } from './browser-database-storage';
import { PreviewClock } from './preview-clock';
import { PreviewFileTransfer } from './preview-file-transfer';
import { PreviewTimePicker } from './preview-time-picker';

export const dependencies = createDependencies({
  ...createFakeAdapters(new PreviewClock()),
  createId: (): string => crypto.randomUUID(),
  databaseStorage: browserDatabaseStorage,
  fileTransfer: new PreviewFileTransfer(),
  queryClient: createQueryClient(),
  TimePicker: PreviewTimePicker,
});

const { locale, hour12 } = new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions();
dependencies.localization.preferences = {
  locale,
  uses24HourClock: !hour12,
  firstWeekday: Info.getStartOfWeek({ locale }),
};
