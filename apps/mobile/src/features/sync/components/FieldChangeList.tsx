import type { FieldChanges } from '@kinrelay/shared/records/itemEdits';
import { getFieldPathKey, listFieldDifferences } from '@kinrelay/shared/sync/fieldDifferences';
import { getFieldLabel } from '@kinrelay/shared/sync/getFieldLabel';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '@/components/ui/Stack';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { FieldValueText, type ItemReference } from './FieldValueText';

interface FieldChangeListProps {
  item: ItemReference;
  changes: FieldChanges;
}

/** Shows each new value, and under it the value that it replaces. */
export function FieldChangeList({ item, changes }: FieldChangeListProps): ReactNode {
  const { colors } = useAppTheme();
  const { baseFields } = changes;
  const fields = { ...baseFields, ...changes.fields };
  return listFieldDifferences({ baseFields, fields }).map(({ baseValue, value, ...path }) => (
    <Stack key={getFieldPathKey(path)} gap="xxs">
      <FieldValueText
        item={item}
        path={path}
        label={getFieldLabel(item.scope, path, [fields, baseFields])}
        value={value}
      />
      {baseValue !== null && (
        <View style={[styles.replacedValue, { borderColor: colors.outlineVariant }]}>
          <FieldValueText item={item} path={path} label="In place of" value={baseValue} />
        </View>
      )}
    </Stack>
  ));
}

const styles = StyleSheet.create({
  replacedValue: { borderLeftWidth: 2, paddingLeft: SPACING.sm },
});
