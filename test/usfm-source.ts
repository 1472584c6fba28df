import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { BOOKS } from '../src/domain/scripture/books';

/** Writes `CODE.usfm` for each book into `directory`, and returns the checksum of the files. */
export function writeUsfmSource(directory: string, createBookText: (bookCode: string) => string) {
  mkdirSync(directory, { recursive: true });
  const hash = createHash('sha256');
  for (const { code } of BOOKS) {
    const bookText = createBookText(code);
    writeFileSync(path.join(directory, `${code}.usfm`), bookText);
    hash.update(bookText);
  }
  return hash.digest('hex');
}
