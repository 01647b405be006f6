import ReactNativeBiometrics from 'react-native-biometrics';
import { nativeBiometrics } from './nativeBiometrics';

const simplePrompt = jest.spyOn(ReactNativeBiometrics.prototype, 'simplePrompt');

it('allows the device passcode', async () => {
  simplePrompt.mockResolvedValue({ success: true });

  await nativeBiometrics.authenticateUser('Show the number');

  expect(simplePrompt.mock.contexts.at(-1).allowDeviceCredentials).toBe(true);
});

it.each([
  [{ success: true }, 'passed'],
  [{ success: false, error: 'User cancellation' }, 'cancelled'],
])('maps %j to %s', async (promptResult, expected) => {
  simplePrompt.mockResolvedValue(promptResult);

  await expect(nativeBiometrics.authenticateUser('Show the number')).resolves.toBe(expected);
});

it('is unavailable when the prompt fails', async () => {
  simplePrompt.mockRejectedValue(new Error('Passcode not set'));

  await expect(nativeBiometrics.authenticateUser('Show the number')).resolves.toBe('unavailable');
});
