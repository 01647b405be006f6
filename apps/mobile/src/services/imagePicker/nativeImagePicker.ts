import { CodedError } from '@kinrelay/shared/common/CodedError';
import { splitFileName } from '@kinrelay/shared/documents/fileNames';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PickedFile } from '../documentPicker/DocumentPicker';
import type { ImagePicker } from './ImagePicker';

function toPickedFiles(
  { errorCode, errorMessage, assets = [] }: ImagePickerResponse,
  denialCode: string
): PickedFile[] {
  if (errorCode) {
    throw new CodedError(
      errorCode === 'permission' ? denialCode : errorCode,
      errorMessage ?? `The image picker returned errorCode "${errorCode}"`
    );
  }
  return assets.flatMap(({ uri, fileName = '', fileSize = null }) =>
    // The library names a photo with a random identifier.
    uri ? { uri, fileName: `Photo${splitFileName(fileName).extension}`, sizeBytes: fileSize } : []
  );
}

export const nativeImagePicker: ImagePicker = {
  async takePhoto() {
    // Without access, the library shows a black viewfinder on iOS. Android's camera app needs none.
    if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED) {
      throw new CodedError('camera_denied', 'The camera permission is "blocked"');
    }
    const response = await launchCamera({ mediaType: 'photo', saveToPhotos: false });
    return toPickedFiles(response, 'camera_denied');
  },

  async pickPhotos({ allowsMultiple }) {
    const selectionLimit = allowsMultiple ? 0 : 1;
    const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit });
    return toPickedFiles(response, 'photo_library_denied');
  },
};
