import { waitForDialogsToClose } from '@/components/ui/useDialogStack';
import { getServices } from '@/services/Services';
import { requestReverification } from './reverification';

/** Asks for biometrics or the device passcode, or for the second factor when neither works. */
export async function confirmUserPresence(promptMessage: string): Promise<boolean> {
  const result = await getServices().biometrics.authenticateUser(promptMessage);
  if (result !== 'unavailable') {
    return result === 'passed';
  }
  const isVerified = await requestReverification();
  // iOS would present the caller's share sheet on the closing dialog and dismiss both.
  await waitForDialogsToClose();
  return isVerified;
}
