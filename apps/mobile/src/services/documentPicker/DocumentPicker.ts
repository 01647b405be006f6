export interface PickedFile {
  /** Valid until the app exits. `FileCache.importFile` keeps the file. */
  uri: string;
  fileName: string;
  /** `null` when the file's provider does not report it. */
  sizeBytes: number | null;
}

export interface PickOptions {
  allowsMultiple: boolean;
}

export interface DocumentPicker {
  /** Resolves to no files when the user cancels. */
  pickFiles(options: PickOptions): Promise<PickedFile[]>;
}
