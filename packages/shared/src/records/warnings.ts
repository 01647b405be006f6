import { DAY_MS } from '../common/dates';
import type { HandoffRule } from '../handoff/handoffSchemas';
import { getMemberName } from '../members/memberStatus';
import type { RecordSnapshot } from './recordSchemas';

export const REVIEW_INTERVAL_DAYS = 180;
const MAX_CONFIRMATION_AGE_DAYS = 365;

export interface RecordWarning {
  kind:
    | 'noAutomaticRelease'
    | 'successorWithoutKey'
    | 'successorUnconfirmed'
    | 'protocolsUnanswered'
    | 'reviewOverdue';
  title: string;
  message: string;
}

function canReleaseWithoutOwner({ state, trigger, isDeniedByDefault }: HandoffRule): boolean {
  return (
    state === 'released' ||
    (state !== 'cancelled' && !(trigger === 'emergency' && isDeniedByDefault))
  );
}

/** Returns what stands beside the badge without changing it. `record` is the owner's snapshot. */
export function getRecordWarnings(record: RecordSnapshot, now: Date): RecordWarning[] {
  const getAgeDays = (timestamp: string): number =>
    (now.getTime() - Date.parse(timestamp)) / DAY_MS;
  const successors = record.members.filter(
    ({ role, state }) => role === 'successor' && state === 'active'
  );
  const successorRules = record.handoff.rules.filter(({ memberId }) =>
    successors.some(({ id }) => id === memberId)
  );
  const { protocols } = record.lists;
  const warnings: RecordWarning[] = [];

  // Without an active successor, the checklist already says what is missing.
  if (successors.length > 0 && !successorRules.some(canReleaseWithoutOwner)) {
    warnings.push({
      kind: 'noAutomaticRelease',
      title: 'No one can get in without you',
      message: 'Add a hand-off rule that works when you cannot answer.',
    });
  }
  for (const successor of successors) {
    const name = getMemberName(successor);
    if (!successor.hasRecordKey) {
      warnings.push({
        kind: 'successorWithoutKey',
        title: `${name} has no key yet`,
        message: 'Without it they cannot read protected numbers.',
      });
    }
    if (successor.confirmedAt && getAgeDays(successor.confirmedAt) >= MAX_CONFIRMATION_AGE_DAYS) {
      warnings.push({
        kind: 'successorUnconfirmed',
        title: `${name} has not confirmed in a year`,
        message: 'Ask whether they are still willing and reachable.',
      });
    }
  }
  if (!protocols?.isNoneKnown && !protocols?.items.length) {
    warnings.push({
      kind: 'protocolsUnanswered',
      title: 'Rescue plans are not answered',
      message: 'Add a seizure or rescue plan, or say there is none.',
    });
  }
  if (getAgeDays(record.reviewedAt ?? record.createdAt) >= REVIEW_INTERVAL_DAYS) {
    warnings.push({
      kind: 'reviewOverdue',
      title: 'Not reviewed in six months',
      message: 'Check that the essentials are still right.',
    });
  }
  return warnings;
}
