import {
  buildId,
  buildMemberPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import { buildDocument } from '@kinrelay/shared/test/documentBuilders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { getQueuedUploads } from '@/store/useUploadQueueStore';
import { listQueuedEdits, setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setSignedInUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { RecordPhotoField } from './RecordPhotoField';

const device = setUpDevice();

function renderField(overrides) {
  const record = buildRecordSnapshot(overrides);
  setSignedInUser();
  setCachedRecords(record);
  renderScreen(<RecordPhotoField record={record} />);
}

/** The picture is decorative, so it has no role or label. */
function findPhotoUri() {
  return waitFor(() => screen.UNSAFE_getByType(Image).props.source.uri);
}

it('shows the chosen picture before it is uploaded', async () => {
  renderField();

  fireEvent.press(screen.getByRole('button', { name: 'Choose a photo' }));

  expect(await findPhotoUri()).toMatch(/uploads\/.*\/Photo\.jpg$/);
});

it('replaces a waiting photo with the next choice', async () => {
  device.imagePicker.takePhoto.mockResolvedValue([
    { uri: 'file:///b', fileName: 'Second.jpg', sizeBytes: 9 },
  ]);
  renderField();
  fireEvent.press(screen.getByRole('button', { name: 'Choose a photo' }));
  await findPhotoUri();

  fireEvent.press(screen.getByRole('button', { name: 'Take a photo' }));

  await waitFor(() =>
    expect(getQueuedUploads()).toMatchObject([
      { metadata: { fileName: 'Second.jpg', isPhoto: true } },
    ])
  );
});

it('shows why a photo was rejected', () => {
  const photo = buildDocument({
    isPhoto: true,
    scanState: 'rejected',
    rejectionReason: 'photo_unreadable',
  });

  renderField({ documents: [photo] });

  expect(screen.getByText(/not a picture that can be shown/)).toBeVisible();
});

it('queues the removal of the photo after confirmation', async () => {
  const photoDocId = buildId();
  renderField({ photoDocId });
  fireEvent.press(screen.getByRole('button', { name: 'Remove photo' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));

  expect(listQueuedEdits()).toEqual([{ type: 'deleteDocument', documentId: photoDocId }]);
});

it('shows a viewer the saved photo with no controls', async () => {
  renderField({
    photoDocId: buildId(),
    permissions: buildMemberPermissions({ grants: ['identity:read'] }),
  });

  expect(await findPhotoUri()).toMatch(/thumbnail\.jpg$/);
  expect(screen.queryByRole('button')).toBeNull();
});
