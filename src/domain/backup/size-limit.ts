import { BackupFileError } from './backup-file-error';

/** 100 MB as a phone's file browser counts it. */
const MAX_BYTE_COUNT = 100_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export function checkByteCount(byteCount: number): void {
  if (byteCount > MAX_BYTE_COUNT) {
    throw new BackupFileError({ kind: 'tooLarge', maxByteCount: MAX_BYTE_COUNT });
  }
}

/** Checks the UTF-8 size of `text`, and encodes it only when its length leaves that undecided. */
export function checkTextSize(text: string): void {
  checkByteCount(text.length);
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_BYTE_COUNT) {
    checkByteCount(new TextEncoder().encode(text).length);
  }
}
