import { SECOND_MS } from '../common/dates';
import type { ErrorDetails } from '../common/errorTypes';
import type { EditConflict } from './editConflicts';
import type { EditRequest, EditResponse } from './editRequest';
import {
  getEditItemKey,
  getEditRequest,
  getFailureCount,
  isItemEdit,
  isPending,
  type EditStatus,
  type QueuedEdit,
} from './queuedEdits';

/** After this many failures, edits of other items are sent ahead of the failing one. */
export const MAX_BLOCKING_FAILURE_COUNT = 2;
/** Each save encrypts the whole queue. An unsaved acknowledgement only costs a repeated request. */
const MIN_SAVE_BATCH_SIZE = 50;
/** Keeps the bytes that a replay saves linear in the length of the queue. */
const MAX_SAVE_BATCH_COUNT = 10;
const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;
/** 0 is a network error. After a 401, `canSend` is false until the user signs in again. */
const RETRIED_STATUS_CODES = [0, 401, 408, 429];
/** Neither is a verdict on the edit. The first also stands for any response from a proxy. */
const RETRIED_ERROR_CODES = ['service_unavailable', 'mfa_enrolment_required'];

export interface EditFailure {
  statusCode: number;
  code: string;
  details: ErrorDetails;
}

export interface EditQueueDependencies {
  getEntries(): QueuedEdit[];
  /** `getEntries` reflects `entries` at once. Resolves when they are on disk. */
  saveEntries(entries: QueuedEdit[]): Promise<void>;
  canSend(): boolean;
  sendRequest(request: EditRequest, idempotencyKey: string): Promise<EditResponse | EditFailure>;
}

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(2 ** failureCount * SECOND_MS, MAX_RETRY_DELAY_MS);
}

function getResultStatus(entry: QueuedEdit, result: EditResponse | EditFailure): EditStatus {
  if ('revision' in result) {
    return { state: 'acknowledged', revision: result.revision };
  }
  const { statusCode, code, details } = result;
  if (
    statusCode >= 500 ||
    RETRIED_STATUS_CODES.includes(statusCode) ||
    RETRIED_ERROR_CODES.includes(code)
  ) {
    return { state: 'sending', failureCount: getFailureCount(entry) + 1 };
  }
  return code === 'edit_conflict'
    ? { state: 'conflicted', conflict: details as EditConflict }
    : { state: 'refused', code, details };
}

/** Edits of one item depend on their order. So do "None known" and every edit of its list. */
function areRelated(left: QueuedEdit, right: QueuedEdit): boolean {
  if (left.recordId !== right.recordId) {
    return false;
  }
  const hasNoneKnown = left.edit.type === 'setNoneKnown' || right.edit.type === 'setNoneKnown';
  return hasNoneKnown && isItemEdit(left.edit) && isItemEdit(right.edit)
    ? left.edit.scope === right.edit.scope
    : getEditItemKey(left.edit) === getEditItemKey(right.edit);
}

/** Sends each pending edit at most once, in order. The caller runs one replay at a time. */
export async function replayEditQueue(queue: EditQueueDependencies): Promise<void> {
  const unsavedStatuses = new Map<string, EditStatus>();
  async function saveStatuses(): Promise<void> {
    if (unsavedStatuses.size === 0) {
      return;
    }
    const entries = queue.getEntries().map((entry) => {
      const status = unsavedStatuses.get(entry.id);
      return status && isPending(entry) ? { ...entry, status } : entry;
    });
    unsavedStatuses.clear();
    await queue.saveEntries(entries);
  }

  const pendingEntries = queue.canSend() ? queue.getEntries().filter(isPending) : [];
  for (const entry of pendingEntries.filter(({ status }) => status.state === 'unsent')) {
    unsavedStatuses.set(entry.id, { state: 'sending', failureCount: 0 });
  }
  await saveStatuses();

  const saveBatchSize = Math.max(MIN_SAVE_BATCH_SIZE, pendingEntries.length / MAX_SAVE_BATCH_COUNT);
  const blockedEntries: QueuedEdit[] = [];
  for (const entry of pendingEntries) {
    if (!queue.canSend()) {
      break;
    }
    if (blockedEntries.some((blockedEntry) => areRelated(blockedEntry, entry))) {
      blockedEntries.push(entry);
      continue;
    }

    const status = getResultStatus(entry, await queue.sendRequest(getEditRequest(entry), entry.id));
    unsavedStatuses.set(entry.id, status);
    if (status.state === 'sending') {
      if (status.failureCount <= MAX_BLOCKING_FAILURE_COUNT) {
        break;
      }
      blockedEntries.push(entry);
    } else if (status.state !== 'acknowledged' || unsavedStatuses.size >= saveBatchSize) {
      await saveStatuses();
    }
  }
  await saveStatuses();
}
