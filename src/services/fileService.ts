import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from './types';

export const fileService: FileService = {
  async pickFile() {
    // Providers report inconsistent MIME types for CSV and TSV, so the server validates the content.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      formPart: { uri: file.uri, name: file.name, type: file.type || 'application/octet-stream' },
    };
  },

  async saveFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name.replace(/[/\\]/g, '-'));
    file.create({ overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
