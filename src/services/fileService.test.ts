import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createStore } from '@/store/createStore';
import { sessionExpired, signedOut } from '@/store/sessionSlice';
import { createTestServices } from '@test/support/createTestServices';

import { fileService } from './fileService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareExport(): Promise<File> {
  await fileService.saveFile({ name: 'a.csv', mimeType: 'text/csv', content: new Uint8Array(1) });
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test.each([signedOut(), sessionExpired()])('$type deletes the exported files', async (action) => {
  const { tokenStorage } = createTestServices(null);
  const store = createStore({ tokenStorage, files: fileService, transport: jest.fn() });
  const file = await shareExport();
  expect(file.exists).toBe(true);

  store.dispatch(action);

  expect(file.exists).toBe(false);
});
