import { randomUUID } from 'node:crypto';
import { getItemEditRequest } from '@kinrelay/shared/records/itemEdits';

/** Sends `edit`, an `ItemEdit`, as the phone's queue does. Returns the response. */
export function sendItemEdit(client, recordId, edit, headers) {
  const { method, url, data } = getItemEditRequest(recordId, edit);
  return client.sendRequest(method, url, data, headers);
}

async function applyEdit(client, recordId, edit) {
  const response = await sendItemEdit(client, recordId, edit);
  if (response.statusCode !== 200) {
    throw new Error(`${edit.type} returned status ${response.statusCode}: ${response.body}`);
  }
}

export async function fetchRecord(client, recordId) {
  const response = await client.get(`/records/${recordId}`);
  return response.json();
}

/** Returns the id of the new item. */
export async function addItemFixture(client, recordId, scope, fields, itemId = randomUUID()) {
  await applyEdit(client, recordId, { type: 'createItem', scope, itemId, fields });
  return itemId;
}

export async function updateItemFixture(client, recordId, scope, itemId, fields) {
  const { lists } = await fetchRecord(client, recordId);
  const baseFields = lists[scope].items.find((item) => item.id === itemId).fields;
  await applyEdit(client, recordId, { type: 'updateItem', scope, itemId, fields, baseFields });
}

export async function deleteItemFixture(client, recordId, scope, itemId) {
  const { lists } = await fetchRecord(client, recordId);
  const baseFields = lists[scope].items.find((item) => item.id === itemId).fields;
  await applyEdit(client, recordId, { type: 'deleteItem', scope, itemId, baseFields });
}

export async function updateFormFixture(client, recordId, scope, fields) {
  const { forms } = await fetchRecord(client, recordId);
  const baseFields = forms[scope]?.fields ?? {};
  await applyEdit(client, recordId, { type: 'updateForm', scope, fields, baseFields });
}
