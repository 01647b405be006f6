import { WelcomeScreen } from '@/features/auth/screens/WelcomeScreen';
import type { RouteTable } from '../RouteTable';

export type SignInParamList = { Welcome: undefined; Enrolment: undefined };

// PLACEHOLDER
export const SIGN_IN_ROUTES: RouteTable<SignInParamList> = {
  Welcome: { component: WelcomeScreen, path: 'welcome' },
};
export const ENROLMENT_ROUTES: RouteTable<SignInParamList> = {
  Enrolment: { component: WelcomeScreen, path: 'enrol' },
};
