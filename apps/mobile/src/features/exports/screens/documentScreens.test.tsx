import { buildDemoSnapshot } from '@kinrelay/shared/test/buildDemoSnapshot';
import {
  buildMemberPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setAppState } from '../../../../test/setAppState';
import { setUpDevice } from '../../../../test/setUpDevice';
import { EmergencySheetScreen } from './EmergencySheetScreen';
import { LetterOfIntentScreen } from './LetterOfIntentScreen';
import { StartHereScreen } from './StartHereScreen';

const device = setUpDevice();

function setTime(timestamp) {
  device.clock.now = () => new Date(timestamp);
}

function renderRecordScreen(Component, record = buildDemoSnapshot()) {
  setCachedRecords(record);
  return { record, ...renderScreen(<Component route={{ params: { recordId: record.id } }} />) };
}

beforeEach(() => setTime('2027-03-01T18:00:00Z'));

it.each([EmergencySheetScreen, LetterOfIntentScreen, StartHereScreen])(
  '%p is closed to a successor with no grant before release',
  (Component) => {
    const permissions = buildMemberPermissions({ role: 'successor' });

    renderRecordScreen(Component, buildRecordSnapshot({ permissions }));

    expect(screen.getByRole('heading', { name: 'Not shared with you' })).toBeOnTheScreen();
  }
);

describe('EmergencySheetScreen', () => {
  it('marks the taper step of today', () => {
    renderRecordScreen(EmergencySheetScreen);

    expect(screen.getAllByText('Today')).toHaveLength(1);
  });

  it('dials a contact with an extension', () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue();
    renderRecordScreen(EmergencySheetScreen);

    fireEvent.press(screen.getByRole('button', { name: 'Call Dr. Linh Nguyễn' }));

    expect(Linking.openURL).toHaveBeenCalledWith('tel:3125550134,12');
  });

  it('downloads the PDF and opens the share sheet', async () => {
    const { record } = renderRecordScreen(EmergencySheetScreen, buildRecordSnapshot());

    fireEvent.press(screen.getByRole('button', { name: 'Print or share' }));

    await waitFor(() => expect(device.shareSheet.shareFile).toHaveBeenCalled());
    expect(device.fileCache.downloadFile.mock.lastCall[0].url).toContain(
      `/records/${record.id}/emergency-sheet/pdf`
    );
    expect(device.shareSheet.shareFile.mock.lastCall[0].fileName).toBe(
      'Emergency sheet for Daniel Alvarez.pdf'
    );
  });

  it('shows the cause when the download fails', async () => {
    device.fileCache.downloadFile.mockRejectedValue(new Error('Network request failed'));
    renderRecordScreen(EmergencySheetScreen, buildRecordSnapshot());

    fireEvent.press(screen.getByRole('button', { name: 'Print or share' }));

    expect(await screen.findByText(/Kinrelay cannot be reached/)).toBeOnTheScreen();
  });
});

describe('LetterOfIntentScreen', () => {
  it('says that the letter is not legally binding', () => {
    renderRecordScreen(LetterOfIntentScreen);

    expect(screen.getByText(/^This letter is not legally binding/)).toBeOnTheScreen();
  });

  it('expands a section', () => {
    renderRecordScreen(LetterOfIntentScreen);

    fireEvent.press(screen.getByRole('button', { name: 'Special Needs Trust', expanded: false }));

    expect(screen.getByText('The Daniel Alvarez Supplemental Needs Trust')).toBeOnTheScreen();
  });
});

describe('StartHereScreen', () => {
  it.each([/^Sofia, mija, take a breath/, /gives you no legal authority/])(
    'shows %s',
    (pattern) => {
      renderRecordScreen(StartHereScreen);

      expect(screen.getByText(pattern)).toBeOnTheScreen();
    }
  );

  it('takes today from the time zone of the record', () => {
    setTime('2027-03-11T05:59:00Z');

    renderRecordScreen(StartHereScreen);

    expect(screen.getByText('25 mg · 8 AM and 8 PM')).toBeOnTheScreen();
  });

  it('shows the next taper step when the app returns after midnight', () => {
    AppState.addEventListener.mockClear();
    renderRecordScreen(StartHereScreen);
    setAppState('background');
    setTime('2027-03-11T06:00:00Z');

    setAppState('active');

    expect(screen.getByText('25 mg · 8 PM only')).toBeOnTheScreen();
  });

  it('opens the whole record', () => {
    const { navigation, record } = renderRecordScreen(StartHereScreen, buildRecordSnapshot());

    fireEvent.press(screen.getByRole('button', { name: 'Open the whole record' }));

    expect(navigation.navigate).toHaveBeenCalledWith('RecordOverview', { recordId: record.id });
  });
});
