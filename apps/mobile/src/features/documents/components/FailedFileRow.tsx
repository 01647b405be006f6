import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/theme/metrics';
import { THUMBNAIL_SIZE } from './DocumentThumbnail';

interface FailedFileRowProps {
  title: string;
  onDismiss: () => void;
  /** The reason, which gets the row's whole width. */
  children: ReactNode;
}

export function FailedFileRow({ title, onDismiss, children }: FailedFileRowProps): ReactNode {
  return (
    <View>
      <ListRow
        title={title}
        leading={<IconTile icon="file-alert-outline" tone="error" size={THUMBNAIL_SIZE} />}
        trailing={<IconButton icon="close" label={`Dismiss ${title}`} onPress={onDismiss} />}
      />
      <View style={styles.reason}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
