import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { getServices } from '@/services/Services';
import {
  DocumentLoader,
  type DocumentParams,
  type LoadedDocumentProps,
} from '../components/DocumentLoader';
import { DocumentViewer } from '../components/DocumentViewer';
import {
  getOriginalFile,
  loadDocumentFile,
  setKeptOnPhone,
  useOpenDocumentStore,
} from '../store/documentCache';

const MAX_HEADER_CODE_POINTS = 32;

/** The header wraps, so at large text sizes a long title would leave no room for the document. */
function truncateTitle(title: string): string {
  const codePoints = [...title];
  return codePoints.length > MAX_HEADER_CODE_POINTS
    ? `${codePoints.slice(0, MAX_HEADER_CODE_POINTS).join('')}…`
    : title;
}

function DocumentPreview({ record, document }: LoadedDocumentProps): ReactNode {
  const navigation = useNavigation();
  const sharing = useMutation({
    mutationFn: async () => {
      const uri = await loadDocumentFile(getOriginalFile(record.id, document));
      await getServices().shareSheet.shareFile({
        uri,
        fileName: document.fileName,
        mime: document.mime,
      });
    },
  });

  useEffect(() => {
    setKeptOnPhone(document.id, true);
    useOpenDocumentStore.setState({ documentId: document.id });
    return () => useOpenDocumentStore.setState({ documentId: null });
  }, [document.id]);

  return (
    <Screen
      title={truncateTitle(document.title)}
      isScrollable={false}
      headerAction={
        <HeaderButton
          label="Details"
          icon="information-outline"
          onPress={() =>
            navigation.navigate('DocumentDetails', { recordId: record.id, documentId: document.id })
          }
        />
      }
      footer={
        <>
          {document.mime === 'image/tiff' && document.hasPreview && (
            <Notice
              tone="info"
              message="This shows the first page. Share the file to see any others."
            />
          )}
          <ErrorNotice error={sharing.error} />
          <Button
            label="Print or share"
            icon="printer-outline"
            variant="tonal"
            isLoading={sharing.isPending}
            onPress={sharing.mutate}
          />
        </>
      }
    >
      <DocumentViewer recordId={record.id} document={document} />
    </Screen>
  );
}

export function DocumentPreviewScreen({ route }: StaticScreenProps<DocumentParams>): ReactNode {
  return <DocumentLoader {...route.params} component={DocumentPreview} />;
}
