import type { VaultDocument } from '@kinrelay/shared/documents/documentSchemas';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { RADIUS } from '@/theme/metrics';
import { getFileKind } from '../getFileKind';
import { useDocumentFile } from '../hooks/useDocumentFile';
import { getImageFile } from '../store/documentCache';

export const THUMBNAIL_SIZE = 48;

interface DocumentThumbnailProps {
  recordId: string;
  document: VaultDocument;
}

export function DocumentThumbnail({ recordId, document }: DocumentThumbnailProps): ReactNode {
  const { data: uri } = useDocumentFile(
    document.hasPreview ? getImageFile(recordId, document.id, 'thumbnail') : null
  );
  if (uri) {
    return <Image aria-hidden source={{ uri }} style={styles.image} />;
  }
  const { icon, tone } = getFileKind(document.mime);
  return <IconTile icon={icon} tone={tone} size={THUMBNAIL_SIZE} />;
}

const styles = StyleSheet.create({
  image: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.control },
});
