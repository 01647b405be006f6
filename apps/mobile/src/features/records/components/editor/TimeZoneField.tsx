import { formatTimeZone } from '@kinrelay/shared/records/formatFields';
import { normalizeSearchText } from '@kinrelay/shared/records/searchRecord';
import moment from 'moment-timezone';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Dialog } from '@/components/ui/Dialog';
import type { FieldProps } from '@/components/ui/FieldFrame';
import { PickerField } from '@/components/ui/PickerField';
import { TextField } from '@/components/ui/TextField';

const SUGGESTED_TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
];
const MAX_MATCH_COUNT = 8;

interface TimeZoneFieldProps extends FieldProps {
  value: string | null;
  onChange: (timeZone: string) => void;
}

function findTimeZoneOptions(query: string): { value: string; label: string }[] {
  const searchText = normalizeSearchText(query).trim();
  const timeZones = searchText ? moment.tz.names() : SUGGESTED_TIME_ZONES;
  // An alias such as America/Indianapolis has the same label as its zone.
  const timeZoneByLabel = new Map(
    timeZones.map((timeZone) => [formatTimeZone(timeZone), timeZone])
  );
  return [...timeZoneByLabel]
    .filter(([label]) => normalizeSearchText(label).includes(searchText))
    .slice(0, MAX_MATCH_COUNT)
    .map(([label, value]) => ({ label, value }));
}

export function TimeZoneField({ value, onChange, ...fieldProps }: TimeZoneFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const options = findTimeZoneOptions(query);

  function handleChange(timeZone: string): void {
    setIsOpen(false);
    onChange(timeZone);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="earth"
        valueText={value && formatTimeZone(value)}
        placeholder="Choose a time zone"
        onPress={() => setIsOpen(true)}
      />
      <Dialog isOpen={isOpen} title="Time zone" onClose={() => setIsOpen(false)}>
        <TextField
          label="Search by city"
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
        />
        {options.length > 0 ? (
          <ChoiceGroup
            label="Same time as"
            options={options}
            value={value}
            onChange={handleChange}
          />
        ) : (
          <AppText color="onSurfaceVariant">No match. Try the nearest large city.</AppText>
        )}
      </Dialog>
    </>
  );
}
