import { randomUUID } from 'node:crypto';
import type { FieldChanges } from '@kinrelay/shared/records/itemEdits';
import type { ItemAction, ItemVersion } from '@kinrelay/shared/sync/syncSchemas';
import { and, desc, eq, lt } from 'drizzle-orm';
import { buildInsert, type Write } from '../../database/executeWrites';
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

export function buildItemVersionInsert(
  { keyRing, now }: TransactionContext,
  { itemTitle, changes, ...columns }: ItemVersionInput
): Write {
  const id = randomUUID();
  const content = keyRing.encrypt(id, { itemTitle, ...changes });
  return buildInsert(itemVersions, { id, changedAt: now, content, ...columns });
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
