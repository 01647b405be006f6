import type { ArmRuleRequest, OptionalTrigger } from '@kinrelay/shared/handoff/handoffSchemas';
import { apiClient } from '../apiClient';

interface SuccessorIds {
  recordId: string;
  memberId: string;
}

function getSuccessorPath({ recordId, memberId }: SuccessorIds): string {
  return `/records/${recordId}/successors/${memberId}`;
}

export async function armRule(successor: SuccessorIds, request: ArmRuleRequest): Promise<void> {
  await apiClient.post(`${getSuccessorPath(successor)}/rules`, request);
}

export async function cancelRule(successor: SuccessorIds, trigger: OptionalTrigger): Promise<void> {
  await apiClient.delete(`${getSuccessorPath(successor)}/rules/${trigger}`);
}

export async function setDenyByDefault(
  successor: SuccessorIds,
  isDeniedByDefault: boolean
): Promise<void> {
  await apiClient.put(`${getSuccessorPath(successor)}/deny-by-default`, { isDeniedByDefault });
}

export async function setTransferPermission(
  successor: SuccessorIds,
  isAllowed: boolean
): Promise<void> {
  await apiClient.put(`${getSuccessorPath(successor)}/transfer-permission`, { isAllowed });
}

export async function sendTestNotices(successor: SuccessorIds): Promise<void> {
  await apiClient.post(`${getSuccessorPath(successor)}/test`);
}

export async function endAccess(successor: SuccessorIds): Promise<void> {
  await apiClient.post(`${getSuccessorPath(successor)}/end-access`);
}

export async function objectToOwnershipClaim(successor: SuccessorIds): Promise<void> {
  await apiClient.delete(`${getSuccessorPath(successor)}/ownership-claim`);
}

export async function createEmergencyRequest(recordId: string, reason: string): Promise<void> {
  await apiClient.post(`/records/${recordId}/emergency-requests`, { reason });
}

export async function decideEmergencyRequest(
  recordId: string,
  requestId: string,
  decision: 'approve' | 'deny' | 'cancel'
): Promise<void> {
  await apiClient.post(`/records/${recordId}/emergency-requests/${requestId}/${decision}`);
}

export async function claimOwnership(recordId: string): Promise<void> {
  await apiClient.post(`/records/${recordId}/ownership-claim`);
}

export async function withdrawOwnershipClaim(recordId: string): Promise<void> {
  await apiClient.delete(`/records/${recordId}/ownership-claim`);
}
