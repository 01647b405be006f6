import { PAID_PLANS, PLANS, SUBSCRIPTION_STATUSES } from '@kinrelay/shared/billing/plans';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../database/columns';
import { users } from '../auth/tables';

/** `refreshSubscription` derives the first four values from the trial, the grant and the store. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    plan: text({ enum: PLANS }).notNull(),
    status: text({ enum: SUBSCRIPTION_STATUSES }).notNull(),
    expiresAt: timestampColumn().notNull(),
    storeProductId: text(),
    ownerId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    trialEndsAt: timestampColumn(),
    isTrialWarningSent: boolean().notNull().default(false),
    grantedPlan: text({ enum: PAID_PLANS }),
    grantEndsAt: timestampColumn(),
  },
  (table) => [
    index()
      .on(table.expiresAt)
      .where(sql`${table.status} <> 'lapsed'`),
  ]
);

export const storeTransactions = pgTable(
  'store_transactions',
  {
    transactionId: text().primaryKey(),
    originalTransactionId: text().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    plan: text({ enum: PAID_PLANS }).notNull(),
    productId: text().notNull(),
    expiresAt: timestampColumn().notNull(),
    graceExpiresAt: timestampColumn(),
    isRevoked: boolean().notNull(),
    isUpgraded: boolean().notNull(),
    signedAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.originalTransactionId)]
);

export const storeNotifications = pgTable('store_notifications', { id: uuid().primaryKey() });

export type Subscription = typeof subscriptions.$inferSelect;
export type StoredTransaction = typeof storeTransactions.$inferSelect;
