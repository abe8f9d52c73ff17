import { text } from 'node:stream/consumers';
import type { ReadableStream as NodeReadableStream } from 'node:stream/web';

import { createTokenStorage } from '@/services/createTokenStorage';
import type { FileService, Services, TokenStorage } from '@/services/types';

import { FakeBilling } from '../../dev/FakeBilling';
import { FakePush } from '../../dev/FakePush';
import { getApiUrl } from './devApi';

function createMemoryTokenStorage(initialToken: string | null): TokenStorage {
  const values = new Map<string, string>();
  const storage = createTokenStorage({
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  });
  if (initialToken) void storage.setToken(initialToken);
  return storage;
}

/** Services for the dev server, with stand-ins for the device. */
export function createTestServices(token: string | null): Services {
  const files: FileService = {
    pickFile: jest.fn(async () => null),
    pickFiles: jest.fn(async () => []),
    saveFile: jest.fn(async () => {}),
    deleteSavedFiles: jest.fn(),
  };
  return {
    apiUrl: getApiUrl(),
    tokenStorage: createMemoryTokenStorage(token),
    files,
    createBilling: new FakeBilling().createService,
    push: new FakePush(getApiUrl(), () => {}),
    // Without live updates, only a test's own actions change what is on screen.
    liveUpdates: { subscribe: () => () => {} },
    shouldPreloadModules: false,
  };
}

/** Makes the next file picker return a file with this content. */
export function stubPickedFile(services: Services, name: string, content: string): void {
  const file = new File([content], name);
  jest
    .mocked(services.files.pickFile)
    .mockResolvedValueOnce({ name, byteCount: file.size, formPart: file });
}

/** Resolves to the text of the last file that the app saved. */
export function readSavedText(services: Services): Promise<string> {
  const [file] = jest.mocked(services.files.saveFile).mock.lastCall!;
  return text(file.content as NodeReadableStream);
}
