import { RECORD_SCOPES } from '@kinrelay/shared/records/scopes';
import { PDF_CONTENT } from '../documentFixtures';
import { ACCESS_EXPECTATIONS } from './accessExpectations';
import { ACCOUNT_REQUESTS, createSubscriberFixture } from './accountRequests';
import { CALLER_NAMES, createCircleFixture } from './circleFixtures';
import { CIRCLE_REQUESTS } from './circleRequests';
import { CONTENT_REQUESTS } from './contentRequests';
import { EXPORT_REQUESTS } from './exportRequests';

const RECORD_REQUESTS = { ...CONTENT_REQUESTS, ...EXPORT_REQUESTS, ...CIRCLE_REQUESTS };

/** Lists every route as `<method> <path pattern>`. */
export function listRoutes(server) {
  return server.app.routeTable.map(({ method, url }) => `${method} ${url}`);
}

/** Creates the rows that `route` needs, and returns a request that its `client` may send. */
export async function createValidRequest(server, callers, route) {
  if (route in ACCOUNT_REQUESTS) {
    const user = await createSubscriberFixture(server);
    return { route, client: user, ...(await ACCOUNT_REQUESTS[route](user, server)) };
  }
  const expectation = ACCESS_EXPECTATIONS[route];
  if (!expectation || !RECORD_REQUESTS[route]) {
    throw new Error(`route "${route}" needs a request and an expectation in test/routes`);
  }

  const scope = RECORD_SCOPES.find((name) => route.split('/').includes(name)) ?? 'medications';
  const circle = await createCircleFixture(server, callers, scope);
  const request = await RECORD_REQUESTS[route](circle);
  const recordParams = route.includes(':recordId') ? { recordId: circle.recordId } : {};
  return {
    ...request,
    route,
    client: callers[CALLER_NAMES.findLast((name) => expectation[name] === 'allowed')],
    recordId: circle.recordId,
    params: { ...recordParams, ...request?.params },
  };
}

/** Inserts `params` and `query` into the URL unescaped. `json` replaces the serialized `body`. */
export function sendRouteRequest(request) {
  const {
    route,
    client,
    params,
    query = {},
    headers,
    json = JSON.stringify(request.body),
  } = request;
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(/:(\w+)|\*/g, (_match, name = '*') => params?.[name]);
  const queryPairs = Object.entries(query).map((pair) => pair.join('='));
  const url = `${path}?${queryPairs.join('&')}`;

  if (route === 'POST /documents') {
    const form = new FormData();
    form.append('metadata', json);
    form.append('file', new Blob([PDF_CONTENT]), 'upload');
    return client.sendRequest(method, url, form, headers);
  }
  const contentType = json === undefined ? {} : { 'content-type': 'application/json' };
  return client.sendRequest(method, url, json, { ...contentType, ...headers });
}
