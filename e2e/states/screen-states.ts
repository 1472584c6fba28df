import { HISTORY_STATES } from './history';
import { HOME_STATES } from './home';
import { LIBRARY_STATES } from './library';
import { MEMORIZATION_STATES } from './memorization';
import { PRAYER_STATES } from './prayers';
import { PROMPT_STATES } from './prompt';
import { REMINDER_STATES } from './reminders';
import { SCHEDULE_STATES } from './schedules';
import { SETTINGS_STATES } from './settings';
import { WELCOME_STATES } from './welcome';

export const SCREEN_STATES = [
  ...WELCOME_STATES,
  ...HOME_STATES,
  ...SCHEDULE_STATES,
  ...REMINDER_STATES,
  ...PROMPT_STATES,
  ...MEMORIZATION_STATES,
  ...LIBRARY_STATES,
  ...PRAYER_STATES,
  ...HISTORY_STATES,
  ...SETTINGS_STATES,
];
