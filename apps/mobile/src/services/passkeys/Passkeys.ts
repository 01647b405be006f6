import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '@kinrelay/shared/auth/passkeySchemas';

export interface PasskeyResult<Credential> {
  /** For the server. It does not contain `prfOutput`. */
  credential: Credential;
  /** A secret that this passkey yields for `prfSalt`, or `null` where the platform has no PRF. */
  prfOutput: Uint8Array | null;
}

/** Both methods resolve to `null` when the user cancels, and reject with a `CodedError`. */
export interface Passkeys {
  createPasskey(
    options: PasskeyCreationOptions,
    prfSalt: Uint8Array
  ): Promise<PasskeyResult<PasskeyAttestation> | null>;
  getAssertion(
    options: PasskeyRequestOptions,
    prfSalt: Uint8Array
  ): Promise<PasskeyResult<PasskeyAssertion> | null>;
}
