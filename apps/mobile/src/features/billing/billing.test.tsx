import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '@/services/api/ApiError';
import { showUpgradePrompt } from '@/store/useUpgradePromptStore';
import { buildErrorResponse } from '../../../test/fakes/FakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { setSignedInUser } from '../../../test/sessionFixtures';
import { setUpDevice } from '../../../test/setUpDevice';
import { assertCanCreateRecord } from './assertCanCreateRecord';
import { BillingRuntime } from './components/BillingRuntime';
import { UpgradeDialog } from './components/UpgradeDialog';
import { PlanScreen } from './screens/PlanScreen';

const TRIAL = {
  plan: 'family',
  status: 'trial',
  expiresAt: '2027-03-13T12:00:00Z',
  storeProductId: null,
};

const device = setUpDevice();

function setOverview(subscription, recordCount = 1) {
  const usage = { recordCount, memberCount: 2, storageBytes: 1024 ** 3 };
  device.api.setResponse('GET /billing/plan', { data: { subscription, usage } });
}

function renderPlanScreen() {
  setSignedInUser();
  setOverview(TRIAL);
  renderScreen(
    <>
      <PlanScreen />
      <BillingRuntime />
    </>
  );
}

function openPrompt(code, isOwner) {
  showUpgradePrompt(new ApiError(402, { code, message: code, details: { isOwner } }));
  return renderScreen(<UpgradeDialog />);
}

describe('PlanScreen', () => {
  it.each(['Free trial, 12 days left', '2 of 10', '1 GB of 10 GB'])('shows "%s"', async (text) => {
    renderPlanScreen();

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('shows the new plan after a purchase', async () => {
    device.api.setResponse('POST /billing/receipts', () =>
      setOverview({ ...TRIAL, plan: 'guardian', status: 'active' })
    );
    renderPlanScreen();

    fireEvent.press(await screen.findByRole('button', { name: 'Choose Guardian' }));

    expect(await screen.findByRole('heading', { name: 'Guardian plan' })).toBeOnTheScreen();
  });

  it('names the cause when the server refuses the receipt', async () => {
    device.api.setResponse(
      'POST /billing/receipts',
      buildErrorResponse(400, 'receipt_wrong_account')
    );
    renderPlanScreen();

    fireEvent.press(await screen.findByRole('button', { name: 'Choose Family' }));

    expect(await screen.findByText(/belongs to another Kinrelay account/)).toBeOnTheScreen();
  });

  it('says so when there is nothing to restore', async () => {
    renderPlanScreen();

    fireEvent.press(await screen.findByRole('button', { name: 'Restore purchases' }));

    expect(await screen.findByText(/has no current Kinrelay plan/)).toBeOnTheScreen();
  });

  it('says that plans cannot be bought on a device with no store', async () => {
    device.billing.isAvailable = false;

    renderPlanScreen();

    expect(await screen.findByText(/Plans cannot be bought on this device/)).toBeOnTheScreen();
  });
});

describe('UpgradeDialog', () => {
  it('takes the owner to the plans', () => {
    const { navigation } = openPrompt('record_limit_reached', true);

    fireEvent.press(screen.getByRole('button', { name: 'See plans' }));

    expect(navigation.navigate).toHaveBeenCalledWith('Plan');
  });

  it('offers no plans to a member', () => {
    openPrompt('plan_lapsed', false);

    expect(screen.getByText(/always free for you/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'See plans' })).toBeNull();
  });
});

it('assertCanCreateRecord throws at the record limit', async () => {
  setOverview(TRIAL, 5);

  await expect(assertCanCreateRecord()).rejects.toMatchObject({ code: 'record_limit_reached' });
});
