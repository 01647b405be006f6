import { hasErrorCode } from '@kinrelay/shared/common/CodedError';
import { getErrorMessage } from '@kinrelay/shared/common/errorMessages';
import type { VaultDocument } from '@kinrelay/shared/documents/documentSchemas';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { getServices } from '@/services/Services';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { getFileKind } from '../getFileKind';
import { useDocumentFile } from '../hooks/useDocumentFile';
import { getImageFile, getOriginalFile } from '../store/documentCache';
import { ZoomableImage } from './ZoomableImage';

interface DocumentViewerProps {
  recordId: string;
  /** Must be clean. */
  document: VaultDocument;
}

function describeDownloadError(error: unknown): { title: string; message: string } {
  return hasErrorCode(error, 'network_unreachable')
    ? {
        title: 'Not on this phone yet',
        message: 'It will download as soon as you have a connection.',
      }
    : { title: 'This document did not open', message: getErrorMessage(error) };
}

export function DocumentViewer({ recordId, document }: DocumentViewerProps): ReactNode {
  const { colors } = useAppTheme();
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const {
    data: uri,
    error,
    isPending,
    refetch,
  } = useDocumentFile(
    document.hasPreview
      ? getImageFile(recordId, document.id, 'preview')
      : getOriginalFile(recordId, document)
  );
  const isViewable = document.hasPreview || document.mime === 'application/pdf';

  if (uri && isViewable && !hasViewerFailed) {
    const Viewer = document.hasPreview ? ZoomableImage : getServices().pdfViewer.View;
    return <Viewer uri={uri} label={document.title} onError={() => setHasViewerFailed(true)} />;
  }
  return (
    <ScrollView contentContainerStyle={styles.message}>
      {isPending && (
        <ActivityIndicator aria-label="Downloading" size="large" color={colors.primary} />
      )}
      {error && (
        <EmptyState
          icon="cloud-off-outline"
          {...describeDownloadError(error)}
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      {uri && (
        <EmptyState
          icon={getFileKind(document.mime).icon}
          title="This file opens in another app"
          message="Tap “Print or share” and choose an app to read it in."
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});
