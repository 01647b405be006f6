import type { PickedFile, PickOptions } from '../documentPicker/DocumentPicker';

/** Both methods resolve to no files when the user cancels. */
export interface ImagePicker {
  /** Throws `camera_denied` or `camera_unavailable`. */
  takePhoto(): Promise<PickedFile[]>;
  /** Throws `photo_library_denied`. */
  pickPhotos(options: PickOptions): Promise<PickedFile[]>;
}
