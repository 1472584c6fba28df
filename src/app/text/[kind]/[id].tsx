export { TextDetailScreen as default } from '../../../features/library/text-detail/text-detail-screen';
