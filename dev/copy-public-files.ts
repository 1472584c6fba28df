import { cpSync } from 'node:fs';

// The preview loads these at run time, unbundled.
cpSync('node_modules/@sqlite.org/sqlite-wasm/dist', 'dev/public/vendor/sqlite', {
  recursive: true,
});
cpSync('assets/library.db', 'dev/public/vendor/library.db');
