import {
  customType,
  timestamp,
  type ConvertCustomConfig,
  type PgCustomColumnBuilder,
  type PgTimestampBuilderInitial,
} from 'drizzle-orm/pg-core';
import type { Encrypted } from '../services/encryption/KeyRing';

export function timestampColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

/**
 * Key rotation finds these columns by convention: each is named `content`, in a table whose
 * `id` column is the associated data.
 */
export function encryptedColumn<Value>(): PgCustomColumnBuilder<
  ConvertCustomConfig<'', { data: Encrypted<Value> }>
> {
  return customType<{ data: Encrypted<Value> }>({ dataType: () => 'bytea' })();
}
