import { CodedError } from '@kinrelay/shared/common/CodedError';
import {
  buildMemberPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import { screen, userEvent, waitFor, fireEvent } from '@testing-library/react-native';
import { getQueuedUploads } from '@/store/useUploadQueueStore';
import { setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { restartApp } from '../../../../test/restartApp';
import { setSignedInUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { AddDocumentsScreen } from './AddDocumentsScreen';

const RECORD = buildRecordSnapshot();

const device = setUpDevice();

function renderAddDocuments({ scope, ...overrides } = {}) {
  setCachedRecords({ ...RECORD, ...overrides });
  return renderScreen(<AddDocumentsScreen route={{ params: { recordId: RECORD.id, scope } }} />);
}

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function submitForm(navigation, label = 'Add to vault') {
  await pressControl('button', label);
  await waitFor(() => expect(navigation.goBack).toHaveBeenCalled());
  return getQueuedUploads().map(({ metadata }) => metadata);
}

it('queues files from several sources under their own names', async () => {
  const { navigation } = renderAddDocuments();
  await pressControl('button', /^Files/);
  await pressControl('button', 'Camera');
  fireEvent.changeText(await screen.findByLabelText('Name of document 2'), ' Signature page ');
  await pressControl('radio', /^IEPs/);

  const uploads = await submitForm(navigation, 'Add 2 to vault');

  expect(uploads).toMatchObject([
    { title: 'IEP 2027', category: 'iep', sectionKey: 'education' },
    { title: 'Signature page', category: 'iep', sectionKey: 'education' },
  ]);
});

it('links the document to the part from which the screen was opened', async () => {
  const { navigation } = renderAddDocuments({ scope: 'behavior' });
  await pressControl('button', /^Photos/);
  await pressControl('radio', /^IEPs/);

  const uploads = await submitForm(navigation);

  expect(uploads).toMatchObject([{ sectionKey: 'behavior' }]);
});

it('asks for a category', async () => {
  renderAddDocuments();
  await pressControl('button', /^Files/);

  await pressControl('button', 'Add to vault');

  expect(screen.getByText('Choose a category.')).toBeVisible();
  expect(getQueuedUploads()).toEqual([]);
});

it.each([
  [0, /This file is empty/],
  [52_428_801, /This file is larger than 50 MB/],
])('refuses a file of %i bytes as soon as it is picked', async (sizeBytes, expectedText) => {
  device.documentPicker.pickFiles.mockResolvedValue([
    { uri: 'file:///a', fileName: 'scan.pdf', sizeBytes },
  ]);
  renderAddDocuments();

  await pressControl('button', /^Files/);

  expect(await screen.findByText(expectedText)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add to vault' })).toBeNull();
});

it('offers files when the camera is denied', async () => {
  device.imagePicker.takePhoto.mockRejectedValue(new CodedError('camera_denied', 'blocked'));
  renderAddDocuments();
  await pressControl('button', /^Camera/);

  await pressControl('button', 'Choose a file instead');

  expect(await screen.findByText('IEP 2027.pdf')).toBeVisible();
});

it('keeps the form when a file cannot be copied', async () => {
  renderAddDocuments();
  await pressControl('button', /^Files/);
  await pressControl('radio', /^Medical/);
  jest.spyOn(device.fileCache, 'importFile').mockRejectedValue(new Error('ENOSPC'));

  await pressControl('button', 'Add to vault');

  expect(await screen.findByText(/This file could not be read/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('IEP 2027');
});

it('keeps a typed name when the user leaves and returns', async () => {
  const { unmount } = renderAddDocuments();
  await pressControl('button', /^Files/);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Spring IEP');
  unmount();

  renderAddDocuments();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spring IEP');
});

it('queues a file that was picked and named before the app was killed', async () => {
  setSignedInUser();
  const { unmount } = renderAddDocuments();
  await pressControl('button', /^Camera/);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Spring IEP');
  await pressControl('radio', /^IEPs/);
  unmount();
  await restartApp(device);

  const uploads = await submitForm(renderAddDocuments().navigation);

  expect(uploads).toMatchObject([{ title: 'Spring IEP', category: 'iep' }]);
});

it('deletes the copy of a removed file', async () => {
  renderAddDocuments();
  await pressControl('button', /^Files/);

  await pressControl('button', 'Remove IEP 2027.pdf');

  expect(await device.fileCache.listDirectory('files')).toEqual([]);
});

it('reports an unreadable file as soon as it is picked', async () => {
  jest.spyOn(device.fileCache, 'importFile').mockRejectedValue(new Error('ENOENT'));
  renderAddDocuments();

  await pressControl('button', /^Files/);

  expect(await screen.findByText(/This file could not be read/)).toBeVisible();
});

it('offers no sensitive category to a contributor without sensitive access', async () => {
  renderAddDocuments({
    permissions: buildMemberPermissions({ role: 'contributor', grants: ['diet:write'] }),
  });

  await pressControl('button', /^Files/);

  const labels = (await screen.findAllByRole('radio')).map(
    (radio) => radio.props.accessibilityLabel
  );
  expect(labels).toEqual(['IEPs and school, Category', 'Medical, Category', 'Other, Category']);
});
