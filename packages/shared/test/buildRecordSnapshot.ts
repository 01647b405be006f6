import { GRANTS } from '../src/members/grants';
import { buildHandoffState } from './handoffBuilders';
import { buildRecordKeyState } from './keyBuilders';

const TIMESTAMP = '2027-03-01T12:00:00.000Z';

let idCounter = 0;

export function buildId() {
  idCounter += 1;
  return `00000000-0000-4000-8000-${String(idCounter).padStart(12, '0')}`;
}

/** Builds the owner's permissions. */
export function buildPermissions(overrides = {}) {
  return {
    role: 'owner',
    memberId: null,
    isReleased: false,
    grants: [...GRANTS],
    canReadSensitive: true,
    endsAt: null,
    isPlanLapsed: false,
    ...overrides,
  };
}

/** Builds the permissions of a viewer with no grants. */
export function buildMemberPermissions(overrides = {}) {
  return buildPermissions({
    role: 'viewer',
    memberId: buildId(),
    grants: [],
    canReadSensitive: false,
    ...overrides,
  });
}

export function buildForm(fields) {
  return { fields, updatedAt: TIMESTAMP, updatedByName: 'Maria Alvarez' };
}

export function buildList(...fieldsOfItems) {
  return {
    items: fieldsOfItems.map((fields) => ({ id: buildId(), ...buildForm(fields) })),
    isNoneKnown: false,
  };
}

/** Builds a new, empty record as its owner sees it. `forms` and `lists` are merged by scope. */
export function buildRecordSnapshot({ forms = {}, lists = {}, ...overrides } = {}) {
  return {
    id: buildId(),
    name: 'Daniel Alvarez',
    timeZone: 'America/Chicago',
    ownerId: buildId(),
    ownerName: 'Maria Alvarez',
    photoDocId: null,
    badge: false,
    revision: 1,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    reviewedAt: null,
    permissions: buildPermissions(),
    forms: {
      identity: buildForm({ name: 'Daniel Alvarez', timeZone: 'America/Chicago' }),
      ...forms,
    },
    lists: {
      allergies: buildList(),
      medications: buildList(),
      protocols: buildList(),
      contacts: buildList(),
      coverage: buildList(),
      ...lists,
    },
    documents: [],
    reminders: [],
    members: [],
    handoff: buildHandoffState(),
    recordKey: buildRecordKeyState(),
    staffPlans: [],
    ...overrides,
  };
}
