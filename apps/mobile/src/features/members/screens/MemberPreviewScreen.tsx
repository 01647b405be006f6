import { buildMemberPreview } from '@kinrelay/shared/members/buildMemberPreview';
import { canReadAnyField } from '@kinrelay/shared/members/filterRecordContent';
import type { MemberRole } from '@kinrelay/shared/members/memberSchemas';
import { RECORD_SCOPES, SCOPE_LABELS } from '@kinrelay/shared/records/scopes';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { ScopeContent } from '@/features/records/components/ScopeContent';
import { useMemberDraft, type DraftTarget } from '../hooks/useMemberDraft';

const SCREEN_TITLE = 'What they will see';

function MemberPreview(target: DraftTarget): ReactNode {
  const { draft } = useMemberDraft(target);
  const preview = buildMemberPreview(target.record, draft, target.member);
  const visibleScopes = RECORD_SCOPES.filter((scope) =>
    canReadAnyField(preview.permissions, scope)
  );
  return (
    <Screen title={SCREEN_TITLE}>
      {draft.role === 'successor' && (
        <Notice
          tone="info"
          message="This is their view until a hand-off. After it, they can read the whole record."
        />
      )}
      {visibleScopes.length === 0 && (
        <EmptyState
          icon="eye-off-outline"
          title={preview.name}
          message="They will see this name and nothing else."
        />
      )}
      {visibleScopes.map((scope) => (
        <Group key={scope} title={SCOPE_LABELS[scope]}>
          <ScopeContent record={preview} scope={scope} />
        </Group>
      ))}
      {preview.documents.length > 0 && (
        <Group title="Documents">
          <RowCard>
            {preview.documents.map(({ id, title }) => (
              <ListRow key={id} icon="file-document-outline" title={title} />
            ))}
          </RowCard>
        </Group>
      )}
    </Screen>
  );
}

export function MemberPreviewScreen({
  route,
}: StaticScreenProps<{ recordId: string; memberId?: string; role?: MemberRole }>): ReactNode {
  const { recordId, memberId, role } = route.params;
  return (
    <RecordLoader recordId={recordId} title={SCREEN_TITLE}>
      {(record) => (
        <MemberPreview
          record={record}
          member={record.members.find(({ id }) => id === memberId)}
          initialRole={role}
        />
      )}
    </RecordLoader>
  );
}
