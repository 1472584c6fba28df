// Zone arithmetic on Intl alone, so that the expected times share no code with Luxon or the app.
// A wall time is a local date and time, encoded as the milliseconds that it would have in UTC.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const formatters = new Map<string, Intl.DateTimeFormat>();
const offsets = new Map<string, number>();
const resolvedTimes = new Map<string, number>();

/** Every offset and every transition time is a multiple of this interval. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const MAX_OFFSET_MS = 14 * HOUR_MS;

function readOffsetMs(zone: string, time: number): number {
  const formatter =
    formatters.get(zone) ??
    new Intl.DateTimeFormat('en-US', { timeZone: zone, timeZoneName: 'longOffset' });
  formatters.set(zone, formatter);

  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(formatter.format(time)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

function getOffsetMs(zone: string, time: number): number {
  const cacheKey = `${zone} ${Math.floor(time / QUARTER_HOUR_MS)}`;
  const offsetMs = offsets.get(cacheKey) ?? readOffsetMs(zone, time);
  offsets.set(cacheKey, offsetMs);
  return offsetMs;
}

export function getWallTime(zone: string, time: number): number {
  return time + getOffsetMs(zone, time);
}

/** Returns the wall time of the midnight that begins the local day of `time`. */
export function getWallDate(zone: string, time: number): number {
  return Math.floor(getWallTime(zone, time) / DAY_MS) * DAY_MS;
}

/** Steps forward until the clock shows `wallTime`, or has jumped over it. */
function searchWallTime(zone: string, wallTime: number): number {
  let time = wallTime - MAX_OFFSET_MS;
  while (getWallTime(zone, time) < wallTime) time += QUARTER_HOUR_MS;

  const isInGap = getWallTime(zone, time) !== wallTime;
  return isInGap ? wallTime - getOffsetMs(zone, time - QUARTER_HOUR_MS) : time;
}

/** Returns the first instant that shows `wallTime`. In a gap, it applies the preceding offset. */
export function resolveWallTime(zone: string, wallTime: number): number {
  const cacheKey = `${zone} ${wallTime / MINUTE_MS}`;
  const time = resolvedTimes.get(cacheKey) ?? searchWallTime(zone, wallTime);
  resolvedTimes.set(cacheKey, time);
  return time;
}
