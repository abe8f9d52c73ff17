import type { FileService } from './types';

export const fileService: FileService = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      const resolveSelection = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? { name: file.name, byteCount: file.size, formPart: file } : null);
      };
      input.addEventListener('change', resolveSelection);
      input.addEventListener('cancel', resolveSelection);
      // Safari fires no change event on a detached input.
      document.body.append(input);
      input.click();
    }),

  async saveFile({ name, mimeType, content }) {
    const url = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href: url, download: name }).click();
    URL.revokeObjectURL(url);
  },
};
