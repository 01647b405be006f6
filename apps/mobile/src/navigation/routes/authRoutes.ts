import { DevicesScreen } from '@/features/auth/screens/DevicesScreen';
import { NewRecoveryKeyScreen } from '@/features/auth/screens/NewRecoveryKeyScreen';
import { PasskeysScreen } from '@/features/auth/screens/PasskeysScreen';
import { ResetSignInScreen } from '@/features/auth/screens/ResetSignInScreen';
import { RestoreKeyScreen } from '@/features/auth/screens/RestoreKeyScreen';
import { SecondAddressScreen } from '@/features/auth/screens/SecondAddressScreen';
import { SecurityScreen } from '@/features/auth/screens/SecurityScreen';
import { SignInAddressScreen } from '@/features/auth/screens/SignInAddressScreen';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import type { RouteTable } from '../RouteTable';

export type AuthParamList = {
  /** Signs in again after the session expires. */
  SignIn: undefined;
  Security: undefined;
  SignInAddress: undefined;
  SecondAddress: undefined;
  Passkeys: undefined;
  Devices: undefined;
  NewRecoveryKey: undefined;
  RestoreKey: undefined;
  ResetSignIn: undefined;
};

export const AUTH_ROUTES: RouteTable<AuthParamList> = {
  SignIn: { component: SignInScreen, path: 'sign-in' },
  Security: { component: SecurityScreen, path: 'security' },
  SignInAddress: { component: SignInAddressScreen, path: 'security/sign-in-address' },
  SecondAddress: { component: SecondAddressScreen, path: 'security/second-address' },
  Passkeys: { component: PasskeysScreen, path: 'security/passkeys' },
  Devices: { component: DevicesScreen, path: 'security/devices' },
  NewRecoveryKey: { component: NewRecoveryKeyScreen, path: 'security/recovery-key' },
  RestoreKey: { component: RestoreKeyScreen, path: 'security/restore-key' },
  ResetSignIn: { component: ResetSignInScreen, path: 'security/reset' },
};
