import { randomUUID } from 'node:crypto';

/** Each request gets a new `Idempotency-Key` unless `headers` has one. */
export function createApiClient(app, token) {
  const authorization = token ? { authorization: `Bearer ${token}` } : {};
  const sendRequest = (method, url, payload, headers) =>
    app.inject({
      method,
      url,
      payload,
      headers: { 'idempotency-key': randomUUID(), ...authorization, ...headers },
    });
  return {
    sendRequest,
    get: (url, headers) => sendRequest('GET', url, undefined, headers),
    post: (url, payload, headers) => sendRequest('POST', url, payload, headers),
    put: (url, payload, headers) => sendRequest('PUT', url, payload, headers),
    patch: (url, payload, headers) => sendRequest('PATCH', url, payload, headers),
    delete: (url, payload, headers) => sendRequest('DELETE', url, payload, headers),
  };
}
