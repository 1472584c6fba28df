export { MemorizationScreen as default } from '../../../features/memorization/memorization-screen';
