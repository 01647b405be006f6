import { z } from 'zod';
import { idSchema } from '../common/schemas';

const MAX_FIELD_CIPHERTEXT_LENGTH = 16_000;
const MAX_KEY_VERSION = 1_000_000;

/** `v1.<record key version>.<base64url of nonce and ciphertext>` */
export const fieldCiphertextSchema = z
  .string()
  .max(MAX_FIELD_CIPHERTEXT_LENGTH, 'This text is too long.')
  .regex(/^v1\.\d+\.[\w-]{24,}$/, 'A sensitive field must be encrypted on the phone.');

/** Someone who is entitled to the record key and has no copy. */
const keyRecipientSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  publicKey: z.string(),
  /** The user replaced their key pair, so a holder confirms before the key is wrapped again. */
  needsConfirmation: z.boolean(),
});
export type KeyRecipient = z.infer<typeof keyRecipientSchema>;

export const recordKeyStateSchema = z.object({
  /** 0 until the owner's phone creates the first key. */
  keyVersion: z.int(),
  /** The caller's copy. It is withheld unless the caller has `canReadSensitive`. */
  wrappedKey: z.string().nullable(),
  /** How many users have a copy, withheld ones included. */
  holderCount: z.int(),
  /** Listed only for an owner or released successor who has a copy to deliver. */
  pendingRecipients: z.array(keyRecipientSchema),
});
export type RecordKeyState = z.infer<typeof recordKeyStateSchema>;

export const createRecordKeyRequestSchema = z.object({
  keyVersion: z.int().min(1).max(MAX_KEY_VERSION),
  /** The key that the phone wrapped to. The server refuses one that has since been replaced. */
  publicKey: z.string().regex(/^[\w-]{43}$/),
  wrappedKey: z.string().regex(/^[\w-]{107}$/),
});
export type CreateRecordKeyRequest = z.infer<typeof createRecordKeyRequestSchema>;

export const deliverRecordKeyRequestSchema = createRecordKeyRequestSchema.extend({
  isConfirmed: z.boolean(),
});
export type DeliverRecordKeyRequest = z.infer<typeof deliverRecordKeyRequestSchema>;
