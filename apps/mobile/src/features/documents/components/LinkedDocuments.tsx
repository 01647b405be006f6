import { canEditScope } from '@kinrelay/shared/members/permissions';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { RecordScope } from '@kinrelay/shared/records/scopes';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { useUnlistedUploads } from '../hooks/useRecordUploads';
import { THUMBNAIL_SIZE } from './DocumentThumbnail';
import { VaultRow } from './VaultRow';

/** This list is not virtualized. */
const MAX_ROW_COUNT = 10;

interface LinkedDocumentsProps {
  record: RecordSnapshot;
  scope: RecordScope;
}

export function LinkedDocuments({ record, scope }: LinkedDocumentsProps): ReactNode {
  const navigation = useNavigation();
  const canAdd = canEditScope(record.permissions, scope);
  const entries = [
    ...useUnlistedUploads(record).filter(({ metadata }) => metadata.sectionKey === scope),
    ...record.documents.filter(({ sectionKey, isPhoto }) => sectionKey === scope && !isPhoto),
  ];
  if (entries.length === 0 && !canAdd) {
    return null;
  }
  return (
    <Group title="Documents">
      <RowCard>
        {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
          <VaultRow key={entry.id} record={record} entry={entry} />
        ))}
        {entries.length > MAX_ROW_COUNT && (
          <ListRow
            title={`${entries.length - MAX_ROW_COUNT} more in the vault`}
            onPress={() => navigation.navigate('Vault', { recordId: record.id })}
          />
        )}
        {canAdd && (
          <ListRow
            title="Add a document"
            leading={<IconTile icon="paperclip" tone="neutral" size={THUMBNAIL_SIZE} />}
            onPress={() => navigation.navigate('AddDocuments', { recordId: record.id, scope })}
          />
        )}
      </RowCard>
    </Group>
  );
}
