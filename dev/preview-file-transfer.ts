import type { PickedFile } from '../src/adapters/file-transfer';
import { FakeFileTransfer } from '../test/fakes/fake-file-transfer';

/** Downloads an exported file, and picks a file to restore with the browser's dialog. */
export class PreviewFileTransfer extends FakeFileTransfer {
  override async shareFile(fileName: string, text: string): Promise<void> {
    await super.shareFile(fileName, text);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  }

  override pickFile(): Promise<PickedFile | null> {
    if (this.fileToPick) return super.pickFile();

    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      };
      input.click();
    });
  }
}
