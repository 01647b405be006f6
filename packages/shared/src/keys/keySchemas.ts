import { z } from 'zod';

const MAX_FIELD_CIPHERTEXT_LENGTH = 16_000;

/** `v1.<record key version>.<base64url of nonce and ciphertext>` */
export const fieldCiphertextSchema = z
  .string()
  .max(MAX_FIELD_CIPHERTEXT_LENGTH)
  .regex(/^v1\.\d+\.[\w-]{24,}$/, 'A sensitive field must be encrypted on the phone.');

/** The caller's copy of the record key. */
export const recordKeyStateSchema = z.object({
  keyVersion: z.int(),
  wrappedKey: z.string().nullable(),
});
export type RecordKeyState = z.infer<typeof recordKeyStateSchema>;
