import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schemas';
import { passkeyAttestationSchema } from './passkeySchemas';
import { encryptedPrivateKeySchema } from './privateKeyBackup';
import { deviceNameSchema, resetStatusSchema } from './signInSchemas';

export const idParamsSchema = z.object({ id: idSchema });

export const addressParamsSchema = z.object({ kind: z.enum(['sign-in', 'second']) });
export type AddressKind = z.infer<typeof addressParamsSchema>['kind'];

export const addPasskeyRequestSchema = z.object({
  credential: passkeyAttestationSchema,
  deviceName: deviceNameSchema,
  encryptedPrivateKey: encryptedPrivateKeySchema.nullable(),
});
export type AddPasskeyRequest = z.infer<typeof addPasskeyRequestSchema>;

export const passkeyBackupSchema = z.object({
  credentialId: passkeyAttestationSchema.shape.id,
  encryptedPrivateKey: encryptedPrivateKeySchema,
});
export type PasskeyBackup = z.infer<typeof passkeyBackupSchema>;

const deviceEntrySchema = z.object({
  id: idSchema,
  deviceName: z.string(),
  createdAt: timestampSchema,
});

export const passkeySummarySchema = deviceEntrySchema.extend({ hasPrivateKey: z.boolean() });
export type PasskeySummary = z.infer<typeof passkeySummarySchema>;

export const sessionSummarySchema = deviceEntrySchema.extend({
  lastUsedAt: timestampSchema,
  isCurrent: z.boolean(),
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

export const securityOverviewSchema = z.object({
  passkeys: z.array(passkeySummarySchema),
  sessions: z.array(sessionSummarySchema),
  recoveryKeyCreatedAt: timestampSchema.nullable(),
});
export type SecurityOverview = z.infer<typeof securityOverviewSchema>;

/** A waiting reset that the caller may cancel. */
export const factorResetSchema = resetStatusSchema.extend({
  id: idSchema,
  displayName: z.string(),
  isOwn: z.boolean(),
  canApprove: z.boolean(),
});
export type FactorReset = z.infer<typeof factorResetSchema>;
