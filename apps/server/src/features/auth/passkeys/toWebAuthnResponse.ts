interface WebAuthnFields {
  rawId: string;
  type: 'public-key';
  clientExtensionResults: object;
}

/** Adds the constant fields that the verifier requires and that native results may omit. */
export function toWebAuthnResponse<Credential extends { id: string }>(
  credential: Credential
): Credential & WebAuthnFields {
  return { ...credential, rawId: credential.id, type: 'public-key', clientExtensionResults: {} };
}
