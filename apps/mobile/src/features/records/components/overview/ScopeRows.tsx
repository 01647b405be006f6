import { canReadScope } from '@kinrelay/shared/members/permissions';
import { getScopeCompletion } from '@kinrelay/shared/records/completion';
import {
  getItemTitle,
  NONE_KNOWN_TEXT,
  NOT_ANSWERED_TEXT,
} from '@kinrelay/shared/records/formatFields';
import type { ListItem } from '@kinrelay/shared/records/recordContent';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import {
  isListScope,
  SCOPE_LABELS,
  type ListScope,
  type RecordScope,
} from '@kinrelay/shared/records/scopes';
import { sortItems } from '@kinrelay/shared/records/sortItems';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { RowCard } from '@/components/ui/RowCard';
import { StatusPill } from '@/components/ui/StatusPill';
import { SyncedItemRow } from '@/features/sync/components/SyncedItemRow';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { useUnfinishedDrafts } from '../../hooks/useUnfinishedDrafts';
import { SCOPE_ICONS } from '../../scopeIcons';

const MAX_TITLE_COUNT = 2;
const UNFINISHED_DRAFT_TEXT = 'Unfinished draft';

const COMPLETION_MARKS = {
  complete: { text: 'Complete', name: 'check-circle', color: 'success' },
  partial: { text: 'Started', name: 'circle-slice-4', color: 'warning' },
  empty: { text: NOT_ANSWERED_TEXT, name: 'circle-outline', color: 'outline' },
  notApplicable: { text: 'Does not apply', name: 'minus-circle-outline', color: 'outline' },
} as const;

/** Names the first current items of a list. It is empty for an unanswered list. */
function summarizeList({ lists }: RecordSnapshot, scope: ListScope): string {
  if (lists[scope]?.isNoneKnown) {
    return NONE_KNOWN_TEXT;
  }
  const titles = sortItems<ListItem>(scope, lists[scope]?.items ?? [])
    .filter(({ fields }) => !fields.isStopped)
    .map(({ fields }) => getItemTitle(scope, fields));
  const remainingCount = titles.length - MAX_TITLE_COUNT;
  return (
    titles.slice(0, MAX_TITLE_COUNT).join(', ') +
    (remainingCount > 0 ? ` and ${remainingCount} more` : '')
  );
}

interface ScopeRowsProps {
  record: RecordSnapshot;
  title: string;
  scopes: readonly RecordScope[];
}

/** The readable parts among `scopes`, each with its completion mark. */
export function ScopeRows({ record, title, scopes }: ScopeRowsProps): ReactNode {
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const draftTargets = useUnfinishedDrafts(record.id);
  const readableScopes = scopes.filter((scope) => canReadScope(record.permissions, scope));
  if (readableScopes.length === 0) {
    return null;
  }
  return (
    <Group title={title}>
      <RowCard>
        {readableScopes.map((scope) => {
          const { text, ...markProps } = COMPLETION_MARKS[getScopeCompletion(record, scope)];
          const summary = isListScope(scope) ? summarizeList(record, scope) : '';
          const hasDraft = draftTargets.some((target) => target.scope === scope);
          return (
            <SyncedItemRow
              recordId={record.id}
              itemKey={scope}
              key={scope}
              icon={SCOPE_ICONS[scope]}
              title={SCOPE_LABELS[scope]}
              description={summary || text}
              accessibilityLabel={[
                SCOPE_LABELS[scope],
                text,
                summary,
                hasDraft && UNFINISHED_DRAFT_TEXT,
              ]
                .filter(Boolean)
                .join(', ')}
              trailing={!isNarrowLayout && <Icon {...markProps} size={20} />}
              onPress={() => navigation.navigate('RecordScope', { recordId: record.id, scope })}
            >
              {hasDraft && (
                <StatusPill label={UNFINISHED_DRAFT_TEXT} tone="warning" icon="pencil-outline" />
              )}
            </SyncedItemRow>
          );
        })}
      </RowCard>
    </Group>
  );
}
