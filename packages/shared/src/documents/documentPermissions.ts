import { canReadAnyField } from '../members/filterRecordContent';
import {
  canEditScope,
  canReadScope,
  canReadWholeRecord,
  hasWriteGrant,
  type Permissions,
} from '../members/permissions';
import { RECORD_SCOPES, type RecordScope } from '../records/scopes';
import type { DocumentCategory, VaultDocument } from './documentSchemas';

/** A picture of a card or a letter shows the numbers that sensitive fields protect. */
const SENSITIVE_CATEGORIES: DocumentCategory[] = [
  'id',
  'insurance',
  'benefit',
  'guardianship',
  'trust',
];

export type DocumentClassification = Pick<VaultDocument, 'category' | 'sectionKey' | 'isPhoto'>;

export function isSensitiveCategory(category: DocumentCategory): boolean {
  return SENSITIVE_CATEGORIES.includes(category);
}

export function canReadCategory(permissions: Permissions, category: DocumentCategory): boolean {
  return permissions.canReadSensitive || !isSensitiveCategory(category);
}

export function canReadDocument(
  permissions: Permissions,
  { category, sectionKey, isPhoto }: DocumentClassification
): boolean {
  if (isPhoto) {
    return canReadAnyField(permissions, 'identity');
  }
  return (
    canReadCategory(permissions, category) &&
    (sectionKey ? canReadScope(permissions, sectionKey) : canReadWholeRecord(permissions))
  );
}

/** Ignores the plan: a lapse blocks adding and changing a document, but not deleting it. */
export function canWriteDocument(
  permissions: Permissions,
  { category, sectionKey, isPhoto }: DocumentClassification
): boolean {
  if (isPhoto && !hasWriteGrant(permissions, 'identity')) {
    return false;
  }
  return (
    canReadCategory(permissions, category) &&
    (sectionKey ? hasWriteGrant(permissions, sectionKey) : permissions.role === 'owner')
  );
}

/** Lists the parts of the record to which the user may link a document. */
export function listLinkableScopes(permissions: Permissions): RecordScope[] {
  return RECORD_SCOPES.filter((scope) => canEditScope(permissions, scope));
}
