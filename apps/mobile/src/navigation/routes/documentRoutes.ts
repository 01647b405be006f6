import type { DocumentParams } from '@/features/documents/components/DocumentLoader';
import {
  AddDocumentsScreen,
  type AddDocumentsParams,
} from '@/features/documents/screens/AddDocumentsScreen';
import { DocumentDetailsScreen } from '@/features/documents/screens/DocumentDetailsScreen';
import { DocumentPreviewScreen } from '@/features/documents/screens/DocumentPreviewScreen';
import { VaultScreen } from '@/features/documents/screens/VaultScreen';
import type { RouteTable } from '../RouteTable';

export type DocumentParamList = {
  Vault: { recordId: string };
  AddDocuments: AddDocumentsParams;
  DocumentPreview: DocumentParams;
  DocumentDetails: DocumentParams;
};

export const DOCUMENT_ROUTES: RouteTable<DocumentParamList> = {
  Vault: { component: VaultScreen, path: 'records/:recordId/vault' },
  AddDocuments: { component: AddDocumentsScreen, path: 'records/:recordId/vault/add' },
  DocumentPreview: {
    component: DocumentPreviewScreen,
    path: 'records/:recordId/documents/:documentId',
  },
  DocumentDetails: {
    component: DocumentDetailsScreen,
    path: 'records/:recordId/documents/:documentId/details',
  },
};
