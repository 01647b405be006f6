import { z } from 'zod';

const MAX_CREDENTIAL_ID_LENGTH = 1364;
const MAX_BINARY_FIELD_LENGTH = 16_384;

const binarySchema = z
  .string()
  .max(MAX_BINARY_FIELD_LENGTH)
  .regex(/^[\w-]+$/);
const credentialIdSchema = binarySchema.max(MAX_CREDENTIAL_ID_LENGTH);
const publicKeyTypeSchema = z.literal('public-key');
const requiredSchema = z.literal('required');

export const passkeyCreationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: publicKeyTypeSchema, alg: z.int() })),
  excludeCredentials: z.array(z.object({ type: publicKeyTypeSchema, id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: requiredSchema,
    requireResidentKey: z.literal(true),
    userVerification: requiredSchema,
  }),
});
export type PasskeyCreationOptions = z.infer<typeof passkeyCreationOptionsSchema>;

export const passkeyRequestOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
  userVerification: requiredSchema,
});
export type PasskeyRequestOptions = z.infer<typeof passkeyRequestOptionsSchema>;

// Parsing a WebAuthn result with the next two schemas drops its PRF output, which stays on the phone.

export const passkeyAttestationSchema = z.object({
  id: credentialIdSchema,
  response: z.object({ clientDataJSON: binarySchema, attestationObject: binarySchema }),
});
export type PasskeyAttestation = z.infer<typeof passkeyAttestationSchema>;

export const passkeyAssertionSchema = z.object({
  id: credentialIdSchema,
  response: z.object({
    clientDataJSON: binarySchema,
    authenticatorData: binarySchema,
    signature: binarySchema,
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;
