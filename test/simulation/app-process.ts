import { DateTime, IANAZone } from 'luxon';
import { randomUUID } from 'node:crypto';
import type { Event } from 'react-native-notify-kit';

import { createConnection } from '../../src/database/connection';
import { openUserDatabase } from '../../src/database/user-database';
import { handleNotificationEvent } from '../../src/services/scheduling/lifecycle';
import type { SchedulingDependencies } from '../../src/services/scheduling/scheduling-dependencies';
import { FakeDatabaseStorage } from '../fakes/fake-database-storage';
import type { FakeNotificationSystem } from '../fakes/fake-notification-system';
import { startNotifeeRuntime } from '../notifee-runtime';

/** Read-only, so every process shares it. */
const libraryDatabase = createConnection(() => new FakeDatabaseStorage().openLibraryDatabase());

/** Returns the same offsets as its superclass, whose Intl calls would take half of the run time. */
class CachingZone extends IANAZone {
  private readonly offsets = new Map<number, number>();

  override offset(timestamp: number): number {
    const offset = this.offsets.get(timestamp) ?? super.offset(timestamp);
    this.offsets.set(timestamp, offset);
    return offset;
  }
}

const zones = new Map<string, CachingZone>();

function getCachingZone(zoneName: string): CachingZone {
  const zone = zones.get(zoneName) ?? new CachingZone(zoneName);
  zones.set(zoneName, zone);
  return zone;
}

export interface AppProcess {
  dependencies: SchedulingDependencies;
  /** False while the process is headless. */
  hasLaunched: boolean;
  /** Resolves when the app has handled `event`. */
  sendBackgroundEvent(event: Event): Promise<void>;
}

/** Wires the real services to the real adapter, as the phone entry does. */
export function startAppProcess(
  system: FakeNotificationSystem,
  databaseStorage: FakeDatabaseStorage,
  getZoneName: () => string,
): AppProcess {
  const runtime = startNotifeeRuntime(system);
  const dependencies: SchedulingDependencies = {
    clock: {
      getCurrentTime: () =>
        DateTime.fromMillis(system.getTime(), { zone: getCachingZone(getZoneName()) }),
      subscribeToMinutes: () => () => undefined,
    },
    createId: randomUUID,
    libraryDatabase,
    notificationScheduler: runtime.scheduler,
    userDatabase: createConnection(() => openUserDatabase(databaseStorage)),
  };

  let lastHandlerResult = Promise.resolve();
  runtime.registerNotificationHandler((event) => {
    lastHandlerResult = handleNotificationEvent(dependencies, event);
    return lastHandlerResult;
  });

  return {
    dependencies,
    hasLaunched: false,
    sendBackgroundEvent(event) {
      runtime.emitEvent(event, 'background');
      return lastHandlerResult;
    },
  };
}
