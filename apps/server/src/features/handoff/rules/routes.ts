import {
  armRuleRequestSchema,
  denyByDefaultRequestSchema,
  ruleParamsSchema,
  successorParamsSchema,
} from '@kinrelay/shared/handoff/handoffSchemas';
import type { Dependencies } from '../../../dependencies';
import type { Router } from '../../../http/Router';
import { armRule } from './armRule';
import { cancelRule } from './cancelRule';
import { endAccess } from './endAccess';
import { sendTestNotices } from './sendTestNotices';
import { setDenyByDefault } from './setDenyByDefault';

export function registerRuleRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/records/:recordId/successors/:memberId/rules', {
    config: { access: { caller: 'owner', requiresActivePlan: true } },
    schema: {
      summary: 'Create or replace a scheduled or check-in rule',
      params: successorParamsSchema,
      body: armRuleRequestSchema,
    },
    handler: async ({ recordAccess, params, body }, reply) => {
      await armRule(dependencies, recordAccess, params.memberId, body);
      return reply.status(204).send();
    },
  });

  router.delete('/records/:recordId/successors/:memberId/rules/:trigger', {
    config: { access: { caller: 'owner' } },
    schema: { summary: 'Cancel a scheduled or check-in rule', params: ruleParamsSchema },
    handler: async ({ recordAccess, params }, reply) => {
      await cancelRule(dependencies, recordAccess, params.memberId, params.trigger);
      return reply.status(204).send();
    },
  });

  router.put('/records/:recordId/successors/:memberId/deny-by-default', {
    config: { access: { caller: 'owner' } },
    schema: {
      summary: 'Set the outcome of an unanswered emergency request',
      params: successorParamsSchema,
      body: denyByDefaultRequestSchema,
    },
    handler: async ({ recordAccess, params, body }, reply) => {
      await setDenyByDefault(dependencies, recordAccess, params.memberId, body.isDeniedByDefault);
      return reply.status(204).send();
    },
  });

  router.post('/records/:recordId/successors/:memberId/test', {
    config: { access: { caller: 'owner' } },
    schema: { summary: 'Send hand-off notices marked as a test', params: successorParamsSchema },
    handler: async ({ recordAccess, params }, reply) => {
      await sendTestNotices(dependencies, recordAccess, params.memberId);
      return reply.status(204).send();
    },
  });

  router.post('/records/:recordId/successors/:memberId/end-access', {
    config: { access: { caller: 'owner' } },
    schema: { summary: 'Undo a release', params: successorParamsSchema },
    handler: async ({ recordAccess, params }, reply) => {
      await endAccess(dependencies, recordAccess, params.memberId);
      return reply.status(204).send();
    },
  });
}
