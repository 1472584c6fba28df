export { AboutScreen as default } from '../features/settings/information/about-screen';
