import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { AppText } from './AppText';

interface GroupedListProps<Item> {
  /** Groups with no data are left out. */
  groups: { title: string; data: Item[] }[];
  /** Returns a `ListRow`. The list draws the card around it. */
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState: ReactElement;
  onEndReached?: () => void;
}

/** A virtualized list of row cards under headings. Use it in a `Screen` that is not scrollable. */
export function GroupedList<Item extends { id: string }>({
  groups,
  renderRow,
  header,
  footer,
  emptyState,
  onEndReached,
}: GroupedListProps<Item>): ReactNode {
  const { cardStyle } = useAppTheme();
  return (
    <SectionList
      sections={groups.filter((group) => group.data.length > 0)}
      keyExtractor={(item) => item.id}
      renderSectionHeader={({ section }) => (
        <AppText variant="label" color="onSurfaceVariant" isHeading style={styles.heading}>
          {section.title}
        </AppText>
      )}
      renderItem={({ item }) => <View style={[cardStyle, styles.row]}>{renderRow(item)}</View>}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
  heading: { paddingVertical: SPACING.sm },
  row: { marginBottom: SPACING.xs },
});
