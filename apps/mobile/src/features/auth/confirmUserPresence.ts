import { getServices } from '@/services/Services';
import { requestReverification } from './reverification';

/** Asks for biometrics or the device passcode, or for the second factor when neither works. */
export async function confirmUserPresence(promptMessage: string): Promise<boolean> {
  const result = await getServices().biometrics.authenticateUser(promptMessage);
  return result === 'unavailable' ? requestReverification() : result === 'passed';
}
