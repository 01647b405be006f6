import { formatDateTime } from '@kinrelay/shared/common/dates';
import type { ChangeAuthor } from '@kinrelay/shared/sync/editConflicts';

/** Completes "Saved by …", such as "Sofia Alvarez on March 14, 2027 at 9:00 AM". */
export function formatAuthor({ authorName, changedAt }: ChangeAuthor): string {
  const name = authorName ?? 'someone else';
  return changedAt ? `${name} on ${formatDateTime(changedAt)}` : name;
}
