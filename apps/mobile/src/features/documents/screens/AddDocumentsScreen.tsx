import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { RecordScope } from '@kinrelay/shared/records/scopes';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { FileSourceList } from '../components/FileSourceList';
import { FilingFieldset } from '../components/FilingFieldset';
import { PickedFileCard } from '../components/PickedFileCard';
import { PickerErrorNotice } from '../components/PickerErrorNotice';
import { useFilePicker } from '../hooks/useFilePicker';
import { useUploadForm } from '../hooks/useUploadForm';

const TITLE = 'Add documents';

export type AddDocumentsParams = { recordId: string; scope?: RecordScope };

function AddDocuments({
  record,
  scope,
}: {
  record: RecordSnapshot;
  scope?: RecordScope;
}): ReactNode {
  const navigation = useNavigation();
  const form = useUploadForm(record, scope, navigation.goBack);
  const picker = useFilePicker({ allowsMultiple: true }, form.addFile);
  const fileCount = form.acceptableFileCount;

  const footer = fileCount > 0 && (
    <>
      <ErrorNotice error={form.submitError} />
      {form.hasVisibleErrors && <Notice tone="error" message="Check the marked answers above." />}
      <Button
        label={fileCount === 1 ? 'Add to vault' : `Add ${fileCount} to vault`}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      {form.files.map((file, index) => (
        <PickedFileCard
          key={file.uri}
          file={file}
          titleLabel={form.files.length === 1 ? 'Name' : `Name of document ${index + 1}`}
          titleError={form.getTitleError(file)}
          onTitleChange={(title) => form.setTitle(file, title)}
          onRemove={() => form.removeFile(file)}
        />
      ))}
      <FileSourceList isCompact={fileCount > 0} onSelect={picker.openPicker} />
      <PickerErrorNotice picker={picker} />
      {fileCount > 0 ? (
        <FilingFieldset
          permissions={record.permissions}
          fields={form.fields}
          errors={form.fieldErrors}
          onChange={form.setFields}
        />
      ) : (
        <AppText variant="secondary" isCentered>
          Up to 50 MB each. Every file is checked for viruses and stored encrypted.
        </AppText>
      )}
    </Screen>
  );
}

export function AddDocumentsScreen({ route }: StaticScreenProps<AddDocumentsParams>): ReactNode {
  return (
    <RecordLoader recordId={route.params.recordId} title={TITLE}>
      {(record) => <AddDocuments record={record} scope={route.params.scope} />}
    </RecordLoader>
  );
}
