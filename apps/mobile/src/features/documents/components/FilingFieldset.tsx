import {
  canReadCategory,
  isSensitiveCategory,
  listLinkableScopes,
} from '@kinrelay/shared/documents/documentPermissions';
import {
  DOCUMENT_CATEGORIES,
  DOCUMENT_CATEGORY_LABELS,
} from '@kinrelay/shared/documents/documentSchemas';
import type { Permissions } from '@kinrelay/shared/members/permissions';
import { SCOPE_LABELS, type RecordScope } from '@kinrelay/shared/records/scopes';
import { type ReactNode } from 'react';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { SelectField } from '@/components/ui/SelectField';
import { DateField } from '@/features/records/components/DateField';
import type { FieldErrors } from '../getFieldErrors';
import type { FilingFields } from '../store/useDocumentDraftStore';

interface FilingFieldsetProps {
  permissions: Permissions;
  fields: FilingFields;
  errors: FieldErrors;
  onChange: (changes: FilingFields) => void;
}

export function getLinkLabel(sectionKey: RecordScope | null): string {
  return sectionKey ? SCOPE_LABELS[sectionKey] : 'Not linked';
}

function describeReaders({ category, sectionKey }: FilingFields): string {
  if (sectionKey === null) {
    return 'Only you can open it, and a successor after hand-off.';
  }
  return category && isSensitiveCategory(category)
    ? 'People who can see this part and protected numbers can open it.'
    : 'People who can see this part can open it.';
}

/** The category, link and expiry of a document. It offers only what `permissions` may write. */
export function FilingFieldset({
  permissions,
  fields,
  errors,
  onChange,
}: FilingFieldsetProps): ReactNode {
  const categories = DOCUMENT_CATEGORIES.filter((category) =>
    canReadCategory(permissions, category)
  );
  const scopes = listLinkableScopes(permissions);
  const links = permissions.role === 'owner' ? [null, ...scopes] : scopes;

  return (
    <>
      <ChoiceGroup
        label="Category"
        options={categories.map((value) => ({ value, label: DOCUMENT_CATEGORY_LABELS[value] }))}
        value={fields.category}
        error={errors.category}
        onChange={(category) => onChange({ category })}
      />
      <SelectField
        label="Linked to"
        help={describeReaders(fields)}
        error={errors.sectionKey}
        options={links.map((value) => ({ value, label: getLinkLabel(value) }))}
        value={fields.sectionKey}
        valueText={fields.sectionKey === undefined ? '' : getLinkLabel(fields.sectionKey)}
        onChange={(sectionKey) => onChange({ sectionKey })}
      />
      <DateField
        label="Expires on"
        help="Optional. Kinrelay reminds you to renew it."
        value={fields.expiresOn ?? null}
        error={errors.expiresOn}
        onChange={(expiresOn) => onChange({ expiresOn })}
      />
    </>
  );
}
