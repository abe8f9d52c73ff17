import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService, PickedFile } from './types';

// Providers report inconsistent MIME types for CSV and TSV, so the server validates the content.
const ANY_MIME_TYPE = '*/*';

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
    const file = new File(Paths.cache, name.replace(/[/\\]/g, '-'));
    file.create({ overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
