import { buildDrillSections } from '@kinrelay/shared/drills/buildDrillSections';
import {
  buildMemberPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setUpDevice } from '../../../../test/setUpDevice';
import { DrillScreen } from './DrillScreen';

const DRILL = {
  id: 'drill-1',
  year: 2027,
  successorName: 'Sofia',
  state: 'waiting',
  startedAt: '2027-03-01T12:00:00Z',
  confirmedItems: 0,
  foundItems: [],
};

const device = setUpDevice();

function renderDrill(overrides, drill = DRILL) {
  const record = buildRecordSnapshot(overrides);
  setCachedRecords(record);
  device.api.setResponse(`GET /records/${record.id}/drills`, { data: [drill] });
  renderScreen(<DrillScreen route={{ params: { recordId: record.id } }} />);
  return `/records/${record.id}/drills/drill-1`;
}

async function beginDrill(remainingMs) {
  const drillUrl = renderDrill({ permissions: buildMemberPermissions({ role: 'successor' }) });
  const sections = buildDrillSections(buildRecordSnapshot(), '2027-03-01', []);
  device.api.setResponse(`POST ${drillUrl}/preview`, { data: { remainingMs, sections } });
  fireEvent.press(await screen.findByRole('button', { name: 'Begin' }));
  return drillUrl;
}

it('shows the owner the item that was not found', async () => {
  const foundItems = ['rescuePlan', 'todaysMedications', 'firstCall', 'consent'];

  renderDrill({}, { ...DRILL, state: 'completed', confirmedItems: 4, foundItems });

  expect(await screen.findByText('Not found: the insurance card')).toBeOnTheScreen();
});

it('sends the items that the successor found', async () => {
  const drillUrl = await beginDrill(60_000);

  for (const name of [/found/, /missing/, /missing/, /missing/, /found/, /Send/]) {
    fireEvent.press(await screen.findByRole('button', { name }));
  }

  await waitFor(() =>
    expect(device.api.getRequests(`POST ${drillUrl}/result`)).toMatchObject([
      { body: { foundItems: ['rescuePlan', 'consent'] } },
    ])
  );
});

it('removes the preview when its time is up', async () => {
  await beginDrill(1);

  expect(await screen.findByText('Time is up')).toBeOnTheScreen();
});
