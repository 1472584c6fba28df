export { ChaptersScreen as default } from '../../../features/bible/chapters-screen';
