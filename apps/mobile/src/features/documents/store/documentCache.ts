import {
  DOCUMENT_VARIANTS,
  type DocumentVariant,
  type VaultDocument,
} from '@kinrelay/shared/documents/documentSchemas';
import { sanitizeFileName } from '@kinrelay/shared/documents/fileNames';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { downloadDocument } from '@/services/api/endpoints/documents';
import { getRecordFilesDirectory } from '@/services/fileCache/cachePaths';
import { getServices } from '@/services/Services';
import { createPersistedUserStore, createUserStore } from '@/store/createStores';

export interface DocumentFile {
  documentId: string;
  variant: DocumentVariant;
  /** The file's path in the file cache. */
  path: string;
}

/** What the user wants on this phone. A record's id stands for all its documents, future ones too. */
export const useKeptIdsStore = createPersistedUserStore<{ keptIds: string[] }>('keptDocuments', {
  keptIds: [],
});

/** The document on screen. Its files stay until it closes, even when it is no longer kept. */
export const useOpenDocumentStore = createUserStore<{ documentId: string | null }>({
  documentId: null,
});

/** The documents whose files have been found on disk, by record. */
export const useCachedDocumentsStore = createUserStore<Record<string, string[] | undefined>>({});

const loadByPath = new Map<string, Promise<string>>();

/** `id` is that of a document or a record. */
export function setKeptOnPhone(id: string, isKept: boolean): void {
  const otherIds = useKeptIdsStore.getState().keptIds.filter((keptId) => keptId !== id);
  useKeptIdsStore.setState({ keptIds: isKept ? [...otherIds, id] : otherIds });
}

export function listKeptDocuments(record: RecordSnapshot): VaultDocument[] {
  const keptIds = new Set([
    ...useKeptIdsStore.getState().keptIds,
    useOpenDocumentStore.getState().documentId,
  ]);
  return record.documents.filter(
    ({ id, scanState }) => scanState === 'clean' && (keptIds.has(record.id) || keptIds.has(id))
  );
}

function getVariantDirectory(recordId: string, variant: DocumentVariant): string {
  return `${getRecordFilesDirectory(recordId)}/documents/${variant}`;
}

/** The path ends in the file's own name, which is what an app that receives it shows. */
export function getOriginalFile(recordId: string, { id, fileName }: VaultDocument): DocumentFile {
  const path = `${getVariantDirectory(recordId, 'file')}/${id}/${sanitizeFileName(fileName)}`;
  return { documentId: id, variant: 'file', path };
}

export function getImageFile(
  recordId: string,
  documentId: string,
  variant: 'preview' | 'thumbnail'
): DocumentFile {
  const path = `${getVariantDirectory(recordId, variant)}/${documentId}/${variant}.jpg`;
  return { documentId, variant, path };
}

/** Lists the files that viewing and sharing `document` need. */
export function listOfflineFiles(recordId: string, document: VaultDocument): DocumentFile[] {
  const originalFile = getOriginalFile(recordId, document);
  return document.hasPreview
    ? [getImageFile(recordId, document.id, 'preview'), originalFile]
    : [originalFile];
}

/** Returns the file's URI, and downloads it first unless it is cached. Callers share a download. */
export function loadDocumentFile({ documentId, variant, path }: DocumentFile): Promise<string> {
  const load =
    loadByPath.get(path) ??
    getServices()
      .fileCache.getFileUri(path)
      .then((cachedUri) => cachedUri ?? downloadDocument(documentId, variant, path))
      .finally(() => loadByPath.delete(path));
  loadByPath.set(path, load);
  return load;
}

/** Removes the files of documents that `record` no longer lists or the user no longer keeps. */
export async function removeStaleFiles(record: RecordSnapshot): Promise<void> {
  const { fileCache } = getServices();
  const listedIds = new Set([record.photoDocId, ...record.documents.map(({ id }) => id)]);
  for (const variant of DOCUMENT_VARIANTS) {
    const directory = getVariantDirectory(record.id, variant);
    const storedIds = new Set(await fileCache.listDirectory(directory));
    const keptIds = new Set(listKeptDocuments(record).map(({ id }) => id));
    if (variant === 'file') {
      useCachedDocumentsStore.setState((state) => ({
        [record.id]: state[record.id]?.filter((id) => storedIds.has(id) && keptIds.has(id)),
      }));
    }
    const retainedIds = variant === 'thumbnail' ? listedIds : keptIds;
    const staleIds = [...storedIds].filter((id) => !retainedIds.has(id));
    await Promise.all(staleIds.map((id) => fileCache.removePath(`${directory}/${id}`)));
  }
}
