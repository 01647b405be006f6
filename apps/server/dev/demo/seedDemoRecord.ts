import { randomUUID } from 'node:crypto';
import { getCalendarDate } from '@kinrelay/shared/common/dates';
import { buildDemoRecord, DEMO_SENSITIVE_VALUES } from '@kinrelay/shared/dev/demoRecord';
import { encryptField } from '@kinrelay/shared/keys/fieldEncryption';
import { generateRecordKey, wrapRecordKey, type RecordKey } from '@kinrelay/shared/keys/recordKey';
import type { FieldValues, GroupRow } from '@kinrelay/shared/records/fieldDeclarations';
import { getItemEditRequest, type ItemEdit } from '@kinrelay/shared/records/itemEdits';
import { FORM_SCOPES, LIST_SCOPES, type RecordScope } from '@kinrelay/shared/records/scopes';
import type { DemoUser } from './createDemoUser';

const TIME_ZONE = 'America/Chicago';

/** Returns `fields` with the demo's sensitive values of that item encrypted into it. */
function addSensitiveValues(
  recordKey: RecordKey,
  scope: RecordScope,
  fields: FieldValues,
  item?: { id: string; index: number }
): FieldValues {
  const completeFields = structuredClone(fields);
  const sensitiveValues = DEMO_SENSITIVE_VALUES.filter(
    (value) => value.scope === scope && value.itemIndex === item?.index
  );
  for (const { group, fieldKey, plaintext } of sensitiveValues) {
    const row =
      group && (completeFields[group.key] as GroupRow[]).find(({ id }) => id === group.rowId);
    const target = row ?? completeFields;
    target[fieldKey] = encryptField(plaintext, recordKey, {
      scope,
      rowId: row?.id ?? item?.id ?? null,
      fieldKey,
    });
  }
  return completeFields;
}

function buildDemoEdits(recordKey: RecordKey, today: string): ItemEdit[] {
  const { forms, lists } = buildDemoRecord(today);
  const formEdits = FORM_SCOPES.map((scope): ItemEdit => ({
    type: 'updateForm',
    scope,
    fields: addSensitiveValues(recordKey, scope, forms[scope]),
    baseFields: {},
  }));
  const listEdits = LIST_SCOPES.flatMap((scope) =>
    lists[scope].map((fields, index): ItemEdit => {
      const id = randomUUID();
      return {
        type: 'createItem',
        scope,
        itemId: id,
        fields: addSensitiveValues(recordKey, scope, fields, { id, index }),
      };
    })
  );
  return [...formEdits, ...listEdits];
}

export async function buildKeyDelivery(
  recordKey: RecordKey,
  { publicKey }: DemoUser
): Promise<object> {
  return {
    keyVersion: recordKey.keyVersion,
    publicKey,
    wrappedKey: await wrapRecordKey(recordKey, publicKey),
    isConfirmed: false,
  };
}

/** Creates and fills the record through the API, as the owner's phone would. */
export async function seedDemoRecord(owner: DemoUser, now: Date): Promise<RecordKey> {
  const recordId = randomUUID();
  const recordKey = generateRecordKey({ recordId, keyVersion: 1 });
  await owner.sendRequest({
    method: 'POST',
    url: '/records',
    data: { id: recordId, name: 'Daniel Alvarez', timeZone: TIME_ZONE },
  });
  await owner.sendRequest({
    method: 'POST',
    url: `/records/${recordId}/key`,
    data: await buildKeyDelivery(recordKey, owner),
  });
  for (const edit of buildDemoEdits(recordKey, getCalendarDate(now, TIME_ZONE))) {
    await owner.sendRequest(getItemEditRequest(recordId, edit));
  }
  return recordKey;
}
