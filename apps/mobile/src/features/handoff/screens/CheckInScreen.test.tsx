import {
  buildCheckIn,
  buildCheckInRule,
  buildEmergencyRequest,
  buildHandoffRule,
} from '@kinrelay/shared/test/handoffBuilders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useCheckInStore } from '@/store/useCheckInStore';
import { buildOwnerRecord, RECORD_ID } from '../../../../test/handoffFixtures';
import { setCachedRecords } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { setSignedInUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { HandoffBanners } from '../components/HandoffBanners';
import { CheckInScreen } from './CheckInScreen';

const device = setUpDevice();

const OVERDUE_CHECK_IN = buildCheckIn({ nextDueAt: '2027-02-27T12:00:00.000Z' });

beforeEach(() => {
  setSignedInUser();
});

describe('the check-in prompt', () => {
  it('shows the next due date after one tap', async () => {
    useCheckInStore.setState({ checkIn: OVERDUE_CHECK_IN });
    device.api.setResponse('POST /check-in', { data: { checkIn: buildCheckIn() } });
    renderScreen(<CheckInScreen />);

    fireEvent.press(screen.getByRole('button', { name: 'I’m here' }));

    expect(await screen.findByText(/next check-in is due March 8, 2027/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  it('reports a failed check-in on an empty, offline phone and keeps the button', async () => {
    renderScreen(<CheckInScreen />);

    fireEvent.press(screen.getByRole('button', { name: 'I’m here' }));

    expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'I’m here' })).toBeEnabled();
  });

  it('ignores a slow read that started before the check-in', async () => {
    let resolveRead;
    device.api.setResponse(
      'GET /check-in',
      () => new Promise((resolve) => (resolveRead ??= resolve))
    );
    device.api.setResponse('POST /check-in', { data: { checkIn: buildCheckIn() } });
    renderScreen(<CheckInScreen />);
    fireEvent.press(screen.getByRole('button', { name: 'I’m here' }));
    await screen.findByText('You are checked in');

    await act(async () => resolveRead({ data: { checkIn: OVERDUE_CHECK_IN } }));

    expect(screen.getByText('You are checked in')).toBeOnTheScreen();
  });

  it('states that a successor was already released', async () => {
    setCachedRecords(buildOwnerRecord({ rules: [buildCheckInRule({ state: 'released' })] }));
    device.api.setResponse('GET /check-in', { data: { checkIn: null } });

    renderScreen(<CheckInScreen />);

    expect(await screen.findByText('No check-in is needed')).toBeOnTheScreen();
    expect(screen.getByText(/^Sofia Alvarez can read all of/)).toBeOnTheScreen();
  });
});

describe("Home's banners", () => {
  it('are absent while nothing waits', () => {
    useCheckInStore.setState({ checkIn: buildCheckIn() });
    setCachedRecords(buildOwnerRecord({ rules: [buildHandoffRule(), buildCheckInRule()] }));

    renderScreen(<HandoffBanners />);

    expect(screen.queryByRole('button')).toBeNull();
  });

  it('open the prompt when a check-in is due', () => {
    useCheckInStore.setState({ checkIn: OVERDUE_CHECK_IN });
    const { navigation } = renderScreen(<HandoffBanners />);

    fireEvent.press(screen.getByRole('button', { name: 'Check in' }));

    expect(navigation.navigate).toHaveBeenCalledWith('CheckIn');
  });

  it('state the release date of a pending rule', () => {
    const rule = buildCheckInRule({ state: 'pending', decideBy: '2027-03-03T12:00:00.000Z' });
    setCachedRecords(buildOwnerRecord({ rules: [rule] }));

    renderScreen(<HandoffBanners />);

    expect(screen.getByText(/gets access on March 3, 2027/)).toBeOnTheScreen();
  });

  it('open Hand-off for an emergency request', () => {
    setCachedRecords(buildOwnerRecord({ requests: [buildEmergencyRequest()] }));
    const { navigation } = renderScreen(<HandoffBanners />);

    fireEvent.press(screen.getByRole('button', { name: 'Review request' }));

    expect(navigation.navigate).toHaveBeenCalledWith('Handoff', { recordId: RECORD_ID });
  });
});
