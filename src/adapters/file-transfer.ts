export interface PickedFile {
  /** Null when the storage provider does not report a size. */
  byteCount: number | null;
  readText(): Promise<string>;
}

/** Passes single files to and from other apps. Both directions can leave a temporary copy. */
export interface FileTransfer {
  /** Opens the share sheet with a JSON file. Resolves alike for success and cancellation. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Opens the system's file picker. Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  deleteTemporaryFiles(): Promise<void>;
}
