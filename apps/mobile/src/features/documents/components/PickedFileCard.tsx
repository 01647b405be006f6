import { formatFileSize } from '@kinrelay/shared/documents/fileSizes';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { RADIUS } from '@/theme/metrics';
import { findFileSizeError } from '../hooks/useFilePicker';
import type { TitledFile } from '../store/useDocumentDraftStore';
import { THUMBNAIL_SIZE } from './DocumentThumbnail';

const IMAGE_NAME_PATTERN = /\.(jpe?g|png|webp|heic)$/i;

interface PickedFileCardProps {
  file: TitledFile;
  titleLabel: string;
  titleError?: string;
  onTitleChange: (title: string) => void;
  onRemove: () => void;
}

export function PickedFileCard({
  file,
  titleLabel,
  titleError,
  onTitleChange,
  onRemove,
}: PickedFileCardProps): ReactNode {
  const sizeError = findFileSizeError(file);
  return (
    <Card>
      <Row>
        {!sizeError && IMAGE_NAME_PATTERN.test(file.fileName) ? (
          <Image
            aria-hidden
            source={{ uri: file.uri }}
            resizeMethod="resize"
            style={styles.image}
          />
        ) : (
          <IconTile
            icon="file-document-outline"
            tone={sizeError ? 'error' : 'primary'}
            size={THUMBNAIL_SIZE}
          />
        )}
        <Stack gap="xxs" isFlexible>
          <AppText variant="label">{file.fileName}</AppText>
          {file.sizeBytes !== null && (
            <AppText variant="caption">{formatFileSize(file.sizeBytes)}</AppText>
          )}
        </Stack>
        <IconButton icon="close" label={`Remove ${file.fileName}`} onPress={onRemove} />
      </Row>
      {sizeError ? (
        <ErrorNotice error={sizeError} />
      ) : (
        <TextField
          label={titleLabel}
          value={file.title}
          error={titleError}
          onChangeText={onTitleChange}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.control },
});
