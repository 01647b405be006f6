import { buildRecordSnapshot } from '@kinrelay/shared/test/buildRecordSnapshot';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../../../test/fakes/FakeApi';
import { renderScreen } from '../../../../../test/renderScreen';
import { setUpDevice } from '../../../../../test/setUpDevice';
import { DeleteRecordButton } from './DeleteRecordButton';

const device = setUpDevice();

function confirmDeletion(response) {
  const record = buildRecordSnapshot();
  device.api.setResponse(`DELETE /records/${record.id}`, response);
  const { navigation } = renderScreen(<DeleteRecordButton record={record} />);
  fireEvent.press(screen.getByRole('button', { name: 'Delete record' }));
  fireEvent.press(screen.getByRole('button', { name: 'Delete for good' }));
  return navigation;
}

it('leaves the screen after the record is deleted', async () => {
  const navigation = confirmDeletion({ status: 204 });

  await waitFor(() => expect(navigation.goBack).toHaveBeenCalled());
});

it('says to empty the circle first', async () => {
  confirmDeletion(buildErrorResponse(409, 'record_has_members'));

  expect(await screen.findByText(/Remove everyone from its circle first/)).toBeOnTheScreen();
});
