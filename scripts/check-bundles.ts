import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 4_500_000;
/** The size of `FONT_ASSETS` in src/ui/typography.ts. */
const EXPECTED_FONT_COUNT = 5;
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test|e2e|benchmarks|scripts)\/|\.test\.tsx?$/;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJsonFile<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
  // Proves that the paths are relative to the project root, as the pattern assumes.
  if (!sources.includes('/index.ts')) {
    throw new Error(`the ${platform} source map does not list /index.ts`);
  }

  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentModules.join(', ')}`);
  }

  const fonts = sources.filter((source) => /\.[ot]tf$/.test(source));
  if (fonts.length !== EXPECTED_FONT_COUNT) {
    throw new Error(`expected ${EXPECTED_FONT_COUNT} ${platform} fonts, found ${fonts.join(', ')}`);
  }

  const byteCount = statSync(path.join(EXPORT_DIRECTORY, bundlePath)).size;
  console.log(`${platform}: ${sources.length} modules, ${byteCount} bytes of Hermes bytecode`);
  if (byteCount >= MAX_BYTECODE_BYTES) {
    throw new RangeError(`${platform} bytecode must be under ${MAX_BYTECODE_BYTES} bytes`);
  }
}

const { fileMetadata } = readJsonFile<ExportMetadata>('metadata.json');
for (const [platform, { bundle }] of Object.entries(fileMetadata)) checkBundle(platform, bundle);
