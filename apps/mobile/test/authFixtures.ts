import { createKeyBackup } from '@kinrelay/shared/auth/privateKeyBackup';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export const PRIVATE_KEY = 'AQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQE';
export const RECOVERY_KEY = '0123-4567-89AB-CDEF-GHJK-MNPQ-RSTV-WXYZ';
export const KEY_BACKUP = createKeyBackup(PRIVATE_KEY, RECOVERY_KEY);

export const CODE_TOKEN_RESPONSE = { data: { codeToken: 'code-token' } };

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function readRecoveryKey() {
  return (await screen.findByText(/^(\w{4}\s){7}\w{4}$/)).props.children;
}

/** Confirms the recovery key on the screen and returns it. */
export async function confirmRecoveryKey() {
  const recoveryKey = await readRecoveryKey();
  await pressButton('I have saved it');
  await fillField('Last 4 characters', recoveryKey.slice(-4));
  await pressButton('Finish');
  return recoveryKey;
}
