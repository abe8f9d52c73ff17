import type { FileService, Services, TokenStorage } from '@/services/types';

import { FakeBilling } from '../../dev/FakeBilling';
import { getApiUrl } from './devApi';

function createMemoryTokenStorage(initialToken: string | null): TokenStorage {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    removeToken: async () => {
      storedToken = null;
    },
  };
}

/** Services for the dev server, with stand-ins for the device. */
export function createTestServices(token: string | null): Services {
  const files: FileService = {
    pickFile: jest.fn(async () => null),
    pickFiles: jest.fn(async () => []),
    saveFile: jest.fn(async () => {}),
  };
  return {
    apiUrl: getApiUrl(),
    tokenStorage: createMemoryTokenStorage(token),
    files,
    createBilling: new FakeBilling().createService,
  };
}

/** Makes the next file picker return a file with this content. */
export function stubPickedFile(services: Services, name: string, content: string): void {
  const file = new File([content], name);
  jest
    .mocked(services.files.pickFile)
    .mockResolvedValueOnce({ name, byteCount: file.size, formPart: file });
}
