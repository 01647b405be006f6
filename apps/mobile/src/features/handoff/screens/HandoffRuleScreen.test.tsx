import { buildCheckInRule, SUCCESSOR_MEMBER_ID } from '@kinrelay/shared/test/handoffBuilders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pickDate } from '../../../../test/fakes/FakeDatePicker';
import { buildOwnerRecord, RECORD_ID, SUCCESSOR_PATH } from '../../../../test/handoffFixtures';
import { setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setSignedInUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { HandoffRuleScreen } from './HandoffRuleScreen';

const device = setUpDevice();

const ARM_ROUTE = `POST ${SUCCESSOR_PATH}/rules`;

function renderEditor(trigger, handoff = {}) {
  setSignedInUser();
  setCachedRecords(buildOwnerRecord(handoff));
  const params = { recordId: RECORD_ID, memberId: SUCCESSOR_MEMBER_ID, trigger };
  return renderScreen(<HandoffRuleScreen route={{ params }} />).navigation;
}

/** Presses `buttonName`, waits for the editor to close and returns the body sent to `route`. */
async function submitEditor(navigation, route, buttonName = 'Save rule') {
  device.api.setResponse(route);
  fireEvent.press(await screen.findByRole('button', { name: buttonName }));
  await waitFor(() => expect(navigation.goBack).toHaveBeenCalled());
  return device.api.getRequests(route)[0].body;
}

it('previews the worst case as the days are typed', () => {
  renderEditor('missed_checkin');

  fireEvent.changeText(screen.getByLabelText('Days between check-ins'), '14');

  expect(screen.getByText('Up to 18 days after your last check-in.')).toBeOnTheScreen();
});

it('saves days that were typed with spaces', async () => {
  const navigation = renderEditor('missed_checkin');
  fireEvent.changeText(screen.getByLabelText('Days between check-ins'), ' 03 ');

  const body = await submitEditor(navigation, ARM_ROUTE);

  expect(body).toEqual({ trigger: 'missed_checkin', intervalDays: 3, graceDays: 2 });
});

it.each([
  ['Days between check-ins', '0', 'Enter a whole number of days from 1 to 365.'],
  ['Days between check-ins', '1,5', 'Enter a whole number of days from 1 to 365.'],
  ['Grace days', '', 'Enter a whole number of days from 0 to 30.'],
])('refuses "%s" set to "%s"', (label, text, expectedError) => {
  renderEditor('missed_checkin');
  fireEvent.changeText(screen.getByLabelText(label), text);

  fireEvent.press(screen.getByRole('button', { name: 'Save rule' }));

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it("saves a scheduled date at 9:00 in the phone's time zone", async () => {
  const navigation = renderEditor('scheduled');
  pickDate('Date', '2027-06-15');

  const body = await submitEditor(navigation, ARM_ROUTE);

  expect(body).toEqual({ trigger: 'scheduled', releaseAt: new Date(2027, 5, 15, 9).toISOString() });
});

it('refuses a past date', () => {
  renderEditor('scheduled');

  pickDate('Date', '2027-02-01');

  expect(screen.getByText('This time has already passed. Choose a later one.')).toBeOnTheScreen();
});

it('saves deny by default', async () => {
  const navigation = renderEditor('emergency');
  fireEvent.press(screen.getByRole('radio', { name: /^Deny by default/ }));

  const body = await submitEditor(navigation, `PUT ${SUCCESSOR_PATH}/deny-by-default`);

  expect(body).toEqual({ isDeniedByDefault: true });
});

it('turns a rule off after a confirmation', async () => {
  const route = `DELETE ${SUCCESSOR_PATH}/rules/missed_checkin`;
  const navigation = renderEditor('missed_checkin', { rules: [buildCheckInRule()] });
  fireEvent.press(screen.getByRole('button', { name: 'Turn off this rule' }));

  await submitEditor(navigation, route, 'Turn off');

  expect(device.api.getRequests(route)).toHaveLength(1);
});

it('stays open when the server is unreachable', async () => {
  const navigation = renderEditor('missed_checkin');

  fireEvent.press(screen.getByRole('button', { name: 'Save rule' }));

  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
  expect(navigation.goBack).not.toHaveBeenCalled();
});

it('shows an empty state for a link with an unknown trigger', () => {
  renderEditor('constructor');

  expect(screen.getByText('This rule is not available')).toBeOnTheScreen();
});
