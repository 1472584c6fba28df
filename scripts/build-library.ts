import { PUBLISHER_CHECKSUM, selectSourceLocation } from './library/bible-source';
import { buildLibrary } from './library/library-builder';
import { CACHE_DIRECTORY, LIBRARY_PATH, LOCAL_SOURCE_DIRECTORY } from './library/paths';

const DOWNLOAD_TIMEOUT_MILLISECONDS = 30_000;

buildLibrary({
  sourceLocation: selectSourceLocation(process.env.BIBLE_SOURCE_LOCATION, LOCAL_SOURCE_DIRECTORY),
  expectedChecksum: PUBLISHER_CHECKSUM,
  cacheDirectory: CACHE_DIRECTORY,
  timeoutMilliseconds: DOWNLOAD_TIMEOUT_MILLISECONDS,
  outputPath: LIBRARY_PATH,
  isRelease: process.env.APP_VARIANT === 'production',
  logMessage: console.log,
}).catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
