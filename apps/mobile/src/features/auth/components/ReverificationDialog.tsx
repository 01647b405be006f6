import { maskEmail } from '@kinrelay/shared/auth/emailAddresses';
import type { User } from '@kinrelay/shared/auth/userSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { sendReverificationCode } from '@/services/api/endpoints/auth';
import type { FactorProof } from '../factorProofs';
import { settleReverification, useReverificationStore } from '../reverification';
import { reverifySession } from '../sessionActions';
import { SecondFactorForm } from './SecondFactorForm';

interface ReverificationDialogProps {
  user: User;
}

async function submitProof(proof: FactorProof): Promise<void> {
  await reverifySession(proof);
  settleReverification(true);
}

export function ReverificationDialog({ user }: ReverificationDialogProps): ReactNode {
  const navigation = useNavigation();
  const isOpen = useReverificationStore(({ resolvers }) => resolvers.length > 0);

  function handleFactorsLost(): void {
    settleReverification(false);
    navigation.navigate('ResetSignIn');
  }

  return (
    <Dialog
      isOpen={isOpen}
      title="Confirm that it is you"
      onClose={() => settleReverification(false)}
    >
      <SecondFactorForm
        hasPasskey={user.hasPasskey}
        maskedSecondEmail={user.secondEmail && maskEmail(user.secondEmail)}
        onSendCode={sendReverificationCode}
        onSubmit={submitProof}
        onFactorsLost={handleFactorsLost}
      />
    </Dialog>
  );
}
