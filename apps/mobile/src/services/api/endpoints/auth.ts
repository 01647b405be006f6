import type { PasskeyRequestOptions } from '@kinrelay/shared/auth/passkeySchemas';
import type { KeyBackup } from '@kinrelay/shared/auth/privateKeyBackup';
import type { FactorReset } from '@kinrelay/shared/auth/securitySchemas';
import type {
  CodeSubmission,
  FactorResult,
  NewSession,
  PendingSignIn,
  ResetStatus,
  SecondFactor,
} from '@kinrelay/shared/auth/signInSchemas';
import type { User } from '@kinrelay/shared/auth/userSchemas';
import { getServices } from '../../Services';
import { apiClient } from '../apiClient';

const SIGN_OUT_TIMEOUT_MS = 3000;

/** Returns the `codeToken`, as do the other functions that send a code. */
export async function sendFirstCode(email: string): Promise<string> {
  return (await apiClient.post('/auth/start', { email })).data.codeToken;
}

export async function sendSecondCode(signInToken: string): Promise<string> {
  return (await apiClient.post('/auth/mfa/code', { signInToken })).data.codeToken;
}

export async function sendReverificationCode(): Promise<string> {
  return (await apiClient.post('/auth/reverify/code')).data.codeToken;
}

export async function verifyFirstCode(
  submission: CodeSubmission
): Promise<NewSession | PendingSignIn> {
  const { deviceName } = getServices();
  return (await apiClient.post('/auth/verify', { ...submission, deviceName })).data;
}

export async function verifySecondFactor(
  factor: SecondFactor,
  signInToken?: string
): Promise<NewSession> {
  const { deviceName } = getServices();
  return (await apiClient.post('/auth/mfa/verify', { factor, signInToken, deviceName })).data;
}

export async function postReverification(factor: SecondFactor): Promise<FactorResult> {
  return (await apiClient.post('/auth/reverify', factor)).data;
}

export async function fetchPasskeyRequestOptions(): Promise<PasskeyRequestOptions> {
  return (await apiClient.post('/auth/passkey-options')).data;
}

export async function postEnrolment(backup: KeyBackup): Promise<User> {
  return (await apiClient.post('/auth/mfa/enrol', backup)).data;
}

export async function postSignOut(): Promise<void> {
  await apiClient.post('/auth/sign-out', {}, { timeout: SIGN_OUT_TIMEOUT_MS });
}

export async function startReset(signInToken: string): Promise<ResetStatus> {
  return (await apiClient.post('/auth/resets', { signInToken })).data;
}

export async function fetchResets(): Promise<FactorReset[]> {
  return (await apiClient.get('/auth/resets')).data;
}

export async function decideReset(resetId: string, decision: 'approve' | 'cancel'): Promise<void> {
  await apiClient.post(`/auth/resets/${resetId}/${decision}`);
}
