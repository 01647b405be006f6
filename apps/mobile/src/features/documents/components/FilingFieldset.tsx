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
import type { RecordScope } from '@kinrelay/shared/records/scopes';
import { useState, type ReactNode } from 'react';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Dialog } from '@/components/ui/Dialog';
import { PickerField } from '@/components/ui/PickerField';
import { DateField } from '@/features/records/components/DateField';
import type { FieldErrors } from '../getFieldErrors';
import type { FilingFields } from '../store/useDocumentDraftStore';
import { getLinkLabel, LinkOptionList } from './LinkOptionList';

interface FilingFieldsetProps {
  permissions: Permissions;
  fields: FilingFields;
  errors: FieldErrors;
  onChange: (changes: FilingFields) => void;
}

function describeReaders({ category, sectionKey }: FilingFields): string {
  if (sectionKey === null) {
    return 'Only you can open it, and a successor after hand-off.';
  }
  return category && isSensitiveCategory(category)
    ? 'People who can see this part and sensitive numbers can open it.'
    : 'People who can see this part can open it.';
}

/** The category, link and expiry of a document. It offers only what `permissions` may write. */
export function FilingFieldset({
  permissions,
  fields,
  errors,
  onChange,
}: FilingFieldsetProps): ReactNode {
  const [isChoosingLink, setIsChoosingLink] = useState(false);
  const categories = DOCUMENT_CATEGORIES.filter((category) =>
    canReadCategory(permissions, category)
  );
  const scopes = listLinkableScopes(permissions);
  const links = permissions.role === 'owner' ? [null, ...scopes] : scopes;

  function handleLinkChange(sectionKey: RecordScope | null): void {
    setIsChoosingLink(false);
    onChange({ sectionKey });
  }

  return (
    <>
      <ChoiceGroup
        label="Category"
        options={categories.map((value) => ({ value, label: DOCUMENT_CATEGORY_LABELS[value] }))}
        value={fields.category}
        error={errors.category}
        onChange={(category) => onChange({ category })}
      />
      <PickerField
        label="Linked to"
        help={describeReaders(fields)}
        error={errors.sectionKey}
        icon="link-variant"
        valueText={fields.sectionKey === undefined ? null : getLinkLabel(fields.sectionKey)}
        placeholder="Choose a part of the record"
        onPress={() => setIsChoosingLink(true)}
      />
      <DateField
        label="Expires on"
        help="Optional. Kinrelay reminds you to renew it."
        value={fields.expiresOn ?? null}
        error={errors.expiresOn}
        onChange={(expiresOn) => onChange({ expiresOn })}
      />
      <Dialog isOpen={isChoosingLink} title="Link to" onClose={() => setIsChoosingLink(false)}>
        <LinkOptionList options={links} value={fields.sectionKey} onChange={handleLinkChange} />
      </Dialog>
    </>
  );
}
