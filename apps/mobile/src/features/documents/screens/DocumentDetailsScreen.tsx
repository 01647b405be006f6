import { formatDate } from '@kinrelay/shared/common/dates';
import { canWriteDocument } from '@kinrelay/shared/documents/documentPermissions';
import {
  DOCUMENT_CATEGORY_LABELS,
  updateDocumentRequestSchema,
  type DocumentFields,
} from '@kinrelay/shared/documents/documentSchemas';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { LapsedPlanNotice } from '@/features/billing/components/LapsedPlanNotice';
import { enqueueEdit } from '@/store/enqueueEdit';
import { DocumentFileCard } from '../components/DocumentFileCard';
import {
  DocumentLoader,
  type DocumentParams,
  type LoadedDocumentProps,
} from '../components/DocumentLoader';
import { FilingFieldset, getLinkLabel } from '../components/FilingFieldset';
import { getFieldErrors } from '../getFieldErrors';
import { useDocumentDraftStore } from '../store/useDocumentDraftStore';

const TITLE = 'Document details';

function DocumentEditor({ record, document }: LoadedDocumentProps): ReactNode {
  const navigation = useNavigation();
  const draft = useDocumentDraftStore((drafts) => drafts[document.id]);
  const { title, category, sectionKey, expiresOn } = document;
  const savedFields = { title, category, sectionKey, expiresOn };
  const fields = { ...savedFields, ...draft?.fields };
  const errors = getFieldErrors(fields);

  function handleChange(changes: Partial<DocumentFields>): void {
    useDocumentDraftStore.setState({
      [document.id]: {
        fields: { ...draft?.fields, ...changes },
        baseFields: draft?.baseFields ?? savedFields,
      },
    });
  }

  function discardDraft(): void {
    useDocumentDraftStore.setState({ [document.id]: undefined });
  }

  async function handleSave(): Promise<void> {
    const request = updateDocumentRequestSchema.safeParse(draft).data;
    if (request) {
      discardDraft();
      navigation.goBack();
      await enqueueEdit(record.id, { type: 'updateDocument', documentId: document.id, ...request });
    }
  }

  const footer = draft && (
    <>
      <Button label="Save changes" onPress={handleSave} />
      <Button label="Discard changes" variant="text" tone="neutral" onPress={discardDraft} />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <TextField
        label="Name"
        value={fields.title}
        error={errors.title}
        onChangeText={(text) => handleChange({ title: text })}
      />
      <FilingFieldset
        permissions={record.permissions}
        fields={fields}
        errors={errors}
        onChange={handleChange}
      />
      <DocumentFileCard record={record} document={document} />
    </Screen>
  );
}

function DocumentDetails({ record, document }: LoadedDocumentProps): ReactNode {
  if (canWriteDocument(record.permissions, document) && !record.permissions.isPlanLapsed) {
    return <DocumentEditor record={record} document={document} />;
  }
  return (
    <Screen title={TITLE}>
      <LapsedPlanNotice record={record} />
      <Card>
        <LabelledValue label="Name" value={document.title} />
        <LabelledValue label="Category" value={DOCUMENT_CATEGORY_LABELS[document.category]} />
        <LabelledValue label="Linked to" value={getLinkLabel(document.sectionKey)} />
        {document.expiresOn && (
          <LabelledValue label="Expires on" value={formatDate(document.expiresOn)} />
        )}
      </Card>
      <DocumentFileCard record={record} document={document} />
    </Screen>
  );
}

export function DocumentDetailsScreen({ route }: StaticScreenProps<DocumentParams>): ReactNode {
  return <DocumentLoader {...route.params} component={DocumentDetails} />;
}
