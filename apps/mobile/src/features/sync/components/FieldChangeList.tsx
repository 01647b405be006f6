import type { FieldChanges } from '@kinrelay/shared/records/itemEdits';
import { getFieldPathKey, listFieldDifferences } from '@kinrelay/shared/sync/fieldDifferences';
import { getFieldLabel } from '@kinrelay/shared/sync/getFieldLabel';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldValueText, type ItemReference } from './FieldValueText';

interface FieldChangeListProps {
  item: ItemReference;
  changes: FieldChanges;
}

/** Shows each new value, and under it the value that it replaces. */
export function FieldChangeList({ item, changes }: FieldChangeListProps): ReactNode {
  const { baseFields } = changes;
  const fields = { ...baseFields, ...changes.fields };
  return listFieldDifferences({ baseFields, fields }).map(({ baseValue, value, ...path }) => (
    <View key={getFieldPathKey(path)}>
      <FieldValueText
        item={item}
        path={path}
        label={getFieldLabel(item.scope, path, [fields, baseFields])}
        value={value}
      />
      {baseValue !== null && (
        <FieldValueText item={item} path={path} label="Before" value={baseValue} isReplaced />
      )}
    </View>
  ));
}
