import {
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { DownloadRequest, DownloadResult, FileCache } from './FileCache';

const DOWNLOAD_TIMEOUT_MS = 30_000;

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

/** The library strips `file://` from a URI but does not decode the rest. */
function toSourcePath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

/** On iOS `/var` is a link to `/private/var`, and the pickers return either form. */
function isTemporaryPath(path: string): boolean {
  const removeLinkPrefix = (text: string): string => text.replace(/^\/private\//, '/');
  return removeLinkPrefix(path).startsWith(removeLinkPrefix(TemporaryDirectoryPath));
}

function downloadToFile(
  { url, headers }: DownloadRequest,
  toFile: string
): Promise<DownloadResult> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      // When iOS could resume an interrupted download, the library's promise never settles.
      resumable: () => reject(new Error('The download was interrupted')),
    }).promise.then(({ statusCode, body }) => resolve({ statusCode, errorBody: body }), reject);
  });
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
    const sourcePath = toSourcePath(sourceUri);
    await removeIfPresent(absolutePath);
    // A picker's temporary copy would outlive sign-out. Any other source is the user's own file.
    const transferFile = isTemporaryPath(sourcePath) ? moveFile : copyFile;
    await transferFile(sourcePath, absolutePath);
  },

  async removeTemporaryFiles() {
    const names = await readdir(TemporaryDirectoryPath);
    // The system keeps entries of its own there, which the app may not be allowed to remove.
    await Promise.allSettled(names.map((name) => unlink(`${TemporaryDirectoryPath}/${name}`)));
  },

  async downloadFile(request) {
    const absolutePath = getAbsolutePath(request.path);
    const toFile = `${absolutePath}.partial`;
    await createParentDirectory(absolutePath);
    try {
      const result = await downloadToFile(request, toFile);
      if (result.statusCode === 200) {
        await commitPartialFile(absolutePath);
      }
      return result;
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
