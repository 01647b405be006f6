import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { RECORD_SCOPES, SCOPE_LABELS } from '@kinrelay/shared/records/scopes';
import { searchDocuments, searchRecordContent } from '@kinrelay/shared/records/searchRecord';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { memo, useDeferredValue, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';
import { RecordLoader } from '../components/RecordLoader';
import { SCOPE_ICONS } from '../scopeIcons';

type ResultRow = ComponentProps<typeof ListRow> & { id: string };

interface SearchResultsProps {
  record: RecordSnapshot;
  query: string;
}

const SearchResults = memo(function SearchResults({
  record,
  query,
}: SearchResultsProps): ReactNode {
  const navigation = useNavigation();
  const recordId = record.id;
  const results = searchRecordContent(record, query);
  const contentGroups = RECORD_SCOPES.map((scope) => ({
    title: SCOPE_LABELS[scope],
    data: results
      .filter((result) => result.scope === scope)
      .map(({ id, title, excerpt }): ResultRow => ({
        id,
        title,
        description: excerpt,
        icon: SCOPE_ICONS[scope],
        onPress: () => navigation.navigate('RecordScope', { recordId, scope }),
      })),
  }));
  const documentRows = searchDocuments(record.documents, query).map(({ id, title }): ResultRow => ({
    id,
    title,
    icon: 'file-document-outline',
    tone: 'info',
    onPress: () => navigation.navigate('DocumentPreview', { recordId, documentId: id }),
  }));

  return (
    <GroupedList
      groups={[...contentGroups, { title: 'Documents', data: documentRows }]}
      renderRow={({ id, ...rowProps }) => <ListRow {...rowProps} />}
      emptyState={
        query.trim() ? (
          <EmptyState
            icon="magnify-close"
            title="Nothing found"
            message="Try a shorter or different word. Protected numbers are never searched."
          />
        ) : (
          <EmptyState
            icon="magnify"
            title="Find it fast"
            message="Look for a medication, a person, a food or a document. It works offline too."
          />
        )
      }
    />
  );
});

export function RecordSearchScreen({ route }: StaticScreenProps<{ recordId: string }>): ReactNode {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <RecordLoader recordId={route.params.recordId} title="Search">
      {(record) => (
        <Screen title="Search" isScrollable={false}>
          <View style={styles.searchBar}>
            <TextField
              label={`Search ${record.name}’s record`}
              value={query}
              onChangeText={setQuery}
              autoFocus
              autoCapitalize="none"
              returnKeyType="search"
            />
          </View>
          <SearchResults record={record} query={deferredQuery} />
        </Screen>
      )}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({
  searchBar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
