import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { findLinkOption, type ReminderLink } from '../reminderLinks';

interface LinkedItemRowProps {
  record: RecordSnapshot;
  link: ReminderLink;
}

/** Opens the document or the part of the record that a reminder is about. */
export function LinkedItemRow({ record, link }: LinkedItemRowProps): ReactNode {
  const navigation = useNavigation();
  const option = findLinkOption(record, link);
  if (!option) {
    return null;
  }

  function handlePress(): void {
    const document = record.documents.find(({ id }) => id === link.linkedId);
    if (document) {
      navigation.navigate('DocumentPreview', { recordId: record.id, documentId: document.id });
    } else if (link.scope) {
      navigation.navigate('RecordScope', { recordId: record.id, scope: link.scope });
    }
  }

  return (
    <RowCard>
      <ListRow
        icon="link-variant"
        title={option.title}
        description={option.description}
        onPress={handlePress}
      />
    </RowCard>
  );
}
