import { randomUUID } from 'node:crypto';
import { appendEdit } from '@kinrelay/shared/sync/appendEdit';
import { applyPendingEdits } from '@kinrelay/shared/sync/applyPendingEdits';
import { removeSyncedEdits } from '@kinrelay/shared/sync/queuedEdits';
import { replayEditQueue } from '@kinrelay/shared/sync/replayEditQueue';

export const NETWORK_FAULTS = ['none', 'requestLost', 'responseLost', 'killedBeforeResponse'];

const NETWORK_ERROR = { statusCode: 0, code: 'network_unreachable', details: {} };

/** Runs the app's queue logic against a real server, with a scripted network and a JSON "disk". */
export class SimulatedPhone {
  isOnline = true;
  entries = [];
  storedEntries = '[]';
  /** Every entry that was queued, except those that a later save of the same form absorbed. */
  submittedEntries = [];

  constructor(client, recordId) {
    this.client = client;
    this.recordId = recordId;
  }

  getRecord() {
    return applyPendingEdits(this.snapshot, this.entries);
  }

  async saveEntries(entries) {
    this.entries = entries;
    this.storedEntries = JSON.stringify(entries);
  }

  restart() {
    this.entries = JSON.parse(this.storedEntries);
  }

  async enqueueEdit(edit) {
    const entry = { id: randomUUID(), recordId: this.recordId, edit, status: { state: 'unsent' } };
    const entries = appendEdit(this.entries, entry);
    const absorbedEntry = this.entries.find((earlierEntry) => !entries.includes(earlierEntry));
    this.submittedEntries = this.submittedEntries.filter(({ id }) => id !== absorbedEntry?.id);
    this.submittedEntries.push(entries.at(-1));
    await this.saveEntries(entries);
  }

  /** `faults` apply to the edit requests in order. Further requests succeed. */
  async sync(faults = []) {
    const remainingFaults = [...faults];
    // A kill abandons the replay at its request, so whatever it had not saved is lost.
    const isKilled = await new Promise((resolve, reject) => {
      replayEditQueue({
        getEntries: () => this.entries,
        saveEntries: (entries) => this.saveEntries(entries),
        canSend: () => this.isOnline,
        sendRequest: async (request, idempotencyKey) => {
          const fault = remainingFaults.shift() ?? 'none';
          const result =
            fault !== 'requestLost' && (await this.sendRequest(request, idempotencyKey));
          if (fault === 'killedBeforeResponse') {
            return new Promise(() => resolve(true));
          }
          return fault === 'none' ? result : NETWORK_ERROR;
        },
      }).then(() => resolve(false), reject);
    });

    if (isKilled) {
      this.restart();
    } else if (this.isOnline) {
      await this.refreshSnapshot();
    }
  }

  async sendRequest({ method, url, data }, idempotencyKey) {
    const headers = { 'idempotency-key': idempotencyKey };
    const response = await this.client.sendRequest(method, url, data, headers);
    return { statusCode: response.statusCode, ...response.json() };
  }

  async refreshSnapshot() {
    const headers = { 'if-none-match': this.etag ?? '' };
    const response = await this.client.get(`/records/${this.recordId}`, headers);
    if (response.statusCode !== 304) {
      this.snapshot = response.json();
      this.etag = response.headers.etag;
    }
    await this.saveEntries(removeSyncedEdits(this.entries, this.snapshot));
  }
}
