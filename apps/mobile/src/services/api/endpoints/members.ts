import type {
  Invitation,
  InviteMemberRequest,
  MemberAccess,
} from '@kinrelay/shared/members/memberSchemas';
import { apiClient } from '../apiClient';

export async function inviteMember(recordId: string, request: InviteMemberRequest): Promise<void> {
  await apiClient.post(`/records/${recordId}/members`, request);
}

export async function updateMember(
  recordId: string,
  memberId: string,
  access: MemberAccess
): Promise<void> {
  await apiClient.put(`/records/${recordId}/members/${memberId}`, access);
}

export async function resendInvitation(recordId: string, memberId: string): Promise<void> {
  await apiClient.post(`/records/${recordId}/members/${memberId}/resend`);
}

export async function revokeMember(recordId: string, memberId: string): Promise<void> {
  await apiClient.delete(`/records/${recordId}/members/${memberId}`);
}

export async function leaveCircle(recordId: string): Promise<void> {
  await apiClient.delete(`/records/${recordId}/membership`);
}

export async function fetchKeyChallenge(recordId: string): Promise<string> {
  return (await apiClient.post(`/records/${recordId}/membership/challenge`)).data.challenge;
}

export async function confirmSuccessor(recordId: string, secret: string): Promise<void> {
  await apiClient.post(`/records/${recordId}/membership/confirm`, { secret });
}

export async function fetchInvitations(): Promise<Invitation[]> {
  return (await apiClient.get('/invitations')).data;
}

export async function answerInvitation(
  invitationId: string,
  action: 'accept' | 'decline'
): Promise<void> {
  await apiClient.post(`/invitations/${invitationId}/${action}`);
}
