import type { CodeSubmission, PendingSignIn } from '@kinrelay/shared/auth/signInSchemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { verifyFirstCode, verifySecondFactor } from '@/services/api/endpoints/auth';
import { queryClient } from '@/store/queryClient';
import { useSessionStore } from '@/store/useSessionStore';
import type { FactorProof } from '../factorProofs';
import { startSession } from '../sessionActions';

interface SignIn {
  /** Set while an enrolled account has passed the first code only. */
  pendingSignIn: PendingSignIn | null;
  submitFirstCode: (submission: CodeSubmission) => Promise<void>;
  submitSecondFactor: (proof: FactorProof) => Promise<void>;
  restartSignIn: () => void;
}

export function useSignIn(): SignIn {
  const navigation = useNavigation();
  const [pendingSignIn, setPendingSignIn] = useState<PendingSignIn | null>(null);

  async function submitFirstCode(submission: CodeSubmission): Promise<void> {
    const result = await verifyFirstCode(submission);
    if (result.status === 'signed_in') {
      await startSession(result);
    } else {
      setPendingSignIn(result);
    }
  }

  async function submitSecondFactor(proof: FactorProof): Promise<void> {
    const previousUser = useSessionStore.getState().user;
    const session = await verifySecondFactor(proof.factor, pendingSignIn?.signInToken);
    await startSession(session, proof);
    // In every other case the root navigator has replaced this screen.
    if (previousUser?.mfaEnrolled && previousUser.id === session.user.id) {
      navigation.goBack();
      await queryClient.invalidateQueries();
    }
  }

  return {
    pendingSignIn,
    submitFirstCode,
    submitSecondFactor,
    restartSignIn: () => setPendingSignIn(null),
  };
}
