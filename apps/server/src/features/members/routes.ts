import { idSchema, recordParamsSchema } from '@kinrelay/shared/common/schemas';
import {
  confirmSuccessorRequestSchema,
  invitationSchema,
  inviteMemberRequestSchema,
  keyChallengeResponseSchema,
  memberAccessSchema,
} from '@kinrelay/shared/members/memberSchemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';
import { acceptInvitation, declineInvitation } from './answerInvitation';
import { confirmSuccessor, createKeyChallenge } from './confirmSuccessor';
import { inviteMember } from './inviteMember';
import { leaveCircle } from './leaveCircle';
import { listInvitations } from './listInvitations';
import { resendInvitation } from './resendInvitation';
import { revokeMember } from './revokeMember';
import { updateMember } from './updateMember';

const memberParamsSchema = recordParamsSchema.extend({ memberId: idSchema });
const invitationParamsSchema = z.object({ invitationId: idSchema });

export function registerMemberRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/records/:recordId/members', {
    config: { access: { caller: 'owner', requiresActivePlan: true } },
    schema: {
      summary: 'Invite someone to the circle',
      params: recordParamsSchema,
      body: inviteMemberRequestSchema,
      response: { 201: z.object({ id: idSchema }) },
    },
    handler: async ({ recordAccess, body }, reply) =>
      reply.status(201).send({ id: await inviteMember(dependencies, recordAccess, body) }),
  });

  router.put('/records/:recordId/members/:memberId', {
    config: { access: { caller: 'owner', requiresActivePlan: true } },
    schema: {
      summary: 'Replace a member’s role, grants and end date',
      params: memberParamsSchema,
      body: memberAccessSchema,
    },
    handler: async ({ recordAccess, params, body }, reply) => {
      await updateMember(dependencies, recordAccess, params.memberId, body);
      return reply.status(204).send();
    },
  });

  router.post('/records/:recordId/members/:memberId/resend', {
    config: { access: { caller: 'owner', requiresActivePlan: true } },
    schema: { summary: 'Send an invitation again', params: memberParamsSchema },
    handler: async ({ recordAccess, params }, reply) => {
      await resendInvitation(dependencies, recordAccess, params.memberId);
      return reply.status(204).send();
    },
  });

  router.delete('/records/:recordId/members/:memberId', {
    config: { access: { caller: 'owner' } },
    schema: { summary: 'Revoke a member or withdraw an invitation', params: memberParamsSchema },
    handler: async ({ recordAccess, params }, reply) => {
      await revokeMember(dependencies, recordAccess, params.memberId);
      return reply.status(204).send();
    },
  });

  router.delete('/records/:recordId/membership', {
    config: { access: { caller: 'circle' } },
    schema: { summary: 'Leave the circle', params: recordParamsSchema },
    handler: async ({ recordAccess }, reply) => {
      await leaveCircle(dependencies, recordAccess);
      return reply.status(204).send();
    },
  });

  router.post('/records/:recordId/membership/challenge', {
    config: { access: { caller: 'successor' } },
    schema: {
      summary: 'Get a secret that only the caller’s private key decrypts',
      params: recordParamsSchema,
      response: { 200: keyChallengeResponseSchema },
    },
    handler: async ({ recordAccess }) => ({
      challenge: await createKeyChallenge(dependencies, recordAccess),
    }),
  });

  router.post('/records/:recordId/membership/confirm', {
    config: { access: { caller: 'successor', requiresReverification: true } },
    schema: {
      summary: 'Confirm being willing, able to sign in and in possession of the private key',
      params: recordParamsSchema,
      body: confirmSuccessorRequestSchema,
    },
    handler: async ({ recordAccess, body }, reply) => {
      await confirmSuccessor(dependencies, recordAccess, body.secret);
      return reply.status(204).send();
    },
  });

  router.get('/invitations', {
    config: { access: { caller: 'enrolled' } },
    schema: {
      summary: 'List the invitations to the caller’s address',
      response: { 200: z.array(invitationSchema) },
    },
    handler: ({ caller }) => listInvitations(dependencies, caller),
  });

  router.post('/invitations/:invitationId/accept', {
    config: { access: { caller: 'enrolled' } },
    schema: { summary: 'Accept an invitation', params: invitationParamsSchema },
    handler: async ({ caller, params }, reply) => {
      await acceptInvitation(dependencies, caller, params.invitationId);
      return reply.status(204).send();
    },
  });

  router.post('/invitations/:invitationId/decline', {
    config: { access: { caller: 'enrolled' } },
    schema: { summary: 'Decline an invitation', params: invitationParamsSchema },
    handler: async ({ caller, params }, reply) => {
      await declineInvitation(dependencies, caller, params.invitationId);
      return reply.status(204).send();
    },
  });
}
