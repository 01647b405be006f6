import { buildRecordSnapshot } from '@kinrelay/shared/test/buildRecordSnapshot';
import { fireEvent, screen } from '@testing-library/react-native';
import { setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setUpDevice } from '../../../../test/setUpDevice';
import { EssentialsReviewScreen } from './EssentialsReviewScreen';

const device = setUpDevice();
const record = buildRecordSnapshot();

function renderStep(stepNumber) {
  setCachedRecords(record);
  const view = renderScreen(<EssentialsReviewScreen route={{ params: { recordId: record.id } }} />);
  for (let index = 1; index < stepNumber; index += 1) {
    fireEvent.press(screen.getByRole('button', { name: 'Still right' }));
  }
  return view;
}

it('opens the editor of the current step', () => {
  const { navigation } = renderStep(3);

  fireEvent.press(screen.getByRole('button', { name: 'Make a change' }));

  expect(navigation.navigate).toHaveBeenCalledWith('RecordScope', {
    recordId: record.id,
    scope: 'medications',
  });
});

it('returns to the previous step', () => {
  renderStep(3);

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('heading', { name: 'Allergies' })).toBeOnTheScreen();
});

it('confirms the review after the last step', async () => {
  device.api.setResponse(`POST /records/${record.id}/review`, { status: 204 });
  renderStep(7);

  fireEvent.press(screen.getByRole('button', { name: 'Still right, finish review' }));

  expect(await screen.findByText('The essentials are up to date')).toBeOnTheScreen();
});

it('shows the error when the server is unreachable', async () => {
  renderStep(7);

  fireEvent.press(screen.getByRole('button', { name: 'Still right, finish review' }));

  expect(await screen.findByText(/Kinrelay cannot be reached/)).toBeOnTheScreen();
});
