import { getErrorCodeMessage } from '@kinrelay/shared/common/errorMessages';
import type { VaultDocument } from '@kinrelay/shared/documents/documentSchemas';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ComponentType, ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { RecordLoader } from '@/features/records/components/RecordLoader';

export type DocumentParams = { recordId: string; documentId: string };

export interface LoadedDocumentProps {
  record: RecordSnapshot;
  document: VaultDocument;
}

interface DocumentLoaderProps extends DocumentParams {
  /** Renders the whole `Screen`. */
  component: ComponentType<LoadedDocumentProps>;
}

/** Renders a clean document, or the reason why it cannot be opened. */
export function DocumentLoader({
  recordId,
  documentId,
  component: Component,
}: DocumentLoaderProps): ReactNode {
  function renderDocument(record: RecordSnapshot): ReactNode {
    const document = record.documents.find(({ id }) => id === documentId);
    if (document?.scanState === 'clean') {
      return <Component key={documentId} record={record} document={document} />;
    }
    const code = document
      ? (document.rejectionReason ?? 'document_not_scanned')
      : 'document_not_found';
    return (
      <Screen title={document?.title ?? 'Document'}>
        <EmptyState
          icon="file-lock-outline"
          title="Not available"
          message={getErrorCodeMessage(code)}
        />
      </Screen>
    );
  }

  return (
    <RecordLoader recordId={recordId} title="Document">
      {renderDocument}
    </RecordLoader>
  );
}
