import { getCalendars, Weekday } from 'expo-localization';

import { localization } from './localization';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'en-GB' }],
}));

test.each([
  ['SUNDAY', 7],
  ['MONDAY', 1],
  ['SATURDAY', 6],
])('converts the first weekday %s to ISO weekday %i', (name, expectedWeekday) => {
  getCalendars.mockReturnValue([{ firstWeekday: Weekday[name] }]);

  expect(localization.getRegionalPreferences().firstWeekday).toBe(expectedWeekday);
});
