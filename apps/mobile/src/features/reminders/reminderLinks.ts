import { getItemTitle } from '@kinrelay/shared/records/formatFields';
import type { ListItem } from '@kinrelay/shared/records/recordContent';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { RECORD_SCOPES, SCOPE_LABELS } from '@kinrelay/shared/records/scopes';
import type { Reminder } from '@kinrelay/shared/reminders/reminderSchemas';

const LINKABLE_LIST_SCOPES = ['medications', 'coverage', 'contacts'] as const;

export type ReminderLink = Pick<Reminder, 'scope' | 'linkedId'>;

export interface LinkOption extends ReminderLink {
  title: string;
  description: string;
}

/** Lists the items, then the documents, then the parts of the record. */
export function listLinkOptions({ lists, documents }: RecordSnapshot): LinkOption[] {
  const itemOptions = LINKABLE_LIST_SCOPES.flatMap((scope) => {
    const items: ListItem[] = lists[scope]?.items ?? [];
    return items
      .filter(({ fields }) => !fields.isStopped)
      .map(({ id, fields }) => ({
        scope,
        linkedId: id,
        title: getItemTitle(scope, fields),
        description: SCOPE_LABELS[scope],
      }));
  });
  const documentOptions = documents
    .filter(({ scanState }) => scanState === 'clean')
    .map(({ id, title, sectionKey }) => ({
      scope: sectionKey,
      linkedId: id,
      title,
      description: 'Vault',
    }));
  const scopeOptions = RECORD_SCOPES.map((scope) => ({
    scope,
    linkedId: null,
    title: SCOPE_LABELS[scope],
    description: 'Part of the record',
  }));
  return [...itemOptions, ...documentOptions, ...scopeOptions];
}

/** Falls back to the part of the record when the linked item is gone. */
export function findLinkOption(
  record: RecordSnapshot,
  { scope, linkedId }: ReminderLink
): LinkOption | undefined {
  return listLinkOptions(record).find((option) =>
    option.linkedId ? option.linkedId === linkedId : option.scope === scope
  );
}
