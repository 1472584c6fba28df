import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileTransfer } from '../file-transfer';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function listEntries(directory: Directory): (Directory | File)[] {
  return directory.exists ? directory.list() : [];
}

/** iOS copies each picked file to `tmp/BUNDLE_ID-Inbox`. Android reads the original. */
function listPickerDirectories(): Directory[] {
  if (Platform.OS !== 'ios') return [];
  return listEntries(new Directory(Paths.document.parentDirectory, 'tmp'))
    .filter((entry) => entry instanceof Directory)
    .filter((directory) => directory.name.endsWith('-Inbox'));
}

export const fileTransfer: FileTransfer = {
  async shareFile(fileName, text) {
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    // On Android the receiving app may read the file after the share sheet has closed.
    if (Platform.OS === 'ios' && file.exists) file.delete();
  },

  async pickFile() {
    // No type filter: providers label JSON as text, as binary data or not at all.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (asset === undefined) return null;
    return { byteCount: asset.size ?? null, readText: async () => new File(asset.uri).text() };
  },

  async deleteTemporaryFiles() {
    const directories = [getExportDirectory(), ...listPickerDirectories()];
    for (const entry of directories.flatMap(listEntries)) entry.delete();
  },
};
