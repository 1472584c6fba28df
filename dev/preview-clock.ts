import { DateTime } from 'luxon';

import { FakeClock } from '../test/fakes/fake-clock';

const OFFSET_STORAGE_KEY = 'clockOffsetMs';
const POLL_INTERVAL_MS = 1000;

/** A running clock that the panel can move. Its offset from the real time survives a reload. */
export class PreviewClock extends FakeClock {
  constructor() {
    super();
    super.setTime(this.getCurrentTime());
    setInterval(() => {
      const currentTime = this.getCurrentTime();
      if (!currentTime.hasSame(super.getCurrentTime(), 'minute')) super.setTime(currentTime);
    }, POLL_INTERVAL_MS);
  }

  override getCurrentTime(): DateTime {
    return DateTime.now().plus(Number(localStorage.getItem(OFFSET_STORAGE_KEY)));
  }

  override setTime(time: DateTime): void {
    localStorage.setItem(OFFSET_STORAGE_KEY, String(time.diffNow().toMillis()));
    super.setTime(time);
  }
}
