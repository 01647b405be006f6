import { CONDITION_TIMEOUT_MS } from './waitUntil';

/** Has the input and result of Fastify's `inject`, so that the fixtures work over a socket. */
export async function sendHttpRequest(origin, { method, url, payload, headers }) {
  const isJson = payload !== undefined && !(payload instanceof FormData);
  const response = await fetch(origin + url, {
    method,
    headers: { ...headers, ...(isJson && { 'content-type': 'application/json' }) },
    body: isJson ? JSON.stringify(payload) : payload,
    signal: AbortSignal.timeout(CONDITION_TIMEOUT_MS),
  });
  const rawPayload = Buffer.from(await response.arrayBuffer());
  const body = rawPayload.toString();
  return { statusCode: response.status, rawPayload, body, json: () => JSON.parse(body) };
}
