export { PrivacyScreen as default } from '../features/settings/information/privacy-screen';
