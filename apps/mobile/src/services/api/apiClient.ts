import axios, { isCancel, type AxiosError } from 'axios';
import { getServices } from '../Services';
import { ApiError, createNetworkError } from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;

let sessionToken: string | null = null;
let sessionInvalidListener: (() => void) | undefined;

export function getSessionToken(): string | null {
  return sessionToken;
}

export function setSessionToken(token: string | null): void {
  sessionToken = token;
}

/** `listener` runs when the server refuses the current token. */
export function setSessionInvalidListener(listener: () => void): void {
  sessionInvalidListener = listener;
}

export function getAuthorizationHeaders(): Record<string, string> {
  return sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
}

function throwApiError(error: AxiosError): never {
  const { response } = error;
  if (!response) {
    throw isCancel(error) ? error : createNetworkError(error);
  }
  const apiError = new ApiError(response.status, response.data);
  const isCurrentSession = response.config.headers.Authorization === `Bearer ${sessionToken}`;
  if (apiError.code === 'session_invalid' && isCurrentSession) {
    sessionInvalidListener?.();
  }
  throw apiError;
}

/** Rejects with an `ApiError`, or with axios's `CanceledError` after an abort. */
export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

apiClient.interceptors.request.use((config) => {
  config.baseURL = getServices().apiUrl;
  config.headers.set(getAuthorizationHeaders());
  // axios labels a POST with no body as a form, which the server refuses.
  if (config.method === 'post' || config.method === 'put') {
    config.data ??= {};
  }
  return config;
});
apiClient.interceptors.response.use(undefined, throwApiError);
