export type SignInParamList = { SignIn: undefined };
