/** The screens shown before there is an enrolled user. No link opens them. */
export type SignInParamList = {
  Loading: undefined;
  Welcome: undefined;
  SignIn: undefined;
  Enrolment: undefined;
};
