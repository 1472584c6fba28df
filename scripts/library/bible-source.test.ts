import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeUsfmSource } from '../../test/usfm-source';
import { loadSourceFiles, selectSourceLocation, SourceUnavailableError } from './bible-source';

let temporaryDirectory;
let sourceDirectory;
let options;

beforeEach(() => {
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'bible-source-'));
  sourceDirectory = path.join(temporaryDirectory, 'usfm');
  options = {
    sourceLocation: sourceDirectory,
    expectedChecksum: writeUsfmSource(sourceDirectory, (bookCode) => `\\id ${bookCode}`),
    cacheDirectory: path.join(temporaryDirectory, 'cache'),
    timeoutMilliseconds: 30_000,
    logMessage: jest.fn(),
  };
});

afterEach(() => rmSync(temporaryDirectory, { recursive: true }));

describe('selectSourceLocation', () => {
  test('prefers the configured location', () => {
    expect(selectSourceLocation('configured', sourceDirectory)).toBe('configured');
  });

  test('uses the local directory where it exists', () => {
    expect(selectSourceLocation(undefined, sourceDirectory)).toBe(sourceDirectory);
  });

  test('otherwise uses the publisher’s URL at a fixed commit', () => {
    const absentDirectory = path.join(temporaryDirectory, 'absent');

    expect(selectSourceLocation(undefined, absentDirectory)).toMatch(
      /^https:.*\/bsb2usfm\/[0-9a-f]{40}\//,
    );
  });
});

describe('a directory', () => {
  test('is read in canonical order', async () => {
    const files = await loadSourceFiles(options);

    expect(files.slice(0, 3).map((file) => file.bookCode)).toEqual(['GEN', 'EXO', 'LEV']);
  });

  test('is unavailable when a book is missing', async () => {
    rmSync(path.join(sourceDirectory, 'RUT.usfm'));

    await expect(loadSourceFiles(options)).rejects.toThrow(SourceUnavailableError);
  });
});

describe('a URL', () => {
  let server;
  let handleRequest;

  beforeEach(async () => {
    handleRequest = jest.fn((request, response) =>
      response.end(readFileSync(path.join(sourceDirectory, request.url))),
    );
    server = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(server, 'listening');
    options.sourceLocation = `http://127.0.0.1:${server.address().port}/`;
  });

  afterEach(() => {
    server.close();
    server.closeAllConnections();
  });

  test('is downloaded', async () => {
    const files = await loadSourceFiles(options);

    expect(files[65].content.toString()).toBe('\\id REV');
  });

  test('reports progress', async () => {
    await loadSourceFiles(options);

    expect(options.logMessage).toHaveBeenCalledWith('Downloading Exodus (2 of 66)');
  });

  test('is requested only once for each book', async () => {
    await loadSourceFiles(options);
    await loadSourceFiles(options);

    expect(handleRequest).toHaveBeenCalledTimes(66);
  });

  test('is not cached when its checksum is wrong', async () => {
    writeFileSync(path.join(sourceDirectory, 'RUT.usfm'), 'modified');

    await expect(loadSourceFiles(options)).rejects.toThrow('SHA-256');
    expect(existsSync(options.cacheDirectory)).toBe(false);
  });

  test('is unavailable after an HTTP error', async () => {
    handleRequest.mockImplementation((_request, response) => response.writeHead(404).end());

    await expect(loadSourceFiles(options)).rejects.toThrow(SourceUnavailableError);
  });

  test('is unavailable when a response body exceeds the timeout', async () => {
    handleRequest.mockImplementation((_request, response) => response.write('\\id'));

    await expect(loadSourceFiles({ ...options, timeoutMilliseconds: 50 })).rejects.toThrow(
      SourceUnavailableError,
    );
  });
});
