export { EditScheduleScreen as default } from '../../features/schedules/edit-schedule-screen';
