import { buildRecordSnapshot } from '@kinrelay/shared/test/buildRecordSnapshot';
import { act, renderHook } from '@testing-library/react-native';
import { restartApp } from '../../../../test/restartApp';
import { setSignedInUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { useReminderForm } from './useReminderForm';

const RECORD = buildRecordSnapshot();

const device = setUpDevice();

function openForm() {
  setSignedInUser();
  return renderHook(() => useReminderForm(RECORD));
}

it('restores a form that was open when the app was killed', async () => {
  const { result } = openForm();
  act(() => result.current.updateValues({ title: 'Neurology visit' }));

  await restartApp(device);

  expect(openForm().result.current.values.title).toBe('Neurology visit');
});

it('starts empty after the previous form was closed', () => {
  const { result, unmount } = openForm();
  act(() => result.current.updateValues({ title: 'Neurology visit' }));

  unmount();

  expect(openForm().result.current.values.title).toBe('');
});
