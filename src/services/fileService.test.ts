import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createStore } from '@/store/createStore';
import { organizationSelected, sessionExpired, signedOut } from '@/store/sessionSlice';
import { createTestServices } from '@test/support/createTestServices';

import { fileService } from './fileService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Saves a stream of `chunks`, which ends with `error` if there is one. */
async function shareExport(chunks = ['SKU'], error?: Error): Promise<File> {
  const content = new ReadableStream<Uint8Array>({
    pull(controller) {
      const chunk = chunks.shift();
      if (chunk) controller.enqueue(new TextEncoder().encode(chunk));
      else if (error) controller.error(error);
      else controller.close();
    },
  });
  await fileService.saveFile({ name: 'a.csv', mimeType: 'text/csv', content });
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

beforeEach(() => jest.mocked(shareAsync).mockClear());

test('an export replaces a longer file of its name with all of its chunks', async () => {
  await shareExport(['SKU,Title,Cost,Supplier']);

  const file = await shareExport(['SKU,', 'Größe']);

  expect(await file.text()).toBe('SKU,Größe');
});

test('an interrupted export is neither shared nor kept', async () => {
  await expect(shareExport(['SKU'], new Error('connection reset'))).rejects.toThrow(
    'connection reset',
  );

  expect(shareAsync).not.toHaveBeenCalled();
  expect(new File(Paths.cache, 'exports', 'a.csv').exists).toBe(false);
});

test.each([signedOut(), sessionExpired(), organizationSelected(null)])(
  '$type deletes the exported files',
  async (action) => {
    const { tokenStorage } = createTestServices(null);
    const store = createStore({ tokenStorage, files: fileService, transport: jest.fn() });
    const file = await shareExport();
    expect(file.exists).toBe(true);

    store.dispatch(action);

    expect(file.exists).toBe(false);
  },
);
