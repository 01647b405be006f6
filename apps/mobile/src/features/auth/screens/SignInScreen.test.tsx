import { decryptPrivateKey, encryptPrivateKey } from '@kinrelay/shared/auth/privateKeyBackup';
import { screen, waitFor } from '@testing-library/react-native';
import { useEditQueueStore } from '@/store/useEditQueueStore';
import { useSessionStore } from '@/store/useSessionStore';
import {
  CODE_TOKEN_RESPONSE,
  fillField,
  KEY_BACKUP,
  pressButton,
  PRIVATE_KEY,
  RECOVERY_KEY,
} from '../../../../test/authFixtures';
import { buildErrorResponse } from '../../../../test/fakes/FakeApi';
import { PRF_OUTPUT } from '../../../../test/fakes/FakePasskeys';
import { listQueuedEdits } from '../../../../test/recordFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { buildUser, setSignedInUser } from '../../../../test/sessionFixtures';
import { setUpDevice } from '../../../../test/setUpDevice';
import { ResetSignInScreen } from './ResetSignInScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

const USER = buildUser({ publicKey: KEY_BACKUP.publicKey });

const device = setUpDevice();

beforeEach(() => {
  device.api.setResponse('POST /auth/start', CODE_TOKEN_RESPONSE);
  device.api.setResponse('POST /auth/mfa/code', CODE_TOKEN_RESPONSE);
  device.api.setResponse('POST /auth/passkey-options');
  device.api.setResponse('POST /auth/verify', {
    data: {
      status: 'second_factor_required',
      signInToken: 'sign-in-token',
      hasPasskey: false,
      maskedSecondEmail: 'm•••@example.net',
      reset: null,
    },
  });
});

function setSessionResponse(overrides = {}) {
  device.api.setResponse('POST /auth/mfa/verify', {
    data: {
      status: 'signed_in',
      token: 'new-token',
      user: USER,
      encryptedPrivateKey: null,
      ...overrides,
    },
  });
}

async function requestFirstCode(email = 'maria@example.org') {
  await fillField('E-mail address', email);
  await pressButton('Send code');
}

async function submitFirstCode(code = '047193') {
  await requestFirstCode();
  await fillField('6-digit code', code);
}

function waitUntilSignedIn() {
  return waitFor(() => expect(useSessionStore.getState().status).toBe('signedIn'));
}

it('opens from the Welcome screen', async () => {
  const { navigation } = renderScreen(<WelcomeScreen />);

  await pressButton('Get started');

  expect(navigation.navigate).toHaveBeenCalledWith('SignIn');
});

describe('first code', () => {
  it('shows a malformed address beside the field', async () => {
    renderScreen(<SignInScreen />);

    await requestFirstCode('maria@');

    expect(
      await screen.findByText('Enter an e-mail address like name@example.com.')
    ).toBeOnTheScreen();
  });

  it('offers a retry when the server is unreachable', async () => {
    device.api.responses.delete('POST /auth/start');
    renderScreen(<SignInScreen />);
    await requestFirstCode();
    device.api.setResponse('POST /auth/start', CODE_TOKEN_RESPONSE);

    await pressButton('Try again');

    expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  });

  it.each(['047 193', '047193\n'])('submits the pasted text %j once, as 047193', async (text) => {
    renderScreen(<SignInScreen />);

    await submitFirstCode(text);

    await screen.findByText('One more step');
    expect(device.api.getRequests('POST /auth/verify')).toMatchObject([
      { body: { code: '047193' } },
    ]);
  });

  it('shows a wrong code inline', async () => {
    device.api.setResponse(
      'POST /auth/verify',
      buildErrorResponse(400, 'code_incorrect', { remainingAttemptCount: 4 })
    );
    renderScreen(<SignInScreen />);

    await submitFirstCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'That code is not right. You have 4 more tries.'
    );
  });

  it('submits a resent code with its own codeToken', async () => {
    renderScreen(<SignInScreen />);
    await requestFirstCode();
    device.api.setResponse('POST /auth/start', { data: { codeToken: 'second-token' } });

    await pressButton('Send a new code');
    await screen.findByText(/We sent a new code/);
    await fillField('6-digit code', '047193');

    await screen.findByText('One more step');
    expect(device.api.getRequests('POST /auth/verify')[0].body.codeToken).toBe('second-token');
  });
});

describe('on a phone with an empty keychain', () => {
  it('generates no key when the second code signs in', async () => {
    setSessionResponse();
    renderScreen(<SignInScreen />);
    await submitFirstCode();

    await pressButton('Send a code to m•••@example.net');
    await fillField('6-digit code', '550021');

    await waitUntilSignedIn();
    expect(await device.credentialStore.getCredential('privateKey')).toBeNull();
  });

  it('restores the private key from the recovery key', async () => {
    setSessionResponse({ encryptedPrivateKey: KEY_BACKUP.encryptedPrivateKey });
    renderScreen(<SignInScreen />);
    await submitFirstCode();

    await pressButton('Use my recovery key');
    await fillField('Recovery key', RECOVERY_KEY.toLowerCase());
    await pressButton('Continue');

    await waitUntilSignedIn();
    expect(await device.credentialStore.getCredential('privateKey')).toBe(PRIVATE_KEY);
  });

  it('restores the private key from a passkey', async () => {
    setSessionResponse({ encryptedPrivateKey: encryptPrivateKey(PRIVATE_KEY, PRF_OUTPUT) });
    renderScreen(<SignInScreen />);

    await pressButton('Sign in with a passkey');

    await waitUntilSignedIn();
    expect(useSessionStore.getState().hasPrivateKey).toBe(true);
  });
});

describe('after the session expires with a queued edit', () => {
  beforeEach(async () => {
    setSignedInUser(USER);
    useSessionStore.setState({ status: 'expired' });
    useEditQueueStore.setState({
      entries: [{ edit: { type: 'setNoneKnown' }, status: { state: 'unsent' } }],
    });
    await device.credentialStore.setCredential('privateKey', PRIVATE_KEY);
  });

  it('warns that another account erases the edit', () => {
    renderScreen(<SignInScreen />);

    expect(
      screen.getByText(/1 change waiting to be sent. Sign in as maria@example.org/)
    ).toBeOnTheScreen();
  });

  it('keeps the edit for the same user', async () => {
    setSessionResponse();
    const { navigation } = renderScreen(<SignInScreen />);

    await pressButton('Sign in with a passkey');

    await waitFor(() => expect(navigation.goBack).toHaveBeenCalled());
    expect(listQueuedEdits()).toHaveLength(1);
  });

  it('erases the edit and the private key for another user', async () => {
    setSessionResponse({ user: buildUser({ id: 'another-user' }) });
    renderScreen(<SignInScreen />);

    await pressButton('Sign in with a passkey');

    await waitUntilSignedIn();
    expect(listQueuedEdits()).toEqual([]);
    expect(await device.credentialStore.getCredential('privateKey')).toBeNull();
  });

  it('gives the passkey the copy of the private key that it lacks', async () => {
    setSessionResponse();
    renderScreen(<SignInScreen />);

    await pressButton('Sign in with a passkey');

    await waitUntilSignedIn();
    const [{ body }] = device.api.getRequests('PUT /me/passkeys/private-key');
    expect(decryptPrivateKey(body.encryptedPrivateKey, PRF_OUTPUT)).toBe(PRIVATE_KEY);
  });
});

describe('reset', () => {
  beforeEach(() => {
    device.api.setResponse('POST /auth/resets', {
      data: { completesAt: '2027-03-04T12:00:00Z', needsApproval: true },
    });
  });

  it('says when a successor must approve', async () => {
    renderScreen(<SignInScreen />);
    await submitFirstCode();

    await pressButton('I cannot use any of these');
    await pressButton('Start the reset');

    expect(await screen.findByText(/one of your successors must also approve/)).toBeOnTheScreen();
  });

  it('starts on a signed-in phone without signing it out', async () => {
    setSignedInUser();
    renderScreen(<ResetSignInScreen />);
    await submitFirstCode();

    await pressButton('Start the reset');

    await screen.findByText('Your reset has started');
    expect(useSessionStore.getState().status).toBe('signedIn');
  });
});
