import { z } from 'zod';
import { createTextSchema, emailSchema, timestampSchema } from '../common/schemas';
import { passkeyAssertionSchema } from './passkeySchemas';
import { userSchema } from './userSchemas';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const RESET_DELAY_HOURS = 72;

const MAX_DEVICE_NAME_LENGTH = 100;

const tokenSchema = z.string().regex(/^[\w-]{43}$/);

export const deviceNameSchema = createTextSchema(MAX_DEVICE_NAME_LENGTH);

export const emailRequestSchema = z.object({ email: emailSchema });

/** `codeToken` identifies one e-mailed code. Only the phone that asked for the code has it. */
export const codeTokenResponseSchema = z.object({ codeToken: z.string() });
export type CodeTokenResponse = z.infer<typeof codeTokenResponseSchema>;

export const codeSubmissionSchema = z.object({
  codeToken: tokenSchema,
  code: z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the e-mail.`),
});
export type CodeSubmission = z.infer<typeof codeSubmissionSchema>;

export const secondFactorSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('passkey'), credential: passkeyAssertionSchema }),
  z.object({ method: z.literal('second_code'), ...codeSubmissionSchema.shape }),
  z.object({ method: z.literal('recovery_key'), recoverySecret: tokenSchema }),
]);
export type SecondFactor = z.infer<typeof secondFactorSchema>;

export const factorResultSchema = z.object({
  user: userSchema,
  /** The copy of the private key that the factor decrypts, if it has one. */
  encryptedPrivateKey: z.string().nullable(),
});
export type FactorResult = z.infer<typeof factorResultSchema>;

export const newSessionSchema = factorResultSchema.extend({
  status: z.literal('signed_in'),
  token: z.string(),
});
export type NewSession = z.infer<typeof newSessionSchema>;

export const resetStatusSchema = z.object({
  completesAt: timestampSchema,
  needsApproval: z.boolean(),
});
export type ResetStatus = z.infer<typeof resetStatusSchema>;

export const pendingSignInSchema = z.object({
  status: z.literal('second_factor_required'),
  signInToken: z.string(),
  hasPasskey: z.boolean(),
  maskedSecondEmail: z.string().nullable(),
  reset: resetStatusSchema.nullable(),
});
export type PendingSignIn = z.infer<typeof pendingSignInSchema>;

export const firstCodeRequestSchema = codeSubmissionSchema.extend({ deviceName: deviceNameSchema });
export type FirstCodeRequest = z.infer<typeof firstCodeRequestSchema>;

export const firstCodeResponseSchema = z.discriminatedUnion('status', [
  newSessionSchema,
  pendingSignInSchema,
]);

export const signInTokenRequestSchema = z.object({ signInToken: tokenSchema });

export const secondFactorRequestSchema = z.object({
  signInToken: tokenSchema.optional(),
  factor: secondFactorSchema,
  deviceName: deviceNameSchema,
});
export type SecondFactorRequest = z.infer<typeof secondFactorRequestSchema>;
