import { Passkey } from 'react-native-passkey';
import { nativePasskeys } from './nativePasskeys';

jest.mock('react-native-passkey', () => ({ Passkey: { create: jest.fn(), get: jest.fn() } }));

const OPTIONS = { challenge: 'challenge' };
const PRF_SALT = new Uint8Array([1, 2]);
const ASSERTION = {
  id: 'AQ',
  response: { clientDataJSON: 'Ag', authenticatorData: 'Aw', signature: 'BA' },
};
const ATTESTATION = { id: 'AQ', response: { clientDataJSON: 'Ag', attestationObject: 'Aw' } };

it('passes the PRF salt as bytes', async () => {
  Passkey.create.mockResolvedValue(ATTESTATION);

  await nativePasskeys.createPasskey(OPTIONS, PRF_SALT);

  expect(Passkey.create).toHaveBeenCalledWith({
    ...OPTIONS,
    extensions: { prf: { eval: { first: PRF_SALT } } },
  });
});

it.each([
  ['iOS', '+/8='],
  ['Android', '-_8'],
])('separates the PRF output of %s from the credential', async (_platform, first) => {
  Passkey.get.mockResolvedValue({
    ...ASSERTION,
    clientExtensionResults: { prf: { results: { first } } },
  });

  const result = await nativePasskeys.getAssertion(OPTIONS, PRF_SALT);

  expect(result).toEqual({ credential: ASSERTION, prfOutput: new Uint8Array([251, 255]) });
});

it.each([undefined, { prf: { enabled: false, results: {} } }])(
  'has no PRF output for clientExtensionResults %j',
  async (clientExtensionResults) => {
    Passkey.create.mockResolvedValue({ ...ATTESTATION, clientExtensionResults });

    const result = await nativePasskeys.createPasskey(OPTIONS, PRF_SALT);

    expect(result).toEqual({ credential: ATTESTATION, prfOutput: null });
  }
);

it('resolves to null when the user cancels', async () => {
  Passkey.get.mockRejectedValue({ error: 'UserCancelled', message: '' });

  await expect(nativePasskeys.getAssertion(OPTIONS, PRF_SALT)).resolves.toBeNull();
});

it.each([
  ['NoCredentials', 'passkey_not_found'],
  ['CredentialAlreadyExists', 'passkey_exists'],
  ['NotSupported', 'passkey_unavailable'],
])('maps the error %s to %s', async (error, code) => {
  Passkey.get.mockRejectedValue({ error, message: '' });

  await expect(nativePasskeys.getAssertion(OPTIONS, PRF_SALT)).rejects.toMatchObject({ code });
});
