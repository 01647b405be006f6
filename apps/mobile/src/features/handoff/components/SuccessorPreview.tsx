import { formatDate, formatDateTime } from '@kinrelay/shared/common/dates';
import { describeTrigger } from '@kinrelay/shared/handoff/ruleTimeline';
import type { SuccessorHandoff } from '@kinrelay/shared/handoff/successorHandoff';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowCard } from '@/components/ui/RowCard';
import { ORDERED_TRIGGERS, RULE_DISPLAY } from '../ruleDisplay';
import { EmergencyRequestForm } from './EmergencyRequestForm';
import { OpenRequestCard } from './OpenRequestCard';

interface SuccessorPreviewProps {
  record: RecordSnapshot;
  handoff: SuccessorHandoff;
}

/** What a successor sees before release. */
export function SuccessorPreview({ record, handoff }: SuccessorPreviewProps): ReactNode {
  const { rules, request } = handoff;
  const releaseAt = rules.missed_checkin?.decideBy;
  return (
    <>
      {releaseAt && (
        <Notice
          tone="secondary"
          title={`${record.ownerName} has missed a check-in`}
          message={`Please try to reach them. Unless they check in, you get access on ${formatDateTime(releaseAt)}.`}
        />
      )}
      {request?.state === 'denied' && (
        <Notice
          tone="neutral"
          message={`Your request of ${formatDate(request.createdAt)} was denied. You can ask again.`}
        />
      )}
      {request?.state === 'open' ? (
        <OpenRequestCard
          record={record}
          request={request}
          isDeniedByDefault={rules.emergency?.isDeniedByDefault ?? false}
        />
      ) : (
        <EmergencyRequestForm record={record} />
      )}
      <Group title="When the whole record opens to you">
        <RowCard>
          {ORDERED_TRIGGERS.flatMap((trigger) => rules[trigger] ?? []).map((rule) => (
            <ListRow
              key={rule.trigger}
              {...RULE_DISPLAY[rule.trigger]}
              description={describeTrigger(rule, record.ownerName)}
            />
          ))}
        </RowCard>
      </Group>
    </>
  );
}
