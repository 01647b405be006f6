import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../test/createTestServer';
import { fetchRecord } from '../../test/recordFixtures';
import { ACCESS_EXPECTATIONS, EDIT_EXPECTATIONS } from '../../test/routes/accessExpectations';
import { ACCOUNT_REQUESTS } from '../../test/routes/accountRequests';
import { CALLER_NAMES, createCallersFixture } from '../../test/routes/circleFixtures';
import { createValidRequest, listRoutes, sendRouteRequest } from '../../test/routes/routeRequests';
import { subscriptions } from '../features/billing/tables';

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /health/handoff',
  'GET /ready',
  'GET /openapi.json',
  'GET /open/*',
  'HEAD /open/*',
  'POST /auth/start',
  'POST /auth/verify',
  'POST /auth/mfa/code',
  'POST /auth/mfa/verify',
  'POST /auth/passkey-options',
  'POST /auth/resets',
];
/** These authenticate by a socket message or the store's signature, and have their own tests. */
const SELF_AUTHENTICATED_ROUTES = ['GET /push', 'POST /billing/app-store-notifications'];
const ENROLMENT_ROUTES = [
  'GET /me',
  'PATCH /me',
  'POST /me/addresses/:kind/code',
  'PUT /me/addresses/:kind',
  'POST /me/passkeys/options',
  'POST /me/passkeys',
  'POST /auth/mfa/enrol',
  'POST /auth/sign-out',
];

const server = await createTestServer();
const callers = await createCallersFixture(server);
const routes = listRoutes(server).filter((route) => !SELF_AUTHENTICATED_ROUTES.includes(route));
const sessionRoutes = routes.filter((route) => !PUBLIC_ROUTES.includes(route));
const dataRoutes = sessionRoutes.filter((route) => !ENROLMENT_ROUTES.includes(route));
const recordRoutes = routes.filter((route) => !(route in ACCOUNT_REQUESTS));

function createRequest(route) {
  return createValidRequest(server, callers, route);
}

/** Returns `allowed` or the error code. */
async function getOutcome(request) {
  const response = await sendRouteRequest(request);
  return response.statusCode < 300 ? 'allowed' : response.json().code;
}

it.each(sessionRoutes)('%s returns 401 with no token', async (route) => {
  const response = await sendRouteRequest({ route, client: server.createClient() });

  expect(response.statusCode).toBe(401);
});

it.each(dataRoutes)('%s returns 403 before enrolment', async (route) => {
  const response = await sendRouteRequest({ route, client: callers.unenrolled });

  expect([response.statusCode, response.json().code]).toEqual([403, 'mfa_enrolment_required']);
});

it.each(recordRoutes)('%s admits only the expected callers', async (route) => {
  const outcomes = {};
  let request;

  for (const name of CALLER_NAMES) {
    request ??= await createRequest(route);
    outcomes[name] = await getOutcome({ ...request, client: callers[name] });
    if (outcomes[name] === 'allowed' && !route.startsWith('GET')) {
      // The request changed the record, so the next caller needs a new one.
      request = undefined;
    }
  }

  expect(outcomes).toEqual(ACCESS_EXPECTATIONS[route]);
});

it.each(['stranger', 'invited', 'revoked', 'expired'])('lists no record for %s', async (name) => {
  const { recordId } = await createRequest('GET /records/:recordId');

  const response = await callers[name].get('/records');

  expect(response.json().records).not.toContainEqual({ id: recordId });
});

describe('an id from another record of the same circle', () => {
  const pathCases = recordRoutes
    .filter((route) => route.includes(':recordId'))
    .flatMap((route) =>
      [...route.matchAll(/:(?!recordId)(\w+Id)/g)].map(([, name]) => [route, 'params', name])
    );
  const cases = [
    ...pathCases,
    ['POST /records/:recordId/drills', 'body', 'memberId'],
    ['POST /records/:recordId/reminders', 'body', 'linkedId'],
    ['GET /records/:recordId/audit/events', 'query', 'cursor'],
  ];
  // Deleting a missing item or reminder succeeds, because a phone may queue that edit offline.
  const isQueuedDeletion = ([route]) => /^DELETE .*:(itemId|reminderId)$/.test(route);

  async function createMixedRequest(route, part, name) {
    const request = await createRequest(route);
    const otherRequest = await createRequest(route);
    request[part][name] = otherRequest[part][name];
    return { request, otherRecordId: otherRequest.recordId };
  }

  it.each(cases.filter((entry) => !isQueuedDeletion(entry)))(
    'is refused by %s as %s.%s',
    async (route, part, name) => {
      const { request } = await createMixedRequest(route, part, name);

      const outcome = await getOutcome(request);

      expect(outcome).toMatch(
        /not_found$|^id_already_used$|^drill_successor_required$|^validation_failed$/
      );
    }
  );

  it.each(cases.filter(isQueuedDeletion))('is not deleted by %s', async (route, part, name) => {
    const { request, otherRecordId } = await createMixedRequest(route, part, name);
    const expectedRecord = await fetchRecord(callers.owner, otherRecordId);

    await sendRouteRequest(request);

    expect(await fetchRecord(callers.owner, otherRecordId)).toEqual(expectedRecord);
  });

  it('has no history', async () => {
    const { request } = await createMixedRequest(
      'GET /records/:recordId/history',
      'query',
      'itemId'
    );

    const response = await sendRouteRequest(request);

    expect(response.json().versions).toEqual([]);
  });
});

it.each(['DELETE /me/sessions/:id', 'DELETE /me/passkeys/:id'])(
  '%s refuses an id from another account',
  async (route) => {
    const request = await createRequest(route);

    const outcome = await getOutcome({ ...request, client: callers.stranger });

    expect(outcome).toBe('not_found');
  }
);

describe('on a lapsed plan', () => {
  const editRoutes = ['POST /records', ...Object.keys(EDIT_EXPECTATIONS)];

  async function createLapsedRequest(route) {
    const request = await createRequest(route);
    await server.database.update(subscriptions).set({ status: 'lapsed' });
    return request;
  }

  it.each(editRoutes)('%s returns 402', async (route) => {
    const response = await sendRouteRequest(await createLapsedRequest(route));

    expect([response.statusCode, response.json().code]).toEqual([402, 'plan_lapsed']);
  });

  it.each(routes.filter((route) => !editRoutes.includes(route)))('%s succeeds', async (route) => {
    const outcome = await getOutcome(await createLapsedRequest(route));

    expect(outcome).toBe('allowed');
  });
});
