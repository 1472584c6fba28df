import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const LIBRARY_PATH = path.join(PROJECT_DIRECTORY, 'assets/library.db');
export const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/bible');
export const LOCAL_SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, '../shared/bible/usfm');
export const EXPECTED_VERSES_DIRECTORY = path.join(PROJECT_DIRECTORY, '../shared/bible/expected');
