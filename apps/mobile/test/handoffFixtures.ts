import {
  buildMemberPermissions,
  buildRecordSnapshot,
} from '@kinrelay/shared/test/buildRecordSnapshot';
import {
  buildHandoffRule,
  buildHandoffState,
  SUCCESSOR_MEMBER_ID,
} from '@kinrelay/shared/test/handoffBuilders';
import { buildMember } from '@kinrelay/shared/test/memberBuilders';

export const RECORD_ID = '00000000-0000-4000-8000-eeeeeeeeeeee';
export const RECORD_PATH = `/records/${RECORD_ID}`;
export const SUCCESSOR_PATH = `${RECORD_PATH}/successors/${SUCCESSOR_MEMBER_ID}`;

/** Builds the owner's snapshot of a record with one successor, Sofia Alvarez. */
export function buildOwnerRecord(handoff = {}, overrides = {}) {
  return buildRecordSnapshot({
    id: RECORD_ID,
    members: [buildMember({ id: SUCCESSOR_MEMBER_ID, role: 'successor' })],
    handoff: buildHandoffState({ rules: [buildHandoffRule()], ...handoff }),
    ...overrides,
  });
}

export function buildSuccessorRecord(handoff = {}, { isReleased = false } = {}) {
  return buildOwnerRecord(handoff, {
    permissions: buildMemberPermissions({
      role: 'successor',
      memberId: SUCCESSOR_MEMBER_ID,
      isReleased,
    }),
  });
}
