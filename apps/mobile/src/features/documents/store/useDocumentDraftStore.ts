import type {
  DocumentFields,
  UpdateDocumentRequest,
} from '@kinrelay/shared/documents/documentSchemas';
import type { PickedFile } from '@/services/documentPicker/DocumentPicker';
import { createPersistedUserStore, createUserStore } from '@/store/createStores';

export interface TitledFile extends PickedFile {
  title: string;
}

/** A missing key has not been answered yet. */
export type FilingFields = Partial<Omit<DocumentFields, 'title'>>;

export interface UploadDraft {
  files: TitledFile[];
  fields: FilingFields;
}

/** By record id. Not persisted, because a picker's URIs end with the process. */
export const useUploadDraftStore = createUserStore<Record<string, UploadDraft | undefined>>({});

/** By document id. */
export const useDocumentDraftStore = createPersistedUserStore<
  Record<string, UpdateDocumentRequest | undefined>
>('documentDrafts', {});
