import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService, PickedFile } from './types';

// Providers report inconsistent MIME types for CSV and TSV, so the server validates the content.
const ANY_MIME_TYPE = '*/*';

/** A shared file outlives the share sheet, because the receiving app may read it later. */
function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function createExportFile(name: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, name.replace(/[/\\]/g, '-'));
  file.create({ overwrite: true });
  return file;
}

function describeFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    modifiedAt: file.lastModified,
    formPart: { uri: file.uri, name: file.name, type: file.type || 'application/octet-stream' },
  };
}

export const fileService: FileService = {
  async pickFile() {
    const { result } = await File.pickFileAsync({ mimeTypes: ANY_MIME_TYPE });
    return result && describeFile(result);
  },

  async pickFiles() {
    const { result } = await File.pickFileAsync({ mimeTypes: ANY_MIME_TYPE, multipleFiles: true });
    return result?.map(describeFile) ?? [];
  },

  async saveFile({ name, mimeType, content }) {
    const file = createExportFile(name);
    try {
      await content.pipeTo(file.writableStream());
    } catch (error) {
      if (file.exists) file.delete();
      throw error;
    }
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  deleteSavedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
