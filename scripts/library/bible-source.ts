import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { BOOKS } from '../../src/domain/scripture/books';

const PUBLISHER_BASE_URL =
  'https://raw.githubusercontent.com/BSB-publishing/bsb2usfm/51c82f9fb9116cb05f0b045aeb5799ae0c684a37/results';

/** The SHA-256 of the publisher's files, concatenated from Genesis to Revelation. */
export const PUBLISHER_CHECKSUM =
  '5c797b41079d17100c91dca2577bee4e300b0ab3f541615d62c66613b12ca1b9';

export interface SourceOptions {
  /** A directory or base URL that has `CODE.usfm` for each book. */
  sourceLocation: string;
  expectedChecksum: string;
  cacheDirectory: string;
  /** The limit for downloading one file. */
  timeoutMilliseconds: number;
  logMessage: (message: string) => void;
}

interface SourceFile {
  bookCode: string;
  content: Buffer;
}

/** The source could not be read. A source with the wrong content is a plain `Error`. */
export class SourceUnavailableError extends Error {}

export function selectSourceLocation(
  configuredLocation: string | undefined,
  localDirectory: string,
): string {
  if (configuredLocation) return configuredLocation;
  return existsSync(localDirectory) ? localDirectory : PUBLISHER_BASE_URL;
}

/** Returns the verified files in canonical order. A URL is downloaded once and then cached. */
export async function loadSourceFiles(options: SourceOptions): Promise<SourceFile[]> {
  const { sourceLocation, expectedChecksum, cacheDirectory } = options;
  if (!/^https?:\/\//.test(sourceLocation)) {
    return readSourceFiles(sourceLocation, expectedChecksum);
  }

  const downloadDirectory = path.join(cacheDirectory, expectedChecksum);
  if (existsSync(downloadDirectory)) return readSourceFiles(downloadDirectory, expectedChecksum);

  const files = await downloadSourceFiles(options);
  await writeSourceFiles(downloadDirectory, files);
  return files;
}

async function readSourceFiles(directory: string, expectedChecksum: string): Promise<SourceFile[]> {
  const files: SourceFile[] = [];
  for (const { code } of BOOKS) {
    const filePath = path.join(directory, getFileName(code));
    try {
      files.push({ bookCode: code, content: await readFile(filePath) });
    } catch (error) {
      throw new SourceUnavailableError(`Cannot read ${filePath}: ${error}`, { cause: error });
    }
  }
  verifyChecksum(files, expectedChecksum, directory);
  return files;
}

async function downloadSourceFiles(options: SourceOptions): Promise<SourceFile[]> {
  const { sourceLocation, expectedChecksum, timeoutMilliseconds, logMessage } = options;
  const files: SourceFile[] = [];
  for (const [index, { code, name }] of BOOKS.entries()) {
    logMessage(`Downloading ${name} (${index + 1} of ${BOOKS.length})`);
    const url = `${sourceLocation.replace(/\/$/, '')}/${getFileName(code)}`;
    files.push({ bookCode: code, content: await downloadFile(url, timeoutMilliseconds) });
  }
  verifyChecksum(files, expectedChecksum, sourceLocation);
  return files;
}

async function downloadFile(url: string, timeoutMilliseconds: number): Promise<Buffer> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMilliseconds) });
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  } catch (error) {
    throw new SourceUnavailableError(`Cannot download ${url}: ${error}`, { cause: error });
  }
}

/** Renames a finished directory, so that an interrupted run leaves no partial cache. */
async function writeSourceFiles(directory: string, files: readonly SourceFile[]): Promise<void> {
  const temporaryDirectory = `${directory}.tmp`;
  await mkdir(temporaryDirectory, { recursive: true });
  for (const { bookCode, content } of files) {
    await writeFile(path.join(temporaryDirectory, getFileName(bookCode)), content);
  }
  await rename(temporaryDirectory, directory);
}

function verifyChecksum(
  files: readonly SourceFile[],
  expectedChecksum: string,
  location: string,
): void {
  const content = Buffer.concat(files.map((file) => file.content));
  const checksum = createHash('sha256').update(content).digest('hex');
  if (checksum !== expectedChecksum) {
    throw new Error(
      `The SHA-256 of the files in ${location} must be ${expectedChecksum}, received ${checksum}`,
    );
  }
}

function getFileName(bookCode: string): string {
  return `${bookCode}.usfm`;
}
