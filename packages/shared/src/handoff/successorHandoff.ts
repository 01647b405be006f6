import { getMemberName } from '../members/memberStatus';
import type { RecordSnapshot } from '../records/recordSchemas';
import type {
  EmergencyRequest,
  HandoffRule,
  HandoffState,
  HandoffTrigger,
  OwnershipTransfer,
} from './handoffSchemas';

/** The part of a record's hand-off state that concerns one successor. */
export interface SuccessorHandoff {
  rules: Partial<Record<HandoffTrigger, HandoffRule>>;
  releasedRule: HandoffRule | undefined;
  request: EmergencyRequest | undefined;
  transfer: OwnershipTransfer | undefined;
}

/** A successor as the record's owner sees them. */
export interface SuccessorSummary extends SuccessorHandoff {
  recordId: string;
  recordName: string;
  memberId: string;
  name: string;
  hasAccepted: boolean;
}

export function getSuccessorHandoff(
  handoff: HandoffState,
  memberId: string | null
): SuccessorHandoff {
  const rules = handoff.rules.filter((rule) => rule.memberId === memberId);
  return {
    rules: Object.fromEntries(rules.map((rule) => [rule.trigger, rule])),
    releasedRule: rules.find((rule) => rule.state === 'released'),
    request: handoff.requests.find((request) => request.memberId === memberId),
    transfer: handoff.transfers.find((transfer) => transfer.memberId === memberId),
  };
}

/** Returns an empty list unless the user owns `record`. */
export function listSuccessors(record: RecordSnapshot): SuccessorSummary[] {
  const members = record.permissions.role === 'owner' ? record.members : [];
  return members
    .filter(({ role, state }) => role === 'successor' && state !== 'revoked')
    .map((member) => ({
      ...getSuccessorHandoff(record.handoff, member.id),
      recordId: record.id,
      recordName: record.name,
      memberId: member.id,
      name: getMemberName(member),
      hasAccepted: member.state === 'active',
    }));
}
