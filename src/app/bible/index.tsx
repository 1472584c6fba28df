export { BooksScreen as default } from '../../features/bible/books-screen';
