import type { FileService, PickedFile } from './types';

function describeFile(file: File): PickedFile {
  return { name: file.name, byteCount: file.size, modifiedAt: file.lastModified, formPart: file };
}

function openPicker(options: { multiple: boolean }): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', hidden: true, ...options });
    const resolveSelection = () => {
      input.remove();
      resolve(Array.from(input.files ?? [], describeFile));
    };
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    // Safari fires no change event on a detached input.
    document.body.append(input);
    input.click();
  });
}

function downloadBlob(name: string, blob: Blob): void {
  const url = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  URL.revokeObjectURL(url);
}

export const fileService: FileService = {
  pickFile: async () => (await openPicker({ multiple: false }))[0] ?? null,

  pickFiles: () => openPicker({ multiple: true }),

  // A browser can keep a large Blob on disk.
  async saveFile({ name, mimeType, content }) {
    downloadBlob(
      name,
      await new Response(content, { headers: { 'Content-Type': mimeType } }).blob(),
    );
  },

  // A download leaves no copy in the app's storage.
  deleteSavedFiles() {},
};
