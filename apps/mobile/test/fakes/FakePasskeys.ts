export const PRF_OUTPUT = new Uint8Array(32).fill(7);

const RESULT = { credential: { id: 'credential-1', response: {} }, prfOutput: PRF_OUTPUT };

export class FakePasskeys {
  createPasskey = jest.fn(async () => RESULT);
  getAssertion = jest.fn(async () => RESULT);
}
