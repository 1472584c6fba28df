import BetterSqlite3 from 'better-sqlite3';

export const IS_WHOLE_BIBLE_INCLUDED =
  new BetterSqlite3('assets/library.db', { readonly: true })
    .prepare('SELECT includes_whole_bible FROM library_metadata')
    .pluck()
    .get() === 1;
