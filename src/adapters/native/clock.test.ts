import { getCalendars } from 'expo-localization';

import { clock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T06:59:45Z') });
});

test('follows a zone change without a restart', () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'Europe/Berlin' }]);
  getCalendars.mockReturnValueOnce([{ timeZone: 'America/New_York' }]);

  expect([clock.getCurrentTime().hour, clock.getCurrentTime().hour]).toEqual([7, 1]);
});

test('uses the system zone when Intl rejects the zone name', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Invalid/Zone' }]);

  expect(clock.getCurrentTime().toUTC().toISO()).toBe('2027-01-08T06:59:45.000Z');
});

test('calls a listener at the start of each minute until it unsubscribes', () => {
  const tickTimes = [];
  const unsubscribe = clock.subscribeToMinutes(() => tickTimes.push(new Date().toISOString()));

  jest.advanceTimersByTime(90_000);
  unsubscribe();
  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual(['2027-01-08T07:00:00.000Z', '2027-01-08T07:01:00.000Z']);
});
