import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fallbackRecords from '../../data/fallback-verses.json';
import { isWholeBibleIncluded, listCuratedPassages } from '../../src/services/scripture';
import { FakeDatabaseStorage } from '../../test/fakes/fake-database-storage';
import { writeUsfmSource } from '../../test/usfm-source';
import { buildLibrary } from './library-builder';
import { createWholeBibleContent, listWellKnownPassages } from './library-content';

let temporaryDirectory;
let options;

const LABELLED_PASSAGES = [
  ...createWholeBibleContent([]).curatedPassages,
  ...listWellKnownPassages(),
];

/** Returns the fallback verses of a book, and invented text for its other labelled passages. */
function createBookText(bookCode: string) {
  const sections = LABELLED_PASSAGES.filter(({ range }) => range.bookCode === bookCode).flatMap(
    ({ range: { chapter, verseStart, verseEnd } }) =>
      [verseStart, verseEnd].map((verse) => {
        const record = fallbackRecords.find(({ id }) => id === `${bookCode}-${chapter}-${verse}`);
        return `\\c ${chapter}\n\\p \\v ${verse} ${record?.text ?? 'He baked.'}\n`;
      }),
  );
  return [...new Set(sections)].join('');
}

async function queryLibrary(service) {
  const storage = new FakeDatabaseStorage({ libraryPath: options.outputPath });
  const libraryDatabase = await storage.openLibraryDatabase();
  return service({ libraryDatabase }).finally(() => libraryDatabase.close());
}

beforeEach(() => {
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'library-builder-'));
  const sourceLocation = path.join(temporaryDirectory, 'usfm');
  options = {
    sourceLocation,
    expectedChecksum: writeUsfmSource(sourceLocation, createBookText),
    cacheDirectory: path.join(temporaryDirectory, 'cache'),
    outputPath: path.join(temporaryDirectory, 'library.db'),
    timeoutMilliseconds: 30_000,
    isRelease: false,
    logMessage: jest.fn(),
  };
});

afterEach(() => rmSync(temporaryDirectory, { recursive: true }));

describe('with an available source', () => {
  test('records that the whole Bible is included', async () => {
    await buildLibrary(options);

    expect(await queryLibrary(isWholeBibleIncluded)).toBe(true);
  });

  test('curates the passages of both data files', async () => {
    await buildLibrary(options);

    const ids = (await queryLibrary(listCuratedPassages)).map((passage) => passage.id);
    expect(ids).toEqual(expect.arrayContaining(['PSA-118-24', 'PSA-23-1-6']));
  });

  test('fails on a wrong checksum and keeps the previous file', async () => {
    writeFileSync(options.outputPath, 'previous');

    await expect(buildLibrary({ ...options, expectedChecksum: '0' })).rejects.toThrow('SHA-256');
    expect(readFileSync(options.outputPath, 'utf8')).toBe('previous');
  });

  test('fails on a misquoted fallback verse and reports only its id', async () => {
    options.expectedChecksum = writeUsfmSource(options.sourceLocation, (bookCode) =>
      createBookText(bookCode).replace('Jesus wept.', 'He baked.'),
    );

    await expect(buildLibrary(options)).rejects.toThrow(
      new Error('Remove the misquoted verses from data/fallback-verses.json: JHN-11-35'),
    );
  });

  test('fails on a curated passage that the source lacks', async () => {
    options.expectedChecksum = writeUsfmSource(options.sourceLocation, (bookCode) =>
      bookCode === 'NUM' ? '' : createBookText(bookCode),
    );

    await expect(buildLibrary(options)).rejects.toThrow('NUM-6-24-26');
  });
});

describe('with an unavailable source', () => {
  beforeEach(() => rmSync(options.sourceLocation, { recursive: true }));

  test('records that the whole Bible is not included', async () => {
    await buildLibrary(options);

    expect(await queryLibrary(isWholeBibleIncluded)).toBe(false);
  });

  test('logs that the whole Bible is not included', async () => {
    await buildLibrary(options);

    expect(options.logMessage).toHaveBeenCalledWith(
      expect.stringContaining('The whole Bible is not included'),
    );
  });

  test('curates only the fallback verses', async () => {
    await buildLibrary(options);

    const ids = (await queryLibrary(listCuratedPassages)).map((passage) => passage.id);
    expect(ids.sort()).toEqual(fallbackRecords.map((record) => record.id).sort());
  });

  test('fails a release build', async () => {
    await expect(buildLibrary({ ...options, isRelease: true })).rejects.toThrow(
      'A release build requires the whole Bible',
    );
  });
});
