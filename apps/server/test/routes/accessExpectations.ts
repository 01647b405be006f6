import { FORM_SCOPES, LIST_SCOPES } from '@kinrelay/shared/records/scopes';

const RECORD = '/records/:recordId';
const SUCCESSOR = `${RECORD}/successors/:memberId`;
const PLAN = `${RECORD}/staff-plans/:planId`;
const MEMBERS = ['viewer', 'contributor', 'otherScopeContributor', 'unreleased', 'released'];
const NON_MEMBERS = ['stranger', 'invited', 'revoked', 'expired'];

function mapCallers(callerNames, outcome) {
  return Object.fromEntries(callerNames.map((name) => [name, outcome]));
}

/** Maps every caller to `allowed` or an error code. `errorCodes` replaces the usual codes. */
function allowOnly(callerNames, errorCodes = {}) {
  return {
    ...mapCallers(['owner', ...MEMBERS], 'access_denied'),
    ...mapCallers(NON_MEMBERS, 'record_not_found'),
    unenrolled: 'mfa_enrolment_required',
    ...errorCodes,
    ...mapCallers(callerNames, 'allowed'),
  };
}

function mapEnrolledCallers(errorCode) {
  return mapCallers(['owner', ...MEMBERS, ...NON_MEMBERS], errorCode);
}

const OWNER = allowOnly(['owner']);
const CIRCLE = allowOnly(['owner', ...MEMBERS]);
const SCOPE_WRITERS = allowOnly(['owner', 'contributor']);
const SCOPE_READERS = allowOnly(['owner', 'contributor', 'viewer', 'released']);
const WHOLE_RECORD_READERS = allowOnly(['owner', 'released']);
const GRANT_HOLDERS = { ...CIRCLE, unreleased: 'access_denied' };
const REMINDER_COMPLETERS = allowOnly(['owner', 'contributor', 'released']);
const INVITEE = allowOnly(['invited'], mapEnrolledCallers('invitation_not_found'));
const RESET_NOT_FOUND = mapEnrolledCallers('reset_not_found');

/** The request or drill is the unreleased successor's, and the other successor cannot see it. */
const UNRELEASED_SUCCESSOR = allowOnly(['unreleased'], { released: 'not_found' });

/** The staff plan is assigned to the viewer. */
const PLAN_NOT_FOUND = mapCallers(
  ['contributor', 'otherScopeContributor', 'unreleased'],
  'staff_plan_not_found'
);
const PLAN_READERS = allowOnly(['owner', 'viewer', 'released'], PLAN_NOT_FOUND);

const ITEM_EDIT_ROUTES = [
  ...FORM_SCOPES.map((scope) => `PATCH ${RECORD}/${scope}`),
  ...LIST_SCOPES.flatMap((scope) => [
    `POST ${RECORD}/${scope}`,
    `PUT ${RECORD}/${scope}/none-known`,
    `PATCH ${RECORD}/${scope}/:itemId`,
    `DELETE ${RECORD}/${scope}/:itemId`,
  ]),
];

/** The routes that a lapsed plan refuses. */
export const EDIT_EXPECTATIONS = {
  ...Object.fromEntries(ITEM_EDIT_ROUTES.map((route) => [route, SCOPE_WRITERS])),
  'POST /documents': SCOPE_WRITERS,
  'PATCH /documents/:id': SCOPE_WRITERS,
  [`POST ${RECORD}/reminders`]: SCOPE_WRITERS,
  [`PATCH ${RECORD}/reminders/:reminderId`]: SCOPE_WRITERS,
  [`POST ${RECORD}/review`]: OWNER,
  [`POST ${RECORD}/members`]: OWNER,
  [`PUT ${RECORD}/members/:memberId`]: OWNER,
  [`POST ${RECORD}/members/:memberId/resend`]: OWNER,
  [`POST ${SUCCESSOR}/rules`]: OWNER,
  [`POST ${RECORD}/drills`]: OWNER,
  [`PUT ${PLAN}`]: OWNER,
  [`PUT ${PLAN}/assignments/:memberId`]: OWNER,
  [`POST ${PLAN}/notes`]: allowOnly(['owner', 'viewer'], PLAN_NOT_FOUND),
};

/** Who may use each route that concerns a record. Written from the product's rules, not its code. */
export const ACCESS_EXPECTATIONS = {
  ...EDIT_EXPECTATIONS,
  [`GET ${RECORD}`]: CIRCLE,
  // Only a record with no members can be deleted.
  [`DELETE ${RECORD}`]: allowOnly(['owner'], mapCallers(MEMBERS, 'record_not_found')),
  [`GET ${RECORD}/history`]: SCOPE_READERS,
  'GET /documents/:id/file': SCOPE_READERS,
  'GET /documents/:id/preview': SCOPE_READERS,
  'GET /documents/:id/thumbnail': SCOPE_READERS,
  'DELETE /documents/:id': SCOPE_WRITERS,
  [`POST ${RECORD}/reminders/:reminderId/complete`]: REMINDER_COMPLETERS,
  [`POST ${RECORD}/reminders/:reminderId/reopen`]: REMINDER_COMPLETERS,
  [`DELETE ${RECORD}/reminders/:reminderId`]: SCOPE_WRITERS,

  [`GET ${RECORD}/emergency-sheet/pdf`]: GRANT_HOLDERS,
  [`GET ${RECORD}/emergency-sheet/last-print`]: OWNER,
  [`DELETE ${RECORD}/emergency-sheet/last-print`]: OWNER,
  [`GET ${RECORD}/letter/pdf`]: GRANT_HOLDERS,
  [`GET ${RECORD}/archive`]: WHOLE_RECORD_READERS,
  [`GET ${RECORD}/audit/events`]: WHOLE_RECORD_READERS,
  [`GET ${RECORD}/audit/actors`]: WHOLE_RECORD_READERS,
  [`GET ${RECORD}/audit/export`]: WHOLE_RECORD_READERS,

  [`GET ${PLAN}/pdf`]: PLAN_READERS,
  [`GET ${PLAN}/notes`]: PLAN_READERS,
  [`PUT ${PLAN}/acknowledgement`]: allowOnly(['viewer'], PLAN_NOT_FOUND),
  [`DELETE ${PLAN}`]: OWNER,
  [`DELETE ${PLAN}/assignments/:memberId`]: OWNER,

  'POST /invitations/:invitationId/accept': INVITEE,
  'POST /invitations/:invitationId/decline': INVITEE,
  [`DELETE ${RECORD}/members/:memberId`]: OWNER,
  [`DELETE ${RECORD}/membership`]: allowOnly(MEMBERS),
  [`POST ${RECORD}/membership/challenge`]: allowOnly(['unreleased', 'released']),
  [`POST ${RECORD}/membership/confirm`]: allowOnly(['unreleased'], {
    released: 'key_proof_invalid',
  }),
  [`POST ${RECORD}/key`]: OWNER,
  [`PUT ${RECORD}/key/copies/:userId`]: allowOnly(['owner'], { released: 'record_key_not_held' }),
  'POST /auth/resets/:id/cancel': allowOnly(['owner', 'unreleased', 'released'], RESET_NOT_FOUND),
  'POST /auth/resets/:id/approve': allowOnly(['unreleased', 'released'], RESET_NOT_FOUND),

  [`DELETE ${SUCCESSOR}/rules/:trigger`]: OWNER,
  [`PUT ${SUCCESSOR}/deny-by-default`]: OWNER,
  [`POST ${SUCCESSOR}/test`]: OWNER,
  [`POST ${SUCCESSOR}/end-access`]: OWNER,
  [`POST ${RECORD}/emergency-requests`]: allowOnly(['unreleased'], {
    released: 'successor_already_released',
  }),
  [`POST ${RECORD}/emergency-requests/:requestId/approve`]: OWNER,
  [`POST ${RECORD}/emergency-requests/:requestId/deny`]: OWNER,
  [`POST ${RECORD}/emergency-requests/:requestId/cancel`]: UNRELEASED_SUCCESSOR,
  [`PUT ${SUCCESSOR}/transfer-permission`]: OWNER,
  [`DELETE ${SUCCESSOR}/ownership-claim`]: OWNER,
  [`POST ${RECORD}/ownership-claim`]: allowOnly(['released'], {
    unreleased: 'successor_not_released',
  }),
  [`DELETE ${RECORD}/ownership-claim`]: allowOnly(['released'], {
    unreleased: 'transfer_not_claimed',
  }),
  [`GET ${RECORD}/drills`]: CIRCLE,
  [`POST ${RECORD}/drills/:drillId/preview`]: UNRELEASED_SUCCESSOR,
  [`POST ${RECORD}/drills/:drillId/result`]: UNRELEASED_SUCCESSOR,
};
