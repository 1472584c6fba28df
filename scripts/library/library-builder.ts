import BetterSqlite3 from 'better-sqlite3';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createNodeDatabase } from '../node-database';
import { loadSourceFiles, SourceUnavailableError, type SourceOptions } from './bible-source';
import { validateContent } from './content-validation';
import {
  createFallbackContent,
  createWholeBibleContent,
  type LibraryContent,
} from './library-content';
import { populateLibrary } from './populate-library';
import { parseUsfmBook } from './usfm-parser';

interface BuildOptions extends SourceOptions {
  outputPath: string;
  /** A release build fails instead of using the fallback verses. */
  isRelease: boolean;
}

/** Writes the library to `outputPath`. A failure leaves the previous file unchanged. */
export async function buildLibrary(options: BuildOptions): Promise<void> {
  const content = await loadContent(options);
  await writeLibraryFile(options.outputPath, content);
  options.logMessage(
    `Built ${options.outputPath}: ${content.verses.length} verses, ` +
      `${content.curatedPassages.length} curated passages.`,
  );
}

async function loadContent(options: BuildOptions): Promise<LibraryContent> {
  try {
    return await loadWholeBibleContent(options);
  } catch (error) {
    if (!(error instanceof SourceUnavailableError)) throw error;
    if (options.isRelease) {
      throw new Error(`A release build requires the whole Bible. ${error.message}`, {
        cause: error,
      });
    }
    options.logMessage(error.message);
    options.logMessage(
      'The whole Bible is not included: this library has only the fallback verses. ' +
        'Connect to the network or set BIBLE_SOURCE_LOCATION, then run `npm run build:library`.',
    );
    return createFallbackContent();
  }
}

async function loadWholeBibleContent(options: SourceOptions): Promise<LibraryContent> {
  const files = await loadSourceFiles(options);
  const verses = files.flatMap((file) => parseUsfmBook(file.bookCode, file.content.toString()));
  const content = createWholeBibleContent(verses);
  validateContent(content, createFallbackContent().verses);
  return content;
}

async function writeLibraryFile(outputPath: string, content: LibraryContent): Promise<void> {
  const database = new BetterSqlite3(':memory:');
  await populateLibrary(createNodeDatabase(database), content);
  const fileContent = database.serialize();
  database.close();

  // The rename is atomic, so a running bundler never reads a partial file.
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(temporaryPath, fileContent);
  await rename(temporaryPath, outputPath);
}
