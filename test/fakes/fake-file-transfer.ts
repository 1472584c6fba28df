import type { FileTransfer, PickedFile } from '../../src/adapters/file-transfer';

export class FakeFileTransfer implements FileTransfer {
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  /** The text of each copy that sharing and picking have left in the cache. */
  temporaryFiles: string[] = [];
  /** The result of the picker; null simulates a cancellation. */
  fileToPick: { text: string; byteCount?: number } | null = null;
  failure: 'shareFailed' | 'readFailed' | null = null;

  async shareFile(fileName: string, text: string): Promise<void> {
    this.temporaryFiles.push(text);
    if (this.failure === 'shareFailed') throw new Error(`Failed to share ${fileName}`);
    this.sharedFiles.push({ fileName, text });
  }

  async pickFile(): Promise<PickedFile | null> {
    if (this.fileToPick === null) return null;
    const { text, byteCount = new TextEncoder().encode(text).length } = this.fileToPick;
    this.temporaryFiles.push(text);

    return {
      byteCount,
      readText: async () => {
        if (this.failure === 'readFailed') throw new Error('EIO while reading the picked file');
        return text;
      },
    };
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.temporaryFiles = [];
  }
}
