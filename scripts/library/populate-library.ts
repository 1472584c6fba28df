import type { SqlExecutor } from '../../src/adapters/sql-database';
import { insertCuratedPassages } from '../../src/database/library/curation-repository';
import { insertLibraryMetadata } from '../../src/database/library/metadata-repository';
import { createLibrarySchema } from '../../src/database/library/schema';
import { insertVerses } from '../../src/database/library/verse-repository';
import type { LibraryContent } from './library-content';
import { createSearchIndex } from './search-index';

/** Writes the schema, `content` and the search index into an empty database. */
export async function populateLibrary(
  executor: SqlExecutor,
  content: LibraryContent,
): Promise<void> {
  await createLibrarySchema(executor);
  await insertLibraryMetadata(executor, content);
  await insertVerses(executor, content.verses);
  await insertCuratedPassages(executor, content.curatedPassages);
  await createSearchIndex(executor);
  await executor.execute('VACUUM');
}
