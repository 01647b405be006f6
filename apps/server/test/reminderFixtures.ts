import { randomUUID } from 'node:crypto';
import { getReminderEditRequest } from '@kinrelay/shared/reminders/reminderEdits';
import { buildReminderFields } from '@kinrelay/shared/test/reminderBuilders';
import { fetchRecord } from './recordFixtures';

/** Sends `edit`, a `ReminderEdit`, as the phone's queue does. Returns the response. */
export function sendReminderEdit(client, recordId, edit, headers) {
  const { method, url, data } = getReminderEditRequest(recordId, edit);
  return client.sendRequest(method, url, data, headers);
}

export function postReminder(client, recordId, overrides = {}) {
  const body = buildReminderFields({ id: randomUUID(), ...overrides });
  return client.post(`/records/${recordId}/reminders`, body);
}

/** Returns the id of the new reminder. */
export async function addReminderFixture(client, recordId, overrides = {}) {
  const id = randomUUID();
  const response = await postReminder(client, recordId, { ...overrides, id });
  if (response.statusCode !== 200) {
    throw new Error(`createReminder returned status ${response.statusCode}: ${response.body}`);
  }
  return id;
}

export async function fetchReminders(client, recordId) {
  return (await fetchRecord(client, recordId)).reminders;
}
