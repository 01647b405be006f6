import type { ItemEdit } from '@kinrelay/shared/records/itemEdits';
import type { EditConflict } from '@kinrelay/shared/sync/editConflicts';
import type { QueuedEdit } from '@kinrelay/shared/sync/queuedEdits';

export interface ConflictProps {
  entry: QueuedEdit;
  edit: ItemEdit;
  conflict: EditConflict;
}
