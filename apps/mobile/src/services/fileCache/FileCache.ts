export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
}

export interface DownloadResult {
  statusCode: number;
  /** The response body when `statusCode` is not 200. */
  errorBody?: string;
}

/** Files in the app's private directory, which backups exclude. Paths are relative to it. */
export interface FileCache {
  readText(path: string): Promise<string | null>;
  /** If the app is killed meanwhile, `readText` returns the old text or the new, never a part. */
  writeText(path: string, text: string): Promise<void>;
  /** Returns a URI for an image, viewer or share sheet, or `null` when there is no such file. */
  getFileUri(path: string): Promise<string | null>;
  /** Returns the names of the entries in `directoryPath`, or none when it does not exist. */
  listDirectory(directoryPath: string): Promise<string[]>;
  /** Removes a file or a whole directory. Succeeds when it does not exist. */
  removePath(path: string): Promise<void>;
  /** Stores a file that a picker returned. `sourceUri` may no longer exist afterwards. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Removes the copies that pickers made of files that were never imported. */
  removeTemporaryFiles(): Promise<void>;
  /** Streams to disk. `path` exists only after a complete response with status 200. */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  /** Returns a value for `FormData.append` that streams the file. */
  createUploadPart(path: string): Promise<Blob>;
}
