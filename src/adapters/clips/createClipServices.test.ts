import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createClipServices } from './createClipServices';

const mockExistingUris = new Set<string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  // Like the library, `delete` throws for a missing file.
  File: jest.fn((uri: string) => ({
    delete: () => {
      if (!mockExistingUris.delete(uri)) throw new Error(`Path does not exist: uri=${uri}`);
    },
  })),
}));

const PICKED_FILE = { uri: 'file:///tmp/Inbox/a.m4a', name: 'a.m4a', sizeBytes: 12 };

const { filePicker, shareSheet } = createClipServices();

it('picks several audio or video files without copying them', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await filePicker.pickMediaFiles();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: expect.arrayContaining(['audio/*', 'video/*']),
    multiple: true,
    copyToCacheDirectory: false,
  });
});

it('returns no files when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickMediaFiles()).toEqual([]);
});

it('returns a null size for a provider that reports none', async () => {
  const { uri, name } = PICKED_FILE;
  const asset = { uri, name, lastModified: 0 };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...asset, size: 12 }, asset] });

  expect(await filePicker.pickMediaFiles()).toEqual([
    PICKED_FILE,
    { ...PICKED_FILE, sizeBytes: null },
  ]);
});

it("deletes a picked file only on iOS, where it is the app's copy", () => {
  mockExistingUris.add(PICKED_FILE.uri);

  filePicker.releaseFile(PICKED_FILE);

  expect(mockExistingUris.has(PICKED_FILE.uri)).toBe(Platform.OS === 'android');
});

it('tolerates a copy that the system has already removed', () => {
  mockExistingUris.clear();

  expect(() => filePicker.releaseFile(PICKED_FILE)).not.toThrow();
});

it('passes the file type to the share sheet', async () => {
  await shareSheet.shareFile('file:///a.m4a', {
    mimeType: 'audio/mp4',
    uti: 'com.apple.m4a-audio',
  });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.m4a', {
    mimeType: 'audio/mp4',
    UTI: 'com.apple.m4a-audio',
  });
});
