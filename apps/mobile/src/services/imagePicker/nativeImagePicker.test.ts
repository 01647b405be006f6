import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { nativeImagePicker } from './nativeImagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

it('returns a photo under a readable name', async () => {
  launchCamera.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/9F1C.jpg', fileName: '9F1C.jpg', fileSize: 900 }],
  });

  const files = await nativeImagePicker.takePhoto();

  expect(files).toEqual([{ uri: 'file:///tmp/9F1C.jpg', fileName: 'Photo.jpg', sizeBytes: 900 }]);
});

it('returns no files when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await nativeImagePicker.pickPhotos({ allowsMultiple: true })).toEqual([]);
});

it('throws camera_denied when iOS has blocked the camera', async () => {
  request.mockResolvedValueOnce('blocked');

  await expect(nativeImagePicker.takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
});

it('throws camera_unavailable on a device with no camera', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(nativeImagePicker.takePhoto()).rejects.toMatchObject({ code: 'camera_unavailable' });
});

it('throws photo_library_denied when the library is denied', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  const result = nativeImagePicker.pickPhotos({ allowsMultiple: false });

  await expect(result).rejects.toMatchObject({ code: 'photo_library_denied' });
});
