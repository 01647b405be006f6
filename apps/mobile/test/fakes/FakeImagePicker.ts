const PICKED_PHOTO = { uri: 'file:///picked/photo.jpg', fileName: 'Photo.jpg', sizeBytes: 4096 };

export class FakeImagePicker {
  takePhoto = jest.fn(async () => [PICKED_PHOTO]);
  pickPhotos = jest.fn(async () => [PICKED_PHOTO]);
}
