import { buildRecordSnapshot } from '@kinrelay/shared/test/buildRecordSnapshot';
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { pressButton } from '../test/authFixtures';
import { listQueuedEdits, setServerRecords } from '../test/recordFixtures';
import { WINDOW_METRICS } from '../test/renderScreen';
import { killApp } from '../test/restartApp';
import { setSignedInUser } from '../test/sessionFixtures';
import { setUpDevice } from '../test/setUpDevice';
import { App } from './App';
import { enqueueEdit } from './store/enqueueEdit';
import { syncRecords } from './store/syncRecords';

const SNAPSHOT = buildRecordSnapshot();
const SHEET_PATH = `records/${SNAPSHOT.id}/emergency-sheet`;

const device = setUpDevice();

// On a phone, the native module reports these metrics.
function renderApp(services = { ...device }) {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} />
    </SafeAreaProvider>
  );
  return services;
}

beforeEach(() => Linking.getInitialURL.mockResolvedValue(null));

it('shows the welcome screen on a new phone', async () => {
  renderApp();

  expect(await screen.findByText('Get started')).toBeOnTheScreen();
});

describe('a cold start with a cached record and no network', () => {
  beforeEach(async () => {
    await device.credentialStore.setCredential('sessionToken', 'test-token');
    setSignedInUser();
    setServerRecords(device.api, SNAPSHOT);
    await syncRecords();
    await killApp(device);
    device.api.responses.clear();
  });

  it('lists the record', async () => {
    renderApp();

    expect(await screen.findByText('Daniel Alvarez')).toBeOnTheScreen();
  });

  it('opens the screen of the link that started the app', async () => {
    Linking.getInitialURL.mockResolvedValue(`kinrelay://${SHEET_PATH}`);

    renderApp();

    expect(await screen.findByText('Print or share')).toBeOnTheScreen();
  });

  it('opens the screen of the notification that started the app', async () => {
    device.localNotifications.launchLinkPath = SHEET_PATH;

    renderApp();

    expect(await screen.findByText('Print or share')).toBeOnTheScreen();
  });

  it('shows the upgrade prompt when a download returns 402', async () => {
    const error = { code: 'guardian_plan_required', message: '', details: { isOwner: true } };
    device.fileCache.downloadFile.mockResolvedValue({
      statusCode: 402,
      errorBody: `${JSON.stringify(error)}\n`,
    });
    device.localNotifications.launchLinkPath = 'export';
    renderApp();

    await pressButton(/Export record and documents/);

    expect(await screen.findByText('See plans')).toBeOnTheScreen();
  });

  it('keeps an edit that a full disk refused when Android recreates the activity', async () => {
    const services = renderApp();
    await screen.findByText('Daniel Alvarez');
    screen.unmount();
    jest.spyOn(device.fileCache, 'writeText').mockRejectedValue(new Error('ENOSPC'));
    await enqueueEdit(SNAPSHOT.id, { type: 'setNoneKnown', scope: 'allergies', isNoneKnown: true });

    renderApp(services);
    await screen.findByText('Daniel Alvarez');

    expect(listQueuedEdits()).toHaveLength(1);
  });
});
