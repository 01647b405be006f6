import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FirstCodeFlow } from '../components/FirstCodeFlow';
import { ResetStep } from '../components/ResetStep';
import { useSignIn } from '../hooks/useSignIn';

const HEADER = { title: 'Reset sign-in' };

/** Starts a reset without signing out, which would erase this phone's copy of the private key. */
export function ResetSignInScreen(): ReactNode {
  const navigation = useNavigation();
  const { pendingSignIn, submitFirstCode } = useSignIn();

  if (pendingSignIn) {
    return <ResetStep header={HEADER} signIn={pendingSignIn} onDone={navigation.goBack} />;
  }
  return (
    <FirstCodeFlow
      header={HEADER}
      heading="First, confirm your e-mail"
      message="Stay signed in on this phone during the reset, so that it keeps your personal key."
      onSubmitCode={submitFirstCode}
    />
  );
}
