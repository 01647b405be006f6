import { THEMES } from '@kinrelay/shared/auth/userSchemas';
import { bigint, boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** Receives second-factor codes, and a copy of hand-off and security notices. */
  secondEmail: text(),
  displayName: text().notNull(),
  mfaEnrolled: boolean().notNull().default(false),
  theme: text({ enum: THEMES }).notNull().default('system'),
  /** The zone in which e-mails state deadlines. */
  timeZone: text().notNull().default('UTC'),
  pushToken: text(),
  /** The base64url X25519 key to which record keys are wrapped. */
  publicKey: text(),
  /** Encrypted on the phone, under the recovery key. */
  encryptedPrivateKey: text(),
  recoverySecretHash: text(),
  recoveryKeyCreatedAt: timestampColumn(),
  createdAt: timestampColumn().notNull(),
  /** Set while an account deletion is waiting. */
  deletionDueAt: timestampColumn(),
});

export type UserRow = typeof users.$inferSelect;

const USER_COLUMNS = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...USER_COLUMNS,
    tokenHash: text().notNull().unique(),
    deviceName: text().notNull(),
    createdAt: timestampColumn().notNull(),
    lastUsedAt: timestampColumn().notNull(),
    secondFactorAt: timestampColumn(),
    /** A revoked session is kept, so that its phone learns to erase its cached records. */
    revokedAt: timestampColumn(),
  },
  (table) => [index().on(table.userId)]
);

/** A sign-in that has passed the first code and needs a second factor. */
export const pendingSignIns = pgTable('pending_sign_ins', {
  tokenHash: text().primaryKey(),
  ...USER_COLUMNS,
  expiresAt: timestampColumn().notNull(),
});

/** A row outlives its code, because the send and attempt limits are counted from these rows. */
export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    tokenHash: text().primaryKey(),
    purpose: text({
      enum: ['sign_in', 'second_factor', 'new_email', 'new_second_email'],
    }).notNull(),
    email: text().notNull(),
    /** `null` for purpose `sign_in`, which is sent whether or not the address has an account. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    codeHash: text().notNull(),
    failureCount: integer().notNull().default(0),
    isUsed: boolean().notNull().default(false),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.email, table.purpose)]
);

export type CodePurpose = typeof oneTimeCodes.$inferSelect.purpose;

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...USER_COLUMNS,
    credentialId: text().notNull().unique(),
    /** The base64url COSE key that verifies this passkey's signatures. */
    credentialPublicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    deviceName: text().notNull(),
    /** The user's private key, encrypted on the phone under this passkey's PRF output. */
    encryptedPrivateKey: text(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)]
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  challengeHash: text().primaryKey(),
  expiresAt: timestampColumn().notNull(),
});

/** A waiting reset of a user's second factors. Cancelling or completing it deletes the row. */
export const factorResets = pgTable(
  'factor_resets',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...USER_COLUMNS,
    completesAt: timestampColumn().notNull(),
    /** The notification that warns the user. */
    warningId: uuid().notNull(),
    isApprovalRequested: boolean().notNull().default(false),
    approvedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [unique().on(table.userId)]
);

export type FactorResetRow = typeof factorResets.$inferSelect;
