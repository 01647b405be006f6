import type { RouteTable } from '../RouteTable';

export type DocumentParamList = {
  Vault: { recordId: string };
  DocumentPreview: { recordId: string; documentId: string };
};

// PLACEHOLDER
export const DOCUMENT_ROUTES: RouteTable<DocumentParamList> = {};
