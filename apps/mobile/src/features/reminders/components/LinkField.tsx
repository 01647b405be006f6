import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { normalizeSearchText } from '@kinrelay/shared/records/searchRecord';
import { canWriteReminder } from '@kinrelay/shared/reminders/reminderPermissions';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { PickerField } from '@/components/ui/PickerField';
import { RowCard } from '@/components/ui/RowCard';
import { TextField } from '@/components/ui/TextField';
import { findLinkOption, listLinkOptions, type ReminderLink } from '../reminderLinks';

const MAX_SHOWN_OPTION_COUNT = 40;

interface LinkFieldProps {
  record: RecordSnapshot;
  value: ReminderLink;
  error?: string;
  onChange: (link: ReminderLink) => void;
}

export function LinkField({ record, value, error, onChange }: LinkFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = normalizeSearchText(searchText.trim());
  const options = listLinkOptions(record).filter(
    (option) =>
      canWriteReminder(record.permissions, option) &&
      normalizeSearchText(option.title).includes(query)
  );

  function handleSelect({ scope, linkedId }: ReminderLink): void {
    setIsOpen(false);
    onChange({ scope, linkedId });
  }

  return (
    <>
      <PickerField
        label="Linked to"
        help="People who can see the linked item can also see this reminder."
        error={error}
        icon="link-variant"
        valueText={findLinkOption(record, value)?.title ?? null}
        placeholder="Choose an item"
        onPress={() => setIsOpen(true)}
        onClear={() => onChange({ scope: null, linkedId: null })}
      />
      <Dialog isOpen={isOpen} title="Link to" onClose={() => setIsOpen(false)}>
        <TextField label="Search" value={searchText} onChangeText={setSearchText} />
        {options.length === 0 ? (
          <AppText variant="secondary">Nothing matches. Try fewer letters.</AppText>
        ) : (
          <RowCard>
            {options.slice(0, MAX_SHOWN_OPTION_COUNT).map((option) => (
              <ListRow
                key={option.linkedId ?? option.scope}
                title={option.title}
                description={option.description}
                onPress={() => handleSelect(option)}
              />
            ))}
          </RowCard>
        )}
        {options.length > MAX_SHOWN_OPTION_COUNT && (
          <AppText variant="secondary">Search to find the rest.</AppText>
        )}
      </Dialog>
    </>
  );
}
