import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { sendSecondCode } from '@/services/api/endpoints/auth';
import { useSessionStore } from '@/store/useSessionStore';
import { FirstCodeFlow } from '../components/FirstCodeFlow';
import { PasskeyButton } from '../components/PasskeyButton';
import { ResetStep } from '../components/ResetStep';
import { SecondFactorForm } from '../components/SecondFactorForm';
import { StepScreen } from '../components/StepScreen';
import { useSignIn } from '../hooks/useSignIn';

const TITLE = 'Sign in';

export function SignInScreen(): ReactNode {
  const navigation = useNavigation();
  const isReturningUser = useSessionStore(({ user }) => user !== null);
  const { pendingSignIn, submitFirstCode, submitSecondFactor, restartSignIn } = useSignIn();
  const [isResetting, setIsResetting] = useState(false);

  if (!pendingSignIn) {
    return (
      <FirstCodeFlow
        header={{ title: TITLE }}
        heading={isReturningUser ? 'Welcome back' : 'Start with your e-mail'}
        message={
          isReturningUser
            ? 'Sign in again to keep your records up to date.'
            : 'We will send you a code. If you were invited, use the address that got the invitation.'
        }
        secondaryAction={
          <PasskeyButton
            label="Sign in with a passkey"
            variant="outlined"
            onSubmit={submitSecondFactor}
          />
        }
        onSubmitCode={submitFirstCode}
      />
    );
  }

  if (isResetting) {
    return (
      <ResetStep
        header={{ title: TITLE, onBack: () => setIsResetting(false) }}
        signIn={pendingSignIn}
        onDone={navigation.goBack}
      />
    );
  }

  return (
    <StepScreen
      header={{ title: TITLE, onBack: restartSignIn }}
      icon="shield-lock-outline"
      heading="One more step"
      message="Confirm that it is you, and your records will open."
    >
      <SecondFactorForm
        hasPasskey={pendingSignIn.hasPasskey}
        maskedSecondEmail={pendingSignIn.maskedSecondEmail}
        onSendCode={() => sendSecondCode(pendingSignIn.signInToken)}
        onSubmit={submitSecondFactor}
        onFactorsLost={() => setIsResetting(true)}
      />
    </StepScreen>
  );
}
