import {
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileCache } from './FileCache';

function getAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/vault/${path}`;
}

function createFileUri(path: string): string {
  return `file://${getAbsolutePath(path).split('/').map(encodeURIComponent).join('/')}`;
}

async function createParentDirectory(absolutePath: string): Promise<void> {
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

/** `moveFile` on iOS does not overwrite, so the old file is kept as `.previous` during the move. */
async function commitPartialFile(absolutePath: string): Promise<void> {
  const previousPath = `${absolutePath}.previous`;
  if (await exists(absolutePath)) {
    await removeIfPresent(previousPath);
    await moveFile(absolutePath, previousPath);
  }
  await moveFile(`${absolutePath}.partial`, absolutePath);
  await removeIfPresent(previousPath);
}

export const nativeFileCache: FileCache = {
  async readText(path) {
    for (const candidatePath of [getAbsolutePath(path), getAbsolutePath(`${path}.previous`)]) {
      if (await exists(candidatePath)) {
        return readFile(candidatePath, 'utf8');
      }
    }
    return null;
  },

  async writeText(path, text) {
    const absolutePath = getAbsolutePath(path);
    await createParentDirectory(absolutePath);
    await writeFile(`${absolutePath}.partial`, text, 'utf8');
    await commitPartialFile(absolutePath);
  },

  async getFileUri(path) {
    return (await exists(getAbsolutePath(path))) ? createFileUri(path) : null;
  },

  async listDirectory(directoryPath) {
    const absolutePath = getAbsolutePath(directoryPath);
    return (await exists(absolutePath)) ? readdir(absolutePath) : [];
  },

  async removePath(path) {
    for (const suffix of ['.partial', '.previous', '']) {
      await removeIfPresent(getAbsolutePath(path + suffix));
    }
  },

  async importFile(sourceUri, path) {
    const absolutePath = getAbsolutePath(path);
    await createParentDirectory(absolutePath);
    await copyFile(sourceUri, absolutePath);
  },

  async downloadFile({ url, headers, path }) {
    const absolutePath = getAbsolutePath(path);
    const toFile = `${absolutePath}.partial`;
    await createParentDirectory(absolutePath);
    try {
      const { statusCode, body } = await downloadFile({
        fromUrl: url,
        toFile,
        headers,
        cacheable: false,
      }).promise;
      if (statusCode === 200) {
        await commitPartialFile(absolutePath);
      }
      return { statusCode, errorBody: body };
    } finally {
      await removeIfPresent(toFile);
    }
  },

  async createUploadPart(path) {
    // React Native's FormData takes this object in place of a Blob and streams the file natively.
    return {
      uri: createFileUri(path),
      name: 'upload',
      type: 'application/octet-stream',
    } as unknown as Blob;
  },
};
