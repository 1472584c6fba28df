export { ReminderCheckScreen as default } from '../features/reminders/reminder-check-screen';
