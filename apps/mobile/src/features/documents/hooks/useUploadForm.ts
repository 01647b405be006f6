import { listLinkableScopes } from '@kinrelay/shared/documents/documentPermissions';
import {
  documentFieldsSchema,
  type DocumentCategory,
} from '@kinrelay/shared/documents/documentSchemas';
import { splitFileName } from '@kinrelay/shared/documents/fileNames';
import type { Permissions } from '@kinrelay/shared/members/permissions';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { RecordScope } from '@kinrelay/shared/records/scopes';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { PickedFile } from '@/services/documentPicker/DocumentPicker';
import { getFieldErrors, type FieldErrors } from '../getFieldErrors';
import { importDraftFile, removeDraftFile, resolveDraftFile } from '../store/draftFiles';
import { enqueueUpload } from '../store/uploadQueue';
import {
  useUploadDraftStore,
  type FilingFields,
  type TitledFile,
  type UploadDraft,
} from '../store/useDocumentDraftStore';
import { findFileSizeError } from './useFilePicker';

const EMPTY_DRAFT: UploadDraft = { files: [], fields: {} };

const SCOPE_BY_CATEGORY: Partial<Record<DocumentCategory, RecordScope>> = {
  id: 'identity',
  insurance: 'coverage',
  iep: 'education',
  trust: 'trust',
  guardianship: 'guardianship',
  benefit: 'benefits',
};

interface UploadForm extends UploadDraft {
  /** The number of `files` whose size is acceptable. */
  acceptableFileCount: number;
  fieldErrors: FieldErrors;
  hasVisibleErrors: boolean;
  getTitleError: (file: TitledFile) => string | undefined;
  addFile: (file: PickedFile) => Promise<void>;
  removeFile: (file: TitledFile) => void;
  setTitle: (file: PickedFile, title: string) => void;
  setFields: (fields: FilingFields) => void;
  submitForm: () => void;
  isSubmitting: boolean;
  submitError: unknown;
}

/** Only the owner may leave a document unlinked, so anyone else must choose. */
function getDefaultScope(
  permissions: Permissions,
  category: DocumentCategory | undefined
): FilingFields['sectionKey'] {
  const scope = category && SCOPE_BY_CATEGORY[category];
  if (scope && listLinkableScopes(permissions).includes(scope)) {
    return scope;
  }
  return permissions.role === 'owner' ? null : undefined;
}

export function useUploadForm(
  record: RecordSnapshot,
  initialScope: RecordScope | undefined,
  onSubmitted: () => void
): UploadForm {
  const draft = useUploadDraftStore((drafts) => drafts[record.id]) ?? EMPTY_DRAFT;
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const fields = {
    sectionKey: initialScope ?? getDefaultScope(record.permissions, draft.fields.category),
    expiresOn: null,
    ...draft.fields,
  };
  const acceptableFiles = draft.files.filter((file) => !findFileSizeError(file));
  const isValid = acceptableFiles.every(
    ({ title }) => documentFieldsSchema.safeParse({ ...fields, title }).success
  );

  function updateDraft(getChanges: (currentDraft: UploadDraft) => Partial<UploadDraft>): void {
    const currentDraft = useUploadDraftStore.getState()[record.id] ?? EMPTY_DRAFT;
    useUploadDraftStore.setState({ [record.id]: { ...currentDraft, ...getChanges(currentDraft) } });
  }

  function removeFile(removedFile: TitledFile): void {
    updateDraft(({ files }) => ({ files: files.filter(({ uri }) => uri !== removedFile.uri) }));
    void removeDraftFile(removedFile);
  }

  const submission = useMutation({
    mutationFn: async () => {
      for (const file of acceptableFiles) {
        const documentFields = documentFieldsSchema.parse({ ...fields, title: file.title });
        await enqueueUpload(await resolveDraftFile(file), {
          ...documentFields,
          recordId: record.id,
          isPhoto: false,
        });
        removeFile(file);
      }
      updateDraft(() => EMPTY_DRAFT);
    },
  });

  return {
    files: draft.files,
    fields,
    acceptableFileCount: acceptableFiles.length,
    fieldErrors: hasSubmitted ? getFieldErrors(fields) : {},
    hasVisibleErrors: hasSubmitted && !isValid,
    getTitleError: ({ title }) => (hasSubmitted ? getFieldErrors({ title }).title : undefined),
    async addFile(pickedFile) {
      const file = { ...pickedFile, title: splitFileName(pickedFile.fileName).baseName };
      const draftFile = findFileSizeError(file) ? file : await importDraftFile(record.id, file);
      updateDraft(({ files }) => ({
        files: [...files.filter(({ uri }) => uri !== draftFile.uri), draftFile],
      }));
    },
    removeFile,
    setTitle: ({ uri }, title) =>
      updateDraft(({ files }) => ({
        files: files.map((file) => (file.uri === uri ? { ...file, title } : file)),
      })),
    setFields: (changes) =>
      updateDraft((current) => ({ fields: { ...current.fields, ...changes } })),
    submitForm() {
      setHasSubmitted(true);
      if (isValid) {
        submission.mutate(undefined, { onSuccess: () => onSubmitted() });
      }
    },
    isSubmitting: submission.isPending,
    submitError: submission.error,
  };
}
