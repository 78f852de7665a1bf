import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FilePicker, FileStore, Sharing } from '../ports/files';

export function createExpoFileStore(directoryName: 'document' | 'cache'): FileStore {
  // `move` changes the URI of its File object, so each operation creates new ones.
  const createFile = (fileName: string) => new File(Paths[directoryName], fileName);
  return {
    listFileNames: async () => Paths[directoryName].list().map((entry) => entry.name),
    // `text()` rejects invalid UTF-8 on iOS, which would make corruption look like an I/O error.
    readText: async (fileName) => new TextDecoder().decode(await createFile(fileName).bytes()),
    writeText: async (fileName, text) => createFile(fileName).write(text),
    moveFile: async (sourceName, destinationName) =>
      createFile(sourceName).move(createFile(destinationName), { overwrite: true }),
    deleteFile: async (fileName) => createFile(fileName).delete(),
  };
}

export const expoSharing: Sharing = {
  shareJsonFile: (fileName) =>
    shareAsync(new File(Paths.cache, fileName).uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
      dialogTitle: 'Export Whirligig data',
    }),
};

export const expoFilePicker: FilePicker = {
  async pickFile() {
    // Android providers often label JSON as application/octet-stream, so a JSON filter would disable valid files.
    const result = await getDocumentAsync({ type: ['*/*'], copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return { byteCount: copy.size, readBytes: () => copy.bytes(), deleteCopy: async () => copy.delete() };
  },
};
