import type { SuccessorSummary } from '@kinrelay/shared/handoff/successorHandoff';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { RowCard } from '@/components/ui/RowCard';
import { Stack } from '@/components/ui/Stack';
import { sendTestNotices, setTransferPermission } from '@/services/api/endpoints/handoff';
import { useHandoffMutation } from '../hooks/useHandoffMutation';
import { ORDERED_TRIGGERS } from '../ruleDisplay';
import { ReleasedAccessCard } from './ReleasedAccessCard';
import { RuleRow } from './RuleRow';

interface SuccessorSectionProps {
  successor: SuccessorSummary;
}

export function SuccessorSection({ successor }: SuccessorSectionProps): ReactNode {
  const { name, recordName, hasAccepted, releasedRule, transfer } = successor;
  const test = useHandoffMutation(() => sendTestNotices(successor));
  const permission = useHandoffMutation((isAllowed: boolean) =>
    setTransferPermission(successor, isAllowed)
  );
  return (
    <Stack>
      <CardHeading
        leading={<Avatar name={name} />}
        title={name}
        message={`Successor for ${recordName}`}
      />
      {!hasAccepted && (
        <Notice
          tone="warning"
          message="They have not accepted your invitation yet. No rule gives them access until they do."
        />
      )}
      <ReleasedAccessCard successor={successor} />
      {!releasedRule && (
        <RowCard>
          {ORDERED_TRIGGERS.map((trigger) => (
            <RuleRow key={trigger} successor={successor} trigger={trigger} />
          ))}
        </RowCard>
      )}
      <Card>
        <CheckboxRow
          label={`Let ${name} take ownership later`}
          description="After a hand-off they can ask to own the record, so that it stays up to date. You get 7 days to object."
          isChecked={transfer !== undefined}
          onChange={(isAllowed) => permission.mutate(isAllowed)}
        />
        <ErrorNotice error={permission.error} />
      </Card>
      <ErrorNotice error={test.error} />
      {test.isSuccess && (
        <Notice
          tone="success"
          message={`A test message is on its way to you${hasAccepted ? ` and ${name}` : ''}. Nothing has changed. A real hand-off would follow the timelines above.`}
          onDismiss={test.reset}
        />
      )}
      {!releasedRule && (
        <Button
          label="Send a test"
          accessibilityLabel={`Send a test for ${name}`}
          icon="email-fast-outline"
          variant="tonal"
          isLoading={test.isPending}
          onPress={test.mutate}
        />
      )}
    </Stack>
  );
}
