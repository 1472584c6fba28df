import type { Dependencies } from '../dependencies';

export type SchedulingDependencies = Pick<
  Dependencies,
  'clock' | 'createId' | 'libraryDatabase' | 'notificationScheduler' | 'userDatabase'
>;
