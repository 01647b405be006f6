import { createFingerprint, listDocumentParts } from '@kinrelay/shared/exports/fingerprints';
import { buildList, buildRecordSnapshot } from '@kinrelay/shared/test/buildRecordSnapshot';
import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderScreen';
import { setUpDevice } from '../../../../test/setUpDevice';
import { ReprintNotice } from './ReprintNotice';

const NOTICE_TITLE = 'Print the emergency sheet again';

const device = setUpDevice();
const printedRecord = buildRecordSnapshot();
const lastPrintPath = `/records/${printedRecord.id}/emergency-sheet/last-print`;

async function renderOutdatedNotice() {
  const fingerprint = createFingerprint(listDocumentParts(printedRecord, 'emergencySheet'));
  const lastPrint = { printedAt: '2027-02-01T12:00:00.000Z', fingerprint };
  device.api.setResponse(`GET ${lastPrintPath}`, { data: { lastPrint } });
  const record = buildRecordSnapshot({
    id: printedRecord.id,
    lists: { allergies: buildList({ substance: 'Latex' }) },
  });
  renderScreen(<ReprintNotice record={record} />);
  await screen.findByText(NOTICE_TITLE);
}

it('names what changed since the last print', async () => {
  await renderOutdatedNotice();

  expect(screen.getByText(/Allergies: Latex/)).toBeOnTheScreen();
});

it('is hidden once the change is undone', async () => {
  await renderOutdatedNotice();

  screen.rerender(<ReprintNotice record={printedRecord} />);

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

it('is dismissed on the server', async () => {
  await renderOutdatedNotice();
  device.api.setResponse(`DELETE ${lastPrintPath}`, { status: 204 });
  device.api.setResponse(`GET ${lastPrintPath}`, { data: { lastPrint: null } });

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  await waitForElementToBeRemoved(() => screen.queryByText(NOTICE_TITLE));
  expect(device.api.getRequests(`DELETE ${lastPrintPath}`)).toHaveLength(1);
});
