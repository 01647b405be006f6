import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { FileCache } from '@/services/fileCache/FileCache';
import { assertOnline } from './browserConnectivity';

const store = createStore(`files:${window.name}`, 'files');

async function readBlob(path: string): Promise<Blob | undefined> {
  const content = await get<Blob | string>(path, store);
  return typeof content === 'string' ? new Blob([content]) : content;
}

export const browserFileCache: FileCache = {
  readText: async (path) => (await get<string>(path, store)) ?? null,

  writeText: (path, text) => set(path, text, store),

  async getFileUri(path) {
    const blob = await readBlob(path);
    return blob ? URL.createObjectURL(blob) : null;
  },

  async listDirectory(directoryPath) {
    const paths = (await keys<string>(store)).filter((path) =>
      path.startsWith(`${directoryPath}/`)
    );
    return [
      ...new Set(paths.flatMap((path) => path.slice(directoryPath.length + 1).split('/', 1))),
    ];
  },

  async removePath(removedPath) {
    const paths = await keys<string>(store);
    await delMany(
      paths.filter((path) => `${path}/`.startsWith(`${removedPath}/`)),
      store
    );
  },

  async importFile(sourceUri, path) {
    const response = await fetch(sourceUri);
    await set(path, await response.blob(), store);
  },

  // A browser's file input makes no copy.
  removeTemporaryFiles: async () => undefined,

  async downloadFile({ url, headers, path }) {
    assertOnline();
    const response = await fetch(url, { headers });
    if (response.status !== 200) {
      return { statusCode: response.status, errorBody: await response.text() };
    }
    await set(path, await response.blob(), store);
    return { statusCode: 200 };
  },

  async createUploadPart(path) {
    const blob = await readBlob(path);
    if (!blob) {
      throw new Error(`path "${path}" does not exist`);
    }
    return blob;
  },
};
