import { downloadFile, readdir, unlink } from '@dr.pogodin/react-native-fs';
import { nativeFileCache } from './nativeFileCache';

const mockFiles = new Map();

// Follows iOS: a copy or a move fails when its source is missing or its destination exists.
jest.mock('@dr.pogodin/react-native-fs', () => {
  async function copyFile(sourcePath, destinationPath) {
    if (!mockFiles.has(sourcePath) || mockFiles.has(destinationPath)) {
      throw new Error(`Cannot copy "${sourcePath}" to "${destinationPath}"`);
    }
    mockFiles.set(destinationPath, mockFiles.get(sourcePath));
  }
  return {
    DocumentDirectoryPath: '/var/app/Documents',
    TemporaryDirectoryPath: '/private/var/app/tmp/',
    copyFile,
    moveFile: (sourcePath, destinationPath) =>
      copyFile(sourcePath, destinationPath).then(() => mockFiles.delete(sourcePath)),
    downloadFile: jest.fn(),
    exists: async (path) => mockFiles.has(path),
    mkdir: async () => undefined,
    readFile: async (path) => mockFiles.get(path),
    readdir: jest.fn(),
    unlink: jest.fn(async (path) => mockFiles.delete(path)),
    writeFile: async (path, text) => mockFiles.set(path, text),
  };
});

const DOWNLOAD_REQUEST = { url: 'https://kinrelay.example/file', headers: {}, path: 'IEP.pdf' };

beforeEach(() => mockFiles.clear());

it('replaces a text file', async () => {
  await nativeFileCache.writeText('queue', 'old');

  await nativeFileCache.writeText('queue', 'new');

  expect(await nativeFileCache.readText('queue')).toBe('new');
});

it('reads the old text after the app was killed during a replacement', async () => {
  mockFiles.set('/var/app/Documents/vault/queue.previous', 'old');
  mockFiles.set('/var/app/Documents/vault/queue.partial', 'new');

  expect(await nativeFileCache.readText('queue')).toBe('old');
});

it('moves a temporary file whose URI is percent-encoded', async () => {
  mockFiles.set('/var/app/tmp/Evaluación 1.pdf', 'content');

  await nativeFileCache.importFile('file:///var/app/tmp/Evaluaci%C3%B3n%201.pdf', 'upload');

  expect([...mockFiles.keys()]).toEqual(['/var/app/Documents/vault/upload']);
});

it('leaves a file outside the temporary directory in place', async () => {
  mockFiles.set('/storage/Download/IEP.pdf', 'content');

  await nativeFileCache.importFile('file:///storage/Download/IEP.pdf', 'upload');

  expect(mockFiles.has('/storage/Download/IEP.pdf')).toBe(true);
});

it('removes a picker’s copy although another temporary entry cannot be removed', async () => {
  readdir.mockResolvedValue(['com.apple.dyld', 'card.jpg']);
  unlink.mockRejectedValueOnce(new Error('EPERM'));

  await nativeFileCache.removeTemporaryFiles();

  expect(unlink).toHaveBeenLastCalledWith(expect.stringMatching(/tmp\/+card\.jpg$/));
});

it('returns an encoded URI for a completed download', async () => {
  downloadFile.mockImplementation(({ toFile }) => {
    mockFiles.set(toFile, 'content');
    return { promise: Promise.resolve({ statusCode: 200 }) };
  });

  await nativeFileCache.downloadFile({ ...DOWNLOAD_REQUEST, path: 'IEP #2.pdf' });

  expect(await nativeFileCache.getFileUri('IEP #2.pdf')).toBe(
    'file:///var/app/Documents/vault/IEP%20%232.pdf'
  );
});

it('returns the body of a refused download', async () => {
  downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 403, body: '{}' }) });

  expect(await nativeFileCache.downloadFile(DOWNLOAD_REQUEST)).toEqual({
    statusCode: 403,
    errorBody: '{}',
  });
});

it('keeps no part of a failed download', async () => {
  downloadFile.mockImplementation(({ toFile }) => {
    mockFiles.set(toFile, 'half');
    return { promise: Promise.reject(new Error('unexpected end of stream')) };
  });

  await expect(nativeFileCache.downloadFile(DOWNLOAD_REQUEST)).rejects.toThrow();

  expect(mockFiles.size).toBe(0);
});

it('rejects a download that iOS reports as resumable', async () => {
  downloadFile.mockImplementation(({ resumable }) => ({ promise: new Promise(() => resumable()) }));

  await expect(nativeFileCache.downloadFile(DOWNLOAD_REQUEST)).rejects.toThrow('interrupted');
});
