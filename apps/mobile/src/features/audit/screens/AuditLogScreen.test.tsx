import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useUpgradePromptStore } from '@/store/useUpgradePromptStore';
import { buildErrorResponse } from '../../../../test/fakes/FakeApi';
import { pickDate } from '../../../../test/fakes/FakeDatePicker';
import { renderScreen } from '../../../../test/renderScreen';
import { setUpDevice } from '../../../../test/setUpDevice';
import { AuditLogScreen } from './AuditLogScreen';

const device = setUpDevice();

const EVENTS_ROUTE = 'GET /records/record-1/audit/events';

function buildEvent(sentence, at = '2027-03-01T12:00:00Z') {
  return {
    id: sentence,
    at,
    kind: 'read',
    action: 'record.viewed',
    actorName: 'Sofia',
    sentence,
    ip: null,
  };
}

function renderAuditLog(getPage = () => ({ events: [], nextCursor: null })) {
  device.api.setResponse(EVENTS_ROUTE, ({ params }) => ({ data: getPage(params) }));
  device.api.setResponse('GET /records/record-1/audit/actors', {
    data: [{ id: 'user-2', name: 'Sofia' }],
  });
  renderScreen(<AuditLogScreen route={{ params: { recordId: 'record-1' } }} />);
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

it('groups events by day', async () => {
  const events = [
    buildEvent('Third view.'),
    buildEvent('Second view.', '2027-02-28T12:00:00Z'),
    buildEvent('First view.', '2027-02-10T12:00:00'),
  ];
  renderAuditLog(() => ({ events, nextCursor: null }));

  await screen.findByText('First view.');

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Activity log', 'Today', 'Yesterday', 'February 10, 2027']);
});

it('appends the next page', async () => {
  renderAuditLog(({ cursor }) =>
    cursor === 'cursor-1'
      ? { events: [buildEvent('First view.')], nextCursor: null }
      : { events: [buildEvent('Second view.')], nextCursor: 'cursor-1' }
  );

  await pressControl('button', 'Show earlier activity');

  expect(await screen.findByText('First view.')).toBeOnTheScreen();
  expect(screen.getByText('Second view.')).toBeOnTheScreen();
});

it('sends the chosen person, kind and day', async () => {
  renderAuditLog();
  await pressControl('button', 'Filter');

  await pressControl('radio', 'Sofia, Person');
  await pressControl('radio', 'Hand-off, Kind');
  pickDate('First day', '2027-02-01');

  await screen.findByText('No activity matches');
  expect(device.api.getRequests(EVENTS_ROUTE).at(-1).params).toMatchObject({
    actorId: 'user-2',
    kind: 'handoff',
    fromDate: '2027-02-01',
  });
});

it('loads the log on retry after a network error', async () => {
  renderScreen(<AuditLogScreen route={{ params: { recordId: 'record-1' } }} />);
  await screen.findByText(/Kinrelay cannot be reached/);
  device.api.setResponse(EVENTS_ROUTE, {
    data: { events: [buildEvent('First view.')], nextCursor: null },
  });

  await pressControl('button', 'Try again');

  expect(await screen.findByText('First view.')).toBeOnTheScreen();
});

it('shares the exported CSV file', async () => {
  renderAuditLog();

  await pressControl('button', 'Export all');

  await waitFor(() =>
    expect(device.shareSheet.shareFile).toHaveBeenCalledWith({
      uri: 'file:///files/exports/activity-log.csv',
      fileName: 'activity-log.csv',
      mime: 'text/csv',
    })
  );
});

it('opens the upgrade prompt when the export needs the Guardian plan', async () => {
  const errorBody = JSON.stringify(buildErrorResponse(402, 'guardian_plan_required').data);
  device.fileCache.downloadFile.mockResolvedValue({ statusCode: 402, errorBody });
  renderAuditLog();

  await pressControl('button', 'Export all');

  await screen.findByText('This is part of the Guardian plan.');
  expect(useUpgradePromptStore.getState().error.code).toBe('guardian_plan_required');
});
