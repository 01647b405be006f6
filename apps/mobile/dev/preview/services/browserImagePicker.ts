import type { ImagePicker } from '@/services/imagePicker/ImagePicker';
import { openFileChooser } from './browserDocumentPicker';

export const browserImagePicker: ImagePicker = {
  takePhoto: () => openFileChooser({ accept: 'image/*' }),
  pickPhotos: ({ allowsMultiple }) =>
    openFileChooser({ accept: 'image/*', multiple: allowsMultiple }),
};
