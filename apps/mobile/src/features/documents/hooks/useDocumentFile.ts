import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadDocumentFile, type DocumentFile } from '../store/documentCache';

/** `data` is the file's URI. A failed download is repeated on reconnection. */
export function useDocumentFile(file: DocumentFile | null): UseQueryResult<string> {
  return useQuery({
    queryKey: ['documentFile', file?.path],
    queryFn: file ? () => loadDocumentFile(file) : skipToken,
    // A file never changes, but it can be removed once no screen shows it.
    staleTime: Infinity,
    gcTime: 0,
  });
}
