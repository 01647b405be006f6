import { formatTimeZone } from '@kinrelay/shared/records/formatFields';
import { normalizeSearchText } from '@kinrelay/shared/records/searchRecord';
import moment from 'moment-timezone';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import type { FieldProps } from '@/components/ui/FieldFrame';
import type { Option } from '@/components/ui/OptionList';
import { SelectField } from '@/components/ui/SelectField';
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

function findTimeZoneOptions(query: string): Option[] {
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

export function TimeZoneField({ value, ...fieldProps }: TimeZoneFieldProps): ReactNode {
  const [query, setQuery] = useState('');
  const options = findTimeZoneOptions(query);
  return (
    <SelectField
      {...fieldProps}
      options={options}
      value={value}
      valueText={formatTimeZone(value ?? '')}
    >
      <TextField label="Search by city" value={query} onChangeText={setQuery} />
      {options.length === 0 && (
        <AppText color="onSurfaceVariant">No match. Try the nearest large city.</AppText>
      )}
    </SelectField>
  );
}
