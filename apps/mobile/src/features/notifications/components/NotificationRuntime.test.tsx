import {
  buildMemberPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import { buildReminder } from '@kinrelay/shared/test/reminderBuilders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';
import { AppState } from 'react-native';
import { getRecords } from '@/store/recordSelectors';
import { useCheckInStore } from '@/store/useCheckInStore';
import { useSessionStore } from '@/store/useSessionStore';
import { setCachedRecords, setServerRecords } from '../../../../test/recordFixtures';
import { renderNavigator } from '../../../../test/renderNavigator';
import { setSignedInUser } from '../../../../test/sessionFixtures';
import { setAppState } from '../../../../test/setAppState';
import { setUpDevice } from '../../../../test/setUpDevice';
import { InboxBellButton } from './InboxBellButton';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { NotificationRuntime } from './NotificationRuntime';

const NOTIFICATION_EVENT = { type: 'notification', notificationId: 'id-1', title: 'Sofia joined' };

const device = setUpDevice();

beforeEach(() => {
  setSignedInUser();
  AppState.addEventListener.mockClear();
});

function HomeScreen() {
  return (
    <>
      <InboxBellButton />
      <NotificationPermissionBanner />
    </>
  );
}

function renderRuntime() {
  const routes = {
    Home: { component: HomeScreen },
    Inbox: { path: 'inbox' },
    CheckIn: { path: 'check-in' },
  };
  return renderNavigator(routes, <NotificationRuntime />);
}

const emitEvent = (event) => act(async () => device.pushService.emitEvent(event));
const getScheduled = () => device.localNotifications.scheduledNotifications;
const listFireTimes = () => getScheduled().map(({ fireAt }) => fireAt.toISOString());
const cacheReminders = (...reminders) => setCachedRecords(buildRecordSnapshot({ reminders }));

describe('connection', () => {
  it.each([
    ['offline', () => device.connectivity.setOnline(false)],
    ['in the background', () => setAppState('background')],
    ['the session is expired', () => useSessionStore.setState({ status: 'expired' })],
  ])('disconnects while %s', async (_description, changeState) => {
    await renderRuntime();

    await act(async () => changeState());

    expect(device.pushService.sessionToken).toBeNull();
  });

  it('connects again in the foreground', async () => {
    await renderRuntime();
    await act(async () => setAppState('background'));

    await act(async () => setAppState('active'));

    expect(device.pushService.sessionToken).toBe('test-token');
  });

  it.each(['connected', 'record_changed'])('syncs the record on a %s event', async (type) => {
    await renderRuntime();
    const record = buildRecordSnapshot();
    setServerRecords(device.api, record);

    await emitEvent({ type, recordId: record.id });

    await waitFor(() => expect(getRecords()).toEqual([record]));
  });

  it('updates the bell when a notification arrives', async () => {
    await renderRuntime();
    device.api.setResponse('GET /notifications/unread-count', { data: { unreadCount: 3 } });

    await emitEvent(NOTIFICATION_EVENT);

    expect(await screen.findByRole('button', { name: 'Inbox, 3 unread' })).toBeVisible();
  });

  it('acknowledges a notification after showing it', async () => {
    await renderRuntime();

    await emitEvent(NOTIFICATION_EVENT);

    expect(device.localNotifications.displayedNotifications).toMatchObject([
      { title: 'Sofia joined' },
    ]);
    expect(device.pushService.acknowledgedIds).toEqual(['id-1']);
  });

  it('leaves a notification to e-mail when permission is denied', async () => {
    device.localNotifications.permission = 'denied';
    await renderRuntime();

    await emitEvent(NOTIFICATION_EVENT);

    expect(device.pushService.acknowledgedIds).toEqual([]);
  });
});

describe('scheduling', () => {
  it('schedules the check-in and the soonest of 90 reminders, 50 in all', async () => {
    const dates = Array.from({ length: 90 }, (_, index) =>
      moment('2027-06-29').subtract(index, 'days').format('YYYY-MM-DD')
    );
    cacheReminders(...dates.map((dueOn) => buildReminder({ dueOn, leadDays: 0 })));
    useCheckInStore.setState({ checkIn: { nextDueAt: '2027-08-01T12:00:00Z' } });

    await renderRuntime();

    expect(getScheduled()).toHaveLength(50);
    expect(getScheduled()[0]).toMatchObject({ title: 'Time to check in', linkPath: 'check-in' });
    expect(listFireTimes().at(-1)).toBe('2027-05-13T14:00:00.000Z');
  });

  it('prompts daily once the check-in is overdue', async () => {
    useCheckInStore.setState({ checkIn: { nextDueAt: '2027-02-20T08:00:00Z' } });

    await renderRuntime();

    expect(listFireTimes().slice(0, 2)).toEqual([
      '2027-03-02T08:00:00.000Z',
      '2027-03-03T08:00:00.000Z',
    ]);
  });

  it('schedules a synced reminder at its lead time and when due', async () => {
    await renderRuntime();

    await act(async () => cacheReminders(buildReminder({ dueOn: '2027-03-10' })));

    expect(listFireTimes()).toEqual(['2027-03-03T15:00:00.000Z', '2027-03-10T15:00:00.000Z']);
  });

  it('keeps the reminder’s title off the lock screen', async () => {
    cacheReminders(buildReminder({ leadDays: 0 }));

    await renderRuntime();

    expect(getScheduled()).toMatchObject([
      { title: 'A reminder for Daniel Alvarez is due', body: 'Due March 14, 2027.' },
    ]);
  });

  it('schedules nothing for a viewer', async () => {
    setCachedRecords(
      buildRecordSnapshot({ reminders: [buildReminder()], permissions: buildMemberPermissions() })
    );

    await renderRuntime();

    expect(getScheduled()).toEqual([]);
  });

  it('cancels a record’s notifications when it leaves the phone', async () => {
    cacheReminders(buildReminder());
    await renderRuntime();

    await act(async () => setCachedRecords());

    expect(getScheduled()).toEqual([]);
  });
});

describe('pressing a notification', () => {
  it('opens the check-in prompt on a cold start', async () => {
    device.localNotifications.launchLinkPath = 'check-in';

    const navigation = await renderRuntime();

    expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual(['Home', 'CheckIn']);
  });

  it.each([
    ['check-in', 'CheckIn'],
    ['a-later-screen', 'Inbox'],
  ])('opens %s as %s', async (linkPath, expectedName) => {
    const navigation = await renderRuntime();

    act(() => device.localNotifications.pressNotification({ linkPath }));

    expect(navigation.getCurrentRoute().name).toBe(expectedName);
  });
});

describe('permission banner', () => {
  const pressButton = (name) =>
    act(async () => fireEvent.press(screen.getByRole('button', { name })));

  beforeEach(() => {
    device.localNotifications.permission = 'undetermined';
    cacheReminders(buildReminder());
  });

  it('does not ask before there is a reminder or a check-in', async () => {
    cacheReminders();

    await renderRuntime();

    expect(screen.queryByRole('button', { name: 'Turn on notifications' })).toBeNull();
  });

  it('schedules notifications once the user allows them', async () => {
    await renderRuntime();

    await pressButton('Turn on notifications');

    expect(getScheduled()).toHaveLength(2);
  });

  it('warns that check-ins fall back to e-mail when permission is denied', async () => {
    device.localNotifications.permission = 'denied';

    await renderRuntime();

    expect(screen.getByText('Check-ins and reminders will come by e-mail instead.')).toBeVisible();
  });

  it('leads to the phone’s settings after a refusal', async () => {
    device.localNotifications.promptResult = 'denied';
    await renderRuntime();
    await pressButton('Turn on notifications');

    await pressButton('Open phone settings');

    expect(device.localNotifications.hasOpenedSettings).toBe(true);
  });
});
