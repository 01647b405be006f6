export class InMemoryFileCache {
  files = new Map();

  downloadFile = jest.fn(async ({ url, path }) => {
    this.files.set(path, `content of ${url}`);
    return { statusCode: 200 };
  });

  async readText(path) {
    return this.files.get(path) ?? null;
  }

  async writeText(path, text) {
    this.files.set(path, text);
  }

  async getFileUri(path) {
    return this.files.has(path) ? `file:///${path}` : null;
  }

  async listDirectory(directoryPath) {
    const paths = [...this.files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
    return [...new Set(paths.map((path) => path.slice(directoryPath.length + 1).split('/')[0]))];
  }

  async removePath(removedPath) {
    for (const path of this.files.keys()) {
      if (`${path}/`.startsWith(`${removedPath}/`)) {
        this.files.delete(path);
      }
    }
  }

  async importFile(sourceUri, path) {
    this.files.set(path, `content of ${sourceUri}`);
  }

  removeTemporaryFiles() {
    return this.removePath('tmp');
  }

  async createUploadPart(path) {
    return this.files.get(path);
  }
}
