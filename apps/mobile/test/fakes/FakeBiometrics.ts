export class FakeBiometrics {
  authenticateUser = jest.fn(async () => 'passed');
}
