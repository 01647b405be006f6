import { getServices } from '../Services';
import { getAuthorizationHeaders } from './apiClient';
import { ApiError, createNetworkError } from './ApiError';

/** Streams `GET <apiPath>` to `path` in the file cache and returns the file's URI. */
export async function downloadApiFile(apiPath: string, path: string): Promise<string> {
  const { apiUrl, fileCache } = getServices();
  const { statusCode, errorBody } = await fileCache
    .downloadFile({ url: apiUrl + apiPath, headers: getAuthorizationHeaders(), path })
    .catch((error: Error) => {
      throw createNetworkError(error);
    });
  const uri = await fileCache.getFileUri(path);
  if (statusCode !== 200 || !uri) {
    throw new ApiError(statusCode, errorBody?.startsWith('{') ? JSON.parse(errorBody) : null);
  }
  return uri;
}
