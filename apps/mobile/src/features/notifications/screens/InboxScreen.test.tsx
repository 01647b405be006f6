import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderNavigator } from '../../../../test/renderNavigator';
import { setUpDevice } from '../../../../test/setUpDevice';
import { InboxScreen } from './InboxScreen';

const WARNING = {
  id: 'id-7',
  sequence: 7,
  category: 'handoff',
  title: 'Please check in',
  paragraphs: ['Sofia gets access on March 3 unless you check in.'],
  linkPath: 'check-in',
  createdAt: '2027-03-01T11:55:00Z',
  isRead: false,
};

const device = setUpDevice();

const renderInbox = () =>
  renderNavigator({ Inbox: { component: InboxScreen }, CheckIn: { path: 'check-in' } });
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

function setInbox(notifications, nextCursor = null) {
  device.api.setResponse('GET /notifications', { data: { notifications, nextCursor } });
}

it('shows the whole text of a pressed notification', async () => {
  setInbox([WARNING]);
  await renderInbox();

  await pressButton('Please check in, 5 minutes ago, New');

  expect(await screen.findByText(WARNING.paragraphs[0])).toBeOnTheScreen();
});

it('opens the screen that a notification links to', async () => {
  setInbox([WARNING]);
  const navigation = await renderInbox();
  await pressButton(/^Please check in/);

  await pressButton('Open');

  expect(navigation.getCurrentRoute().name).toBe('CheckIn');
});

it('marks the loaded notifications as read', async () => {
  setInbox([WARNING]);

  await renderInbox();

  await waitFor(() =>
    expect(device.api.getRequests('POST /notifications/read')).toMatchObject([
      { body: { throughSequence: 7 } },
    ])
  );
});

it('loads older notifications at the end of the list', async () => {
  setInbox([WARNING], 7);
  await renderInbox();
  const row = await screen.findByText('Please check in');
  setInbox([{ ...WARNING, id: 'id-6', sequence: 6, title: 'Sofia joined' }]);

  fireEvent(row, 'endReached');

  expect(await screen.findByText('Sofia joined')).toBeVisible();
  expect(device.api.getRequests('GET /notifications').at(-1).params).toEqual({ cursor: 7 });
});

it('retries after a failed load', async () => {
  await renderInbox();
  await screen.findByText(/cannot be reached/);
  setInbox([]);

  await pressButton('Try again');

  expect(await screen.findByText('Nothing here yet')).toBeVisible();
});
