import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { deviceFiles, type TextFile } from './files';

const mockContentByUri = new Map<string, string>();
const mockWrite = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...pathParts: string[]) => {
    const uri = pathParts.join('/');
    return {
      uri,
      size: mockContentByUri.get(uri)?.length ?? 0,
      create({ overwrite = false } = {}) {
        if (mockContentByUri.has(uri) && !overwrite) throw new Error(`${uri} already exists`);
        mockContentByUri.set(uri, '');
      },
      async write(content: string) {
        await mockWrite();
        mockContentByUri.set(uri, content);
      },
      text: async () => mockContentByUri.get(uri),
    };
  }),
}));

const CSV_FILE: TextFile = { name: 'history.csv', mimeType: 'text/csv', content: 'id,date' };

beforeEach(() => {
  mockContentByUri.clear();
  jest.mocked(shareAsync).mockReset();
});

test('the share sheet opens after the content is written', async () => {
  jest.mocked(shareAsync).mockImplementation((uri) => mockContentByUri.get(uri));

  await deviceFiles.shareTextFile(CSV_FILE);

  expect(shareAsync).toHaveReturnedWith('id,date');
});

test('the share sheet gets the file type for both platforms', async () => {
  await deviceFiles.shareTextFile(CSV_FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/history.csv', {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

test('a second export replaces the file of the same name', async () => {
  await deviceFiles.shareTextFile(CSV_FILE);

  await deviceFiles.shareTextFile({ ...CSV_FILE, content: 'id' });

  expect(mockContentByUri.get('file:///cache/history.csv')).toBe('id');
});

test('a failed write rejects and shares nothing', async () => {
  mockWrite.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(deviceFiles.shareTextFile(CSV_FILE)).rejects.toThrow('ENOSPC');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a cancelled picker resolves to null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFile()).toBeNull();
});

test('a picked file has the size and text of its copy when the picker reports no size', async () => {
  mockContentByUri.set('file:///cache/copy.json', '{}');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/copy.json', name: 'backup.json', lastModified: 0 }],
  });

  const file = await deviceFiles.pickFile();

  expect([file?.sizeBytes, await file?.readText()]).toEqual([2, '{}']);
});
