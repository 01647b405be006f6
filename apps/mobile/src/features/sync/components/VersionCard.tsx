import type { ItemEdit } from '@kinrelay/shared/records/itemEdits';
import { canEditScope } from '@kinrelay/shared/members/permissions';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { RecordScope } from '@kinrelay/shared/records/scopes';
import { getRestoringEdit } from '@kinrelay/shared/sync/getRestoringEdit';
import type { ItemVersion } from '@kinrelay/shared/sync/syncSchemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/theme/metrics';
import { formatAuthor } from '../formatAuthor';
import { FieldChangeList } from './FieldChangeList';

const ACTION_APPEARANCES = {
  created: { verb: 'Added', icon: 'plus', tone: 'success' },
  updated: { verb: 'Changed', icon: 'pencil-outline', tone: 'info' },
  deleted: { verb: 'Deleted', icon: 'trash-can-outline', tone: 'neutral' },
  restored: { verb: 'Restored', icon: 'restore', tone: 'success' },
} as const;

interface VersionCardProps {
  record: RecordSnapshot;
  scope: RecordScope;
  version: ItemVersion;
  onRestore: (edit: ItemEdit) => void;
}

export function VersionCard({ record, scope, version, onRestore }: VersionCardProps): ReactNode {
  const { verb, icon, tone } = ACTION_APPEARANCES[version.action];
  const description = `${verb} by ${formatAuthor(version)}`;
  const isDeletion = version.action === 'deleted';
  const restoreLabel = isDeletion ? 'Restore' : 'Undo this change';
  const restoringEdit =
    canEditScope(record.permissions, scope) && getRestoringEdit(record, scope, version);
  return (
    <>
      <ListRow title={version.itemTitle} description={description} icon={icon} tone={tone} />
      <View style={styles.details}>
        <FieldChangeList
          item={{ recordId: record.id, scope, itemId: version.itemId }}
          changes={isDeletion ? { baseFields: {}, fields: version.baseFields } : version}
        />
        {restoringEdit && (
          <Button
            label={restoreLabel}
            accessibilityLabel={`${restoreLabel}: ${version.itemTitle}. ${description}`}
            icon="restore"
            variant="tonal"
            isCompact
            onPress={() => onRestore(restoringEdit)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
