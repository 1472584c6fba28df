export { NewScheduleScreen as default } from '../../features/schedules/new-schedule-screen';
