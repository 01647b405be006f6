import { formatDate } from '@kinrelay/shared/common/dates';
import { canReadScope } from '@kinrelay/shared/members/permissions';
import { getItemTitle } from '@kinrelay/shared/records/formatFields';
import type { RecordItem } from '@kinrelay/shared/records/recordContent';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { RecordScope } from '@kinrelay/shared/records/scopes';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';

interface LastChangeLinkProps {
  record: RecordSnapshot;
  scope: RecordScope;
  /** A form, or a list item with its `id`. */
  item: RecordItem & { id?: string };
}

export function LastChangeLink({ record, scope, item }: LastChangeLinkProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  if (!canReadScope(record.permissions, scope)) {
    return null;
  }
  const text = `Changed by ${item.updatedByName ?? 'a former member'}, ${formatDate(item.updatedAt)}`;
  return (
    <Touchable
      label={`${text}. History of ${getItemTitle(scope, item.fields)}`}
      onPress={() =>
        navigation.navigate('ItemHistory', { recordId: record.id, scope, itemId: item.id })
      }
      style={[styles.link, { borderColor: colors.outlineVariant }]}
    >
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
      <AppText variant="label" color="primary">
        History
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginBottom: -SPACING.xs,
    paddingTop: SPACING.xxs,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
});
