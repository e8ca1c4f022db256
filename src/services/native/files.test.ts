import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';

import { files } from './files';
import { contentsByUri } from './testing/expoFileSystem';

jest.mock('expo-file-system', () => require('./testing/expoFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const pickMock = pick as jest.Mock;
const keepLocalCopyMock = keepLocalCopy as jest.Mock;
const COPY_URI = 'file:///cache/copy/import';
const EXPORT_URI = 'file:///cache/exports/backup.zip';

beforeEach(() => {
  jest.clearAllMocks();
  pickMock.mockResolvedValue([
    { uri: 'content://recipes', name: 'My.paprikarecipes' },
  ]);
  keepLocalCopyMock.mockResolvedValue([
    { status: 'success', localUri: COPY_URI },
  ]);
});

test('a picked file is read at any offset from a copy that close deletes', async () => {
  contentsByUri.set(COPY_URI, [0, 1, 2, 3]);

  const file = (await files.pickFile())!;

  expect(keepLocalCopy).toHaveBeenCalledWith({
    files: [{ uri: 'content://recipes', fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  expect([file.name, file.size]).toEqual(['My.paprikarecipes', 4]);
  expect(await file.readBytes(2, 9)).toEqual(Uint8Array.of(2, 3));
  expect(await file.readBytes(0, 1)).toEqual(Uint8Array.of(0));
  await file.close();
  await file.close();
  expect(contentsByUri.size).toBe(0);
});

test('a cancelled picker gives null', async () => {
  pickMock.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await files.pickFile()).toBeNull();
});

test('another picker error rejects', async () => {
  pickMock.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(files.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('a failed copy rejects', async () => {
  keepLocalCopyMock.mockResolvedValue([
    { status: 'error', copyError: 'Disk full' },
  ]);

  await expect(files.pickFile()).rejects.toThrow('Disk full');
});

test.each([true, false])(
  'share resolves to %s and keeps the file for the receiver',
  async success => {
    jest.mocked(Share.open).mockResolvedValue({ success, message: '' });
    const file = await files.createFile('backup.zip', 'application/zip');
    await file.appendBytes(Uint8Array.of(1));
    await file.appendBytes(Uint8Array.of(2));

    expect(await file.share()).toBe(success);
    expect(Share.open).toHaveBeenCalledWith({
      url: EXPORT_URI,
      type: 'application/zip',
      failOnCancel: false,
    });
    expect(contentsByUri.get(EXPORT_URI)).toEqual([1, 2]);
  },
);

test('discard deletes the file, also after share', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: false, message: '' });
  const file = await files.createFile('backup.zip', 'application/zip');
  await file.share();

  await file.discard();

  expect(contentsByUri.size).toBe(0);
});

test('a new export deletes the previous one', async () => {
  await files.createFile('old.zip', 'application/zip');

  await files.createFile('backup.zip', 'application/zip');

  expect([...contentsByUri.keys()]).toEqual([EXPORT_URI]);
});
