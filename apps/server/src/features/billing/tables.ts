import { PLANS, SUBSCRIPTION_STATUSES } from '@kinrelay/shared/billing/plans';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../database/columns';
import { users } from '../auth/tables';

export const subscriptions = pgTable('subscriptions', {
  ownerId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  plan: text({ enum: PLANS }).notNull(),
  status: text({ enum: SUBSCRIPTION_STATUSES }).notNull(),
  expiresAt: timestampColumn().notNull(),
  storeProductId: text(),
});
