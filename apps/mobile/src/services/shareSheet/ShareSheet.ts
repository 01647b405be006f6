export interface SharedFile {
  /** From `FileCache.getFileUri`. The receiving app sees the last segment as the file's name. */
  uri: string;
  fileName: string;
  mime: string;
}

/** The system share sheet, which also prints and saves. Cancelling it is not an error. */
export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
}
