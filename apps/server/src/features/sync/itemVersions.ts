import { randomUUID } from 'node:crypto';
import type { FieldChanges } from '@kinrelay/shared/records/itemEdits';
import type { ItemAction, ItemVersion } from '@kinrelay/shared/sync/syncSchemas';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/definePreparedQuery';
import type { QueryContext, TransactionContext } from '../../database/runInTransaction';
import { users } from '../auth/tables';
import type { ItemKey } from '../records/itemRows';
import { itemVersions } from './tables';

interface ItemVersionInput extends ItemKey {
  action: ItemAction;
  authorId: string;
  itemTitle: string;
  changes: FieldChanges;
}

type StoredVersion = ItemVersion & { sequence: number };

const getVersionInsert = definePreparedQuery((database) =>
  database
    .insert(itemVersions)
    .values({
      id: sql.placeholder('id'),
      recordId: sql.placeholder('recordId'),
      scope: sql.placeholder('scope'),
      itemId: sql.placeholder('itemId'),
      action: sql.placeholder('action'),
      authorId: sql.placeholder('authorId'),
      changedAt: sql.placeholder('changedAt'),
      content: sql.placeholder('content'),
    })
    .prepare('insert_item_version')
);

export async function insertItemVersion(
  { database, keyRing, now }: TransactionContext,
  { itemTitle, changes, ...columns }: ItemVersionInput
): Promise<void> {
  const id = randomUUID();
  const content = keyRing.encrypt(id, { itemTitle, ...changes });
  await getVersionInsert(database).execute({ ...columns, id, changedAt: now, content });
}

/** Returns unfiltered versions, newest first. With `itemId` null, those of the whole scope. */
export async function listItemVersions(
  { database, keyRing }: QueryContext,
  { recordId, scope, itemId }: ItemKey,
  { limit, beforeSequence }: { limit: number; beforeSequence?: number }
): Promise<StoredVersion[]> {
  const rows = await database
    .select({
      id: itemVersions.id,
      sequence: itemVersions.sequence,
      itemId: itemVersions.itemId,
      action: itemVersions.action,
      changedAt: itemVersions.changedAt,
      content: itemVersions.content,
      authorName: users.displayName,
    })
    .from(itemVersions)
    .leftJoin(users, eq(users.id, itemVersions.authorId))
    .where(
      and(
        eq(itemVersions.recordId, recordId),
        eq(itemVersions.scope, scope),
        itemId ? eq(itemVersions.itemId, itemId) : undefined,
        beforeSequence ? lt(itemVersions.sequence, beforeSequence) : undefined
      )
    )
    .orderBy(desc(itemVersions.sequence))
    .limit(limit);
  return rows.map(({ content, changedAt, ...columns }) => ({
    ...columns,
    ...keyRing.decrypt({ id: columns.id, content }),
    changedAt: changedAt.toISOString(),
  }));
}

/** Returns the version that deleted the item, unless it has been restored. `baseFields` is the item. */
export async function findItemDeletion(
  context: QueryContext,
  key: ItemKey
): Promise<ItemVersion | undefined> {
  const [latestVersion] = await listItemVersions(context, key, { limit: 1 });
  return latestVersion?.action === 'deleted' ? latestVersion : undefined;
}
