import { AxiosError } from 'axios';

export function buildErrorResponse(status, code, details = {}) {
  return { status, data: { code, message: code, details } };
}

/** An axios adapter. A request with no registered response fails as a network error. */
export class FakeApi {
  responses = new Map();
  requests = [];

  /** `route` is like `'GET /me'`. `response` is `{ status, data, headers }` or a function of the request. */
  setResponse(route, response = {}) {
    this.responses.set(route, response);
  }

  getRequests(route) {
    return this.requests.filter((request) => request.route === route);
  }

  handleRequest = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, headers: config.headers };
    this.requests.push(request);

    const registered = this.responses.get(route);
    if (!registered) {
      throw new AxiosError(`No response is registered for "${route}"`, 'ERR_NETWORK', config);
    }
    const overrides = typeof registered === 'function' ? await registered(request) : registered;
    const response = { status: 200, data: {}, headers: {}, config, ...overrides };
    if (!config.validateStatus(response.status)) {
      throw new AxiosError(`Status ${response.status}`, 'ERR_BAD_RESPONSE', config, null, response);
    }
    return response;
  };
}
