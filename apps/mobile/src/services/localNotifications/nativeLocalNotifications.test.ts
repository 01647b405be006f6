import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { nativeLocalNotifications } from './nativeLocalNotifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/jest-mock'),
}));

const PROMPT = {
  id: 'prompt',
  title: 'Time to check in',
  body: 'Open Kinrelay.',
  linkPath: 'check-in',
  fireAt: new Date('2099-03-08T12:00:00Z'),
};

const [handleForegroundEvent] = notifee.onForegroundEvent.mock.lastCall;
const [handleBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall;

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe('permission', () => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('maps %s to %s', async (status, expectedPermission) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await nativeLocalNotifications.requestPermission()).toBe(expectedPermission);
  });

  it('is denied while the Android channel is blocked', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await nativeLocalNotifications.getPermission()).toBe('denied');
  });
});

describe('scheduling', () => {
  it('creates a trigger that carries the link and opens the app', async () => {
    await nativeLocalNotifications.replaceScheduledNotifications([PROMPT]);

    expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
      { data: { linkPath: 'check-in' }, android: { pressAction: { id: 'default' } } },
      { timestamp: Date.parse('2099-03-08T12:00:00Z') },
    ]);
  });

  it('cancels only the triggers that are no longer planned', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValueOnce(['prompt', 'obsolete']);

    await nativeLocalNotifications.replaceScheduledNotifications([PROMPT]);

    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith(['obsolete']);
  });

  it('moves a time that has just passed into the future', async () => {
    const fireAt = new Date();

    await nativeLocalNotifications.replaceScheduledNotifications([{ ...PROMPT, fireAt }]);

    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(trigger.timestamp).toBeGreaterThan(fireAt.getTime());
  });

  it('cancels everything only after a change that is under way, even one that fails', async () => {
    notifee.createTriggerNotification.mockRejectedValueOnce(new Error('Scheduling failed'));

    await Promise.allSettled([
      nativeLocalNotifications.replaceScheduledNotifications([PROMPT]),
      nativeLocalNotifications.cancelAllNotifications(),
    ]);

    expect(notifee.cancelAllNotifications.mock.invocationCallOrder[0]).toBeGreaterThan(
      notifee.createTriggerNotification.mock.invocationCallOrder[0]
    );
  });
});

describe('presses', () => {
  const buildEvent = (id, type = EventType.PRESS) => ({
    type,
    detail: { notification: { id, data: { linkPath: 'check-in' } } },
  });

  async function collectPresses(...events) {
    const linkPaths = [];
    const unsubscribe = nativeLocalNotifications.onPress((linkPath) => linkPaths.push(linkPath));
    await notifee.getInitialNotification.mock.results[0].value;
    await Promise.all(events.map(handleForegroundEvent));
    unsubscribe();
    return linkPaths;
  }

  it('reports a press and ignores a delivery', async () => {
    const linkPaths = await collectPresses(
      buildEvent('id-1', EventType.DELIVERED),
      buildEvent('id-2')
    );

    expect(linkPaths).toEqual(['check-in']);
  });

  it('keeps a press that arrived before there was a listener', async () => {
    await handleBackgroundEvent(buildEvent('id-3'));

    expect(await collectPresses()).toEqual(['check-in']);
  });

  it('reports the notification that started the app', async () => {
    notifee.getInitialNotification.mockResolvedValueOnce(buildEvent('id-4').detail);

    expect(await collectPresses()).toEqual(['check-in']);
  });

  it('reports a launch once when it also arrives as an event', async () => {
    notifee.getInitialNotification.mockResolvedValueOnce(buildEvent('id-5').detail);

    expect(await collectPresses(buildEvent('id-5'))).toEqual(['check-in']);
  });
});
