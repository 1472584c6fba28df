export { CollectionScreen as default } from '../../features/library/collection-screen';
