import type {
  DocumentFields,
  UpdateDocumentRequest,
} from '@kinrelay/shared/documents/documentSchemas';
import type { PickedFile } from '@/services/documentPicker/DocumentPicker';
import { createPersistedUserStore } from '@/store/createStores';

export interface TitledFile extends PickedFile {
  title: string;
  /** The draft's copy in the file cache. A file of unacceptable size has none. */
  path?: string;
}

/** A missing key has not been answered yet. */
export type FilingFields = Partial<Omit<DocumentFields, 'title'>>;

export interface UploadDraft {
  files: TitledFile[];
  fields: FilingFields;
}

/** By record id. */
export const useUploadDraftStore = createPersistedUserStore<
  Record<string, UploadDraft | undefined>
>('uploadDrafts', {});

/** By document id. */
export const useDocumentDraftStore = createPersistedUserStore<
  Record<string, UpdateDocumentRequest | undefined>
>('documentDrafts', {});
