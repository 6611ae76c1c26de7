import { createFileStore } from './createFileStore';

// jest-expo runs expo-file-system's JavaScript on the library's own in-memory native module.

const fileStore = createFileStore();
const BYTES = Uint8Array.of(1, 2, 3);

afterEach(() => fileStore.deletePath('root'));

async function readNumbers(path: string) {
  return [...(await fileStore.readBytes(path))];
}

test('creates the parent directories of a written file', async () => {
  fileStore.writeBytes('root/a/b/file.bin', BYTES);

  expect(await readNumbers('root/a/b/file.bin')).toEqual([1, 2, 3]);
});

test('keeps the content of a file that is opened for appending', async () => {
  fileStore.writeBytes('root/file.bin', BYTES);

  const handle = fileStore.openForAppend('root/file.bin');
  handle.appendBytes(Uint8Array.of(4));
  handle.closeFile();

  expect(await readNumbers('root/file.bin')).toEqual([1, 2, 3, 4]);
});

test('reads no more first bytes than the file has', () => {
  fileStore.writeBytes('root/file.bin', BYTES);

  expect([...fileStore.readFirstBytes('root/file.bin', 64)]).toEqual([1, 2, 3]);
});

test('replaces the destination of a move', async () => {
  fileStore.writeBytes('root/source.bin', BYTES);
  fileStore.writeBytes('root/destination.bin', Uint8Array.of(9));

  await fileStore.moveFile('root/source.bin', 'root/destination.bin');

  expect(fileStore.listDirectory('root')).toEqual(['destination.bin']);
  expect(await readNumbers('root/destination.bin')).toEqual([1, 2, 3]);
});

test('deletes a directory with its content', () => {
  fileStore.writeBytes('root/a/file.bin', BYTES);

  fileStore.deletePath('root/a');

  expect(fileStore.getFileSize('root/a/file.bin')).toBeNull();
});

test('lists a missing directory as empty', () => {
  expect(fileStore.listDirectory('root/missing')).toEqual([]);
});

test('percent-encodes reserved characters in a URI', () => {
  expect(fileStore.getUri('root/100% #2?.m4a')).toMatch(/\/root\/100%25%20%232%3F\.m4a$/);
});

test('percent-encodes square brackets in a URI', () => {
  expect(fileStore.getUri('root/Take [2].m4a')).toMatch(/\/root\/Take%20%5B2%5D\.m4a$/);
});
