import { buildMemberPermissions } from '@kinrelay/shared/test/buildRecordSnapshot';
import {
  buildCheckIn,
  buildCheckInRule,
  buildEmergencyRequest,
  buildHandoffRule,
  SUCCESSOR_MEMBER_ID,
} from '@kinrelay/shared/test/handoffBuilders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { settleReverification, useReverificationStore } from '@/features/auth/reverification';
import { buildErrorResponse } from '../../../../test/fakes/FakeApi';
import {
  buildOwnerRecord,
  buildSuccessorRecord,
  RECORD_ID,
  RECORD_PATH,
  SUCCESSOR_PATH,
} from '../../../../test/handoffFixtures';
import { setCachedRecords, setServerRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setSignedInUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { HandoffScreen } from './HandoffScreen';

const device = setUpDevice();

const REQUEST = buildEmergencyRequest();
const REQUEST_PATH = `${RECORD_PATH}/emergency-requests/${REQUEST.id}`;
const RELEASED_RULES = [buildHandoffRule({ state: 'released' })];
const ALLOWED_TRANSFER = { memberId: SUCCESSOR_MEMBER_ID, state: 'allowed', decideBy: null };
const CLAIMED_TRANSFER = { ...ALLOWED_TRANSFER, state: 'claimed', decideBy: REQUEST.decideBy };

async function renderHandoff(record, checkIn = null) {
  setSignedInUser();
  setCachedRecords(record);
  device.api.setResponse('GET /check-in', { data: { checkIn } });
  const result = renderScreen(<HandoffScreen route={{ params: { recordId: RECORD_ID } }} />);
  await screen.findByRole('heading', { name: 'Hand-off' });
  return result;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function waitForRequest(route) {
  await waitFor(() => expect(device.api.getRequests(route)).toHaveLength(1));
  return device.api.getRequests(route)[0];
}

describe('for the owner', () => {
  it('offers to name a successor when there is none', async () => {
    const { navigation } = await renderHandoff(buildOwnerRecord({}, { members: [] }));

    await pressButton('Name a successor');

    expect(navigation.navigate).toHaveBeenCalledWith('InviteMember', {
      recordId: RECORD_ID,
      role: 'successor',
    });
  });

  it("shows a check-in rule's worst case and release date", async () => {
    await renderHandoff(buildOwnerRecord({ rules: [buildCheckInRule()] }), buildCheckIn());

    expect(screen.getByText('Up to 11 days after your last check-in.')).toBeOnTheScreen();
    expect(await screen.findByText(/^March 12, 2027/)).toBeOnTheScreen();
  });

  it('confirms a check-in', async () => {
    await renderHandoff(buildOwnerRecord({ rules: [buildCheckInRule()] }), buildCheckIn());
    device.api.setResponse('POST /check-in', { data: { checkIn: buildCheckIn() } });

    await pressButton('I’m here');

    expect(await screen.findByText('Thank you. Your check-in is saved.')).toBeOnTheScreen();
  });

  it('pauses check-ins for the chosen number of days', async () => {
    await renderHandoff(buildOwnerRecord({ rules: [buildCheckInRule()] }), buildCheckIn());

    await pressButton('Pause check-ins');
    fireEvent.press(await screen.findByRole('radio', { name: '30 days, Pause for' }));
    await pressButton('Pause for 30 days');

    expect((await waitForRequest('PUT /check-in/pause')).body).toEqual({ days: 30 });
  });

  it('resumes paused check-ins', async () => {
    const checkIn = buildCheckIn({ pausedUntil: '2027-03-08T12:00:00.000Z' });
    await renderHandoff(buildOwnerRecord({ rules: [buildCheckInRule()] }), checkIn);

    await pressButton('Resume check-ins');

    await waitForRequest('DELETE /check-in/pause');
  });

  it('approves a request after a confirmation', async () => {
    await renderHandoff(buildOwnerRecord({ requests: [REQUEST] }));

    await pressButton('Approve');
    await pressButton('Give access');

    await waitForRequest(`POST ${REQUEST_PATH}/approve`);
  });

  it('reports a denial that came after the release', async () => {
    await renderHandoff(buildOwnerRecord({ requests: [REQUEST] }));
    const requests = [{ ...REQUEST, state: 'auto_released' }];
    setServerRecords(device.api, buildOwnerRecord({ rules: RELEASED_RULES, requests }));
    device.api.setResponse(
      `POST ${REQUEST_PATH}/deny`,
      buildErrorResponse(409, 'request_not_open')
    );

    await pressButton('Deny');

    expect(await screen.findByText('Can read the whole record')).toBeOnTheScreen();
    expect(
      await screen.findByText('This request is no longer waiting for a reply.')
    ).toBeOnTheScreen();
  });

  it('ends access after a confirmation', async () => {
    await renderHandoff(buildOwnerRecord({ rules: RELEASED_RULES }));

    await pressButton('End access for Sofia Alvarez');
    fireEvent.press(await screen.findByLabelText('End access'));

    await waitForRequest(`POST ${SUCCESSOR_PATH}/end-access`);
  });

  it('sends a test', async () => {
    await renderHandoff(buildOwnerRecord());
    device.api.setResponse(`POST ${SUCCESSOR_PATH}/test`);

    await pressButton('Send a test for Sofia Alvarez');

    expect(await screen.findByText(/on its way to you and Sofia Alvarez/)).toBeOnTheScreen();
  });

  it('allows an ownership transfer', async () => {
    await renderHandoff(buildOwnerRecord());

    fireEvent.press(
      screen.getByRole('checkbox', { name: 'Let Sofia Alvarez take ownership later' })
    );

    const request = await waitForRequest(`PUT ${SUCCESSOR_PATH}/transfer-permission`);
    expect(request.body).toEqual({ isAllowed: true });
  });

  it('objects to an ownership claim', async () => {
    await renderHandoff(buildOwnerRecord({ rules: RELEASED_RULES, transfers: [CLAIMED_TRANSFER] }));

    await pressButton('Keep ownership');

    await waitForRequest(`DELETE ${SUCCESSOR_PATH}/ownership-claim`);
  });
});

describe('for a successor', () => {
  const createRoute = `POST ${RECORD_PATH}/emergency-requests`;

  async function submitReason(reason) {
    fireEvent.changeText(screen.getByLabelText('Why do you need access?'), reason);
    await pressButton('Request emergency access');
  }

  it('requires a reason', async () => {
    await renderHandoff(buildSuccessorRecord());

    await submitReason('  ');

    expect(screen.getByText('Say why you need access.')).toBeOnTheScreen();
    expect(device.api.getRequests(createRoute)).toEqual([]);
  });

  it('sends the request again after re-verification', async () => {
    await renderHandoff(buildSuccessorRecord());
    device.api.setResponse(createRoute, buildErrorResponse(403, 'reverification_required'));
    await submitReason('Mom fell.');
    await waitFor(() => expect(useReverificationStore.getState().resolvers).toHaveLength(1));
    device.api.setResponse(createRoute, { status: 201 });
    setServerRecords(device.api, buildSuccessorRecord({ requests: [REQUEST] }));

    act(() => settleReverification(true));

    expect(await screen.findByText('Waiting for Maria Alvarez')).toBeOnTheScreen();
  });

  it('keeps the reason when the server is unreachable', async () => {
    await renderHandoff(buildSuccessorRecord());

    await submitReason('Mom fell.');

    expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Mom fell.')).toBeOnTheScreen();
  });

  it('states that an unanswered request is denied by default', async () => {
    const rules = [buildHandoffRule({ isDeniedByDefault: true })];

    await renderHandoff(buildSuccessorRecord({ rules, requests: [REQUEST] }));

    expect(screen.getByText(/your request is denied\.$/)).toBeOnTheScreen();
  });

  it('withdraws a request after a confirmation', async () => {
    await renderHandoff(buildSuccessorRecord({ requests: [REQUEST] }));

    await pressButton('Withdraw request');
    await pressButton('Withdraw');

    await waitForRequest(`POST ${REQUEST_PATH}/cancel`);
  });

  it('leads to Start here after release', async () => {
    const { navigation } = await renderHandoff(buildSuccessorRecord({}, { isReleased: true }));

    await pressButton('Start here');

    expect(navigation.navigate).toHaveBeenCalledWith('StartHere', { recordId: RECORD_ID });
  });

  it('claims ownership after a confirmation', async () => {
    await renderHandoff(
      buildSuccessorRecord({ transfers: [ALLOWED_TRANSFER] }, { isReleased: true })
    );

    await pressButton('Take ownership');
    await pressButton('Ask to take ownership');

    await waitForRequest(`POST ${RECORD_PATH}/ownership-claim`);
  });

  it('withdraws an ownership claim', async () => {
    await renderHandoff(
      buildSuccessorRecord({ transfers: [CLAIMED_TRANSFER] }, { isReleased: true })
    );

    await pressButton('Withdraw request');

    await waitForRequest(`DELETE ${RECORD_PATH}/ownership-claim`);
  });
});

it('shows a viewer no rules', async () => {
  await renderHandoff(buildOwnerRecord({}, { permissions: buildMemberPermissions() }));

  expect(screen.getByText('Not shared with you')).toBeOnTheScreen();
});
