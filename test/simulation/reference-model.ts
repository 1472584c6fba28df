import { DAY_MS, getWallDate, HOUR_MS, MINUTE_MS, resolveWallTime } from './wall-clock';

const EXPIRY_MS = 12 * HOUR_MS;
const MAX_ZONE_DIFFERENCE_MS = 26 * HOUR_MS;

interface ModelSchedule {
  /** Unique, and the only way in which the simulation identifies a notification's schedule. */
  name: string;
  hour: number;
  minute: number;
  weekdays: number[];
  enabled: boolean;
  activeSince: number;
}

export interface ExpectedPrompt {
  scheduleId: string;
  scheduleName: string;
  localDate: string;
  /** Identifies the schedule and its wall time. */
  key: string;
  time: number;
}

/** The scheduling rules, stated again without the app's code. Times are epoch milliseconds. */
export class ReferenceModel {
  /** By schedule id. */
  readonly schedules = new Map<string, ModelSchedule>();
  pausedUntil = -Infinity;

  private snooze = { key: '', endTime: -Infinity };
  private openSessions: { prompt: ExpectedPrompt; openedAt: number }[] = [];
  private readonly answeredKeys = new Set<string>();
  /** The time at which each prompt was first found to be over without an answer. */
  private readonly expiryTimes = new Map<string, number>();

  /** Returns the prompts after `startTime`, up to and including `endTime`, that need a trigger. */
  listUnansweredPrompts(zone: string, startTime: number, endTime: number): ExpectedPrompt[] {
    return this.listPrompts(zone, startTime, endTime).filter(
      ({ key }) => !this.answeredKeys.has(key) && !this.hasOpenSession(key),
    );
  }

  findSnoozedPrompt(zone: string, startTime: number, endTime: number): ExpectedPrompt | null {
    const time = this.snooze.endTime;
    if (time <= startTime || time > endTime) return null;

    const prompt = this.findDuePrompt(zone, time);
    return prompt?.key === this.snooze.key ? { ...prompt, time } : null;
  }

  findDuePrompt(zone: string, time: number): ExpectedPrompt | null {
    const prompt = this.listPrompts(zone, time - EXPIRY_MS, time).at(-1);
    if (!prompt || this.answeredKeys.has(prompt.key) || this.isSnoozed(prompt, time)) return null;
    return (this.expiryTimes.get(prompt.key) ?? -Infinity) >= prompt.time ? null : prompt;
  }

  snoozeDuePrompt(zone: string, time: number): void {
    const prompt = this.findDuePrompt(zone, time);
    if (!prompt) return;

    this.snooze = { key: prompt.key, endTime: time + 15 * MINUTE_MS };
    this.removeOpenSession(prompt.key);
  }

  /** Returns the prompt that the app must show when it is open at `time`. */
  openSession(zone: string, time: number): ExpectedPrompt | null {
    this.expirePrompts(zone, time);

    const [resumedSession] = this.openSessions;
    if (resumedSession) return resumedSession.prompt;

    const prompt = this.findDuePrompt(zone, time);
    if (prompt) this.openSessions.unshift({ prompt, openedAt: time });
    return prompt;
  }

  endSession({ key }: ExpectedPrompt): void {
    this.answeredKeys.add(key);
    this.removeOpenSession(key);
  }

  expireSessions(time: number): void {
    const expiredSessions = this.openSessions.filter(
      ({ openedAt }) => time - openedAt >= EXPIRY_MS,
    );
    for (const { prompt, openedAt } of expiredSessions) this.expiryTimes.set(prompt.key, openedAt);
    this.openSessions = this.openSessions.filter((session) => !expiredSessions.includes(session));
  }

  private expirePrompts(zone: string, time: number): void {
    const latestKey = this.listPrompts(zone, time - EXPIRY_MS, time).at(-1)?.key;
    // No zone change can make an earlier prompt recent enough to be due.
    const startTime = time - EXPIRY_MS - MAX_ZONE_DIFFERENCE_MS;

    for (const { key } of this.listUnansweredPrompts(zone, startTime, time)) {
      if (key !== latestKey && !this.expiryTimes.has(key)) this.expiryTimes.set(key, time);
    }
  }

  private removeOpenSession(key: string): void {
    this.openSessions = this.openSessions.filter(({ prompt }) => prompt.key !== key);
  }

  private hasOpenSession(key: string): boolean {
    return this.openSessions.some(({ prompt }) => prompt.key === key);
  }

  private isSnoozed({ key }: ExpectedPrompt, time: number): boolean {
    return key === this.snooze.key && time < this.snooze.endTime;
  }

  private listPrompts(zone: string, startTime: number, endTime: number): ExpectedPrompt[] {
    const prompts: ExpectedPrompt[] = [];
    const lastDate = getWallDate(zone, endTime);

    for (let date = getWallDate(zone, startTime) - DAY_MS; date <= lastDate; date += DAY_MS) {
      const isoWeekday = new Date(date).getUTCDay() || 7;
      for (const [scheduleId, schedule] of this.schedules) {
        const { name, hour, minute, weekdays, enabled, activeSince } = schedule;
        if (!enabled || !weekdays.includes(isoWeekday)) continue;

        const wallTime = date + hour * HOUR_MS + minute * MINUTE_MS;
        const time = resolveWallTime(zone, wallTime);
        if (time <= startTime || time > endTime) continue;
        if (time < activeSince || time < this.pausedUntil) continue;

        const localTime = new Date(wallTime).toISOString().slice(0, 16);
        prompts.push({
          scheduleId,
          scheduleName: name,
          localDate: localTime.slice(0, 10),
          key: `${localTime} ${name}`,
          time,
        });
      }
    }
    return prompts.sort(
      (first, second) => first.time - second.time || first.key.localeCompare(second.key),
    );
  }
}
