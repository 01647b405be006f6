import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTestServer } from '../../test/createTestServer';
import { createCallersFixture } from '../../test/routes/circleFixtures';
import { listMutations } from '../../test/routes/mutations';
import { createValidRequest, listRoutes, sendRouteRequest } from '../../test/routes/routeRequests';

const SEED = 20270301;
/** The fraction of each route's mutations that is sent. With 1, the file takes about 2 minutes. */
const SAMPLE_FRACTION = 0.04;
/** A range whose start is after its end is reported on the end. */
const RANGE_END_PATTERN = /(endsOn|nextDueOn|toDate)$/;

const server = await createTestServer();
const callers = await createCallersFixture(server);
const routes = listRoutes(server);

function sampleMutations(route, mutations) {
  const length = Math.ceil(mutations.length * SAMPLE_FRACTION);
  const subsets = fc.shuffledSubarray(mutations, { minLength: length, maxLength: length });
  return fc.sample(subsets, { seed: SEED + routes.indexOf(route), numRuns: 1, unbiased: true })[0];
}

/** An accepted change is followed by a read of its record, which is reported as a result too. */
async function sendMutations(route) {
  const results = [];
  let request = await createValidRequest(server, callers, route);
  for (const { apply, value, ...mutation } of sampleMutations(route, listMutations(request))) {
    const input = { ...mutation, value: value?.slice(0, 80) };
    const response = await sendRouteRequest(apply(request));
    const { statusCode } = response;
    const hasErrorBody = statusCode >= 400 && response.body !== '';
    results.push({ ...input, statusCode, error: hasErrorBody ? response.json() : undefined });

    if (statusCode < 300 && !route.startsWith('GET')) {
      if (request.recordId) {
        const snapshotResponse = await callers.owner.get(`/records/${request.recordId}`);
        results.push({ ...input, statusCode: snapshotResponse.statusCode });
      }
      request = await createValidRequest(server, callers, route);
    }
  }
  return results;
}

function isServerError({ statusCode }) {
  return statusCode >= 500;
}

/** Any other code, such as `code_expired`, names its cause by itself. */
function isFieldUnnamed({ field, error }) {
  if (error?.code === 'validation_failed') {
    return !error.details.field.startsWith(field) && !RANGE_END_PATTERN.test(error.details.field);
  }
  return error?.code === 'request_malformed';
}

it.each(routes)('%s returns no 500 for malformed input, and names a bad field', async (route) => {
  const results = await sendMutations(route);

  expect(results.filter(isServerError)).toEqual([]);
  expect(results.filter((result) => result.isParseable && isFieldUnnamed(result))).toEqual([]);
});
