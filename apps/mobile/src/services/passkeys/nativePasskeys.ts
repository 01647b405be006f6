import {
  passkeyAssertionSchema,
  passkeyAttestationSchema,
} from '@kinrelay/shared/auth/passkeySchemas';
import { CodedError } from '@kinrelay/shared/common/CodedError';
import type { ErrorCode } from '@kinrelay/shared/common/errorMessages';
import { Passkey, type PasskeyError } from 'react-native-passkey';
import { parsePasskeyResult } from './parsePasskeyResult';
import type { Passkeys } from './Passkeys';

const ERROR_CODES: Record<string, ErrorCode> = {
  CredentialAlreadyExists: 'passkey_exists',
  NoCredentials: 'passkey_not_found',
};

function handlePasskeyError({ error, message }: PasskeyError): null {
  if (error === 'UserCancelled') {
    return null;
  }
  throw new CodedError(ERROR_CODES[error] ?? 'passkey_unavailable', `${error}: ${message}`);
}

// `prfSalt` must stay a Uint8Array: the iOS module decodes no other form that its types allow.
export const nativePasskeys: Passkeys = {
  createPasskey: (options, prfSalt) =>
    Passkey.create({ ...options, extensions: { prf: { eval: { first: prfSalt } } } }).then(
      (result) => parsePasskeyResult(passkeyAttestationSchema, result),
      handlePasskeyError
    ),

  getAssertion: (options, prfSalt) =>
    Passkey.get({ ...options, extensions: { prf: { eval: { first: prfSalt } } } }).then(
      (result) => parsePasskeyResult(passkeyAssertionSchema, result),
      handlePasskeyError
    ),
};
