import { randomUUID } from 'node:crypto';
import { FORM_SCOPES } from '@kinrelay/shared/records/scopes';
import { buildReminderFields } from '@kinrelay/shared/test/reminderBuilders';
import { eq } from 'drizzle-orm';
import { scanPendingDocuments } from '../../src/features/documents/scanPendingDocuments';
import { members } from '../../src/features/members/tables';
import { createTestImage, PDF_CONTENT, uploadDocumentFixture } from '../documentFixtures';
import { addItemFixture } from '../recordFixtures';
import { addReminderFixture } from '../reminderFixtures';

const FORM_FIELDS = {
  identity: { preferredName: 'Danny', dob: '2009-03-01', diagnosis: 'Epilepsy' },
  safety: { elopement: true, supervision: 'line_of_sight', notes: 'Heads for water.' },
};

const ITEM_FIELDS = {
  allergies: { substance: 'Penicillin', severity: 'severe' },
  medications: {
    name: 'Prednisone',
    kind: 'tapering',
    taperSteps: [{ id: randomUUID(), startsOn: '2027-03-01', endsOn: '2027-03-07', dose: '20 mg' }],
    refillDue: '2027-03-14',
  },
  protocols: { kind: 'seizure', steps: 'Time the seizure.' },
  contacts: { kind: 'pharmacy', name: 'Lakeview Pharmacy', phone: '(555) 010-4477' },
  coverage: { kind: 'medicaid', recertDue: '2027-09-01' },
};

function buildFormRequests(scope) {
  const fields = FORM_FIELDS[scope] ?? { isNotApplicable: true };
  return { [`PATCH /records/:recordId/${scope}`]: () => ({ body: { fields, baseFields: {} } }) };
}

async function addItem({ owner, recordId, scope }) {
  return { itemId: await addItemFixture(owner, recordId, scope, ITEM_FIELDS[scope]) };
}

function buildListRequests([scope, fields]) {
  const path = `/records/:recordId/${scope}`;
  return {
    [`POST ${path}`]: () => ({ body: { id: randomUUID(), fields } }),
    [`PUT ${path}/none-known`]: () => ({ body: { isNoneKnown: true } }),
    [`PATCH ${path}/:itemId`]: async (circle) => ({
      params: await addItem(circle),
      body: { fields, baseFields: fields },
    }),
    [`DELETE ${path}/:itemId`]: async (circle) => ({
      params: await addItem(circle),
      body: { baseFields: fields },
    }),
  };
}

function buildDocumentFields({ scope }) {
  return { title: 'Label', category: 'medical', sectionKey: scope, expiresOn: '2028-01-31' };
}

async function createDocumentRequest(circle, content = PDF_CONTENT) {
  const id = await uploadDocumentFixture(circle.owner, circle.recordId, {
    ...buildDocumentFields(circle),
    content,
  });
  await scanPendingDocuments(circle.server.dependencies);
  return { params: { id } };
}

async function createImageRequest(circle) {
  return createDocumentRequest(circle, await createTestImage().jpeg().toBuffer());
}

async function createReminderRequest({ owner, recordId, scope }, body) {
  return { params: { reminderId: await addReminderFixture(owner, recordId, { scope }) }, body };
}

/** Valid requests to the routes of forms, lists, documents and reminders, given a circle. */
export const CONTENT_REQUESTS = {
  ...Object.assign({}, ...FORM_SCOPES.map(buildFormRequests)),
  ...Object.assign({}, ...Object.entries(ITEM_FIELDS).map(buildListRequests)),
  'GET /records/:recordId': () => ({}),
  'DELETE /records/:recordId': async ({ server, recordId }) => {
    await server.database.delete(members).where(eq(members.recordId, recordId));
  },
  'GET /records/:recordId/history': async (circle) => ({
    query: { scope: circle.scope, cursor: 1_000_000, ...(await addItem(circle)) },
  }),
  'POST /documents': (circle) => ({
    body: {
      ...buildDocumentFields(circle),
      id: randomUUID(),
      recordId: circle.recordId,
      fileName: 'Label.pdf',
      isPhoto: false,
    },
  }),
  'GET /documents/:id/file': createDocumentRequest,
  'GET /documents/:id/preview': createImageRequest,
  'GET /documents/:id/thumbnail': createImageRequest,
  'DELETE /documents/:id': createDocumentRequest,
  'PATCH /documents/:id': async (circle) => ({
    ...(await createDocumentRequest(circle)),
    body: { fields: buildDocumentFields(circle), baseFields: buildDocumentFields(circle) },
  }),
  'POST /records/:recordId/reminders': async (circle) => ({
    body: buildReminderFields({
      id: randomUUID(),
      scope: circle.scope,
      linkedId: (await addItem(circle)).itemId,
    }),
  }),
  'PATCH /records/:recordId/reminders/:reminderId': (circle) => {
    const fields = buildReminderFields({ scope: circle.scope });
    return createReminderRequest(circle, { fields, baseFields: fields });
  },
  'POST /records/:recordId/reminders/:reminderId/complete': (circle) =>
    createReminderRequest(circle, { dueOn: '2027-03-14', nextDueOn: '2027-04-14' }),
  'POST /records/:recordId/reminders/:reminderId/reopen': (circle) =>
    createReminderRequest(circle, { dueOn: '2027-03-14' }),
  'DELETE /records/:recordId/reminders/:reminderId': createReminderRequest,
};
