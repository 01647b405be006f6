import {
  inboxPageSchema,
  inboxQuerySchema,
  markReadRequestSchema,
  unreadCountSchema,
} from '@kinrelay/shared/notifications/notificationSchemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';
import { createSocketHandler } from './createSocketHandler';
import { getInboxPage, getUnreadCount, markInboxRead } from './inbox';
import { renderLinkPage } from './renderLinkPage';

export function registerNotificationRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/notifications', {
    config: { access: { caller: 'enrolled' } },
    schema: {
      summary: 'List the caller’s notifications, newest first',
      querystring: inboxQuerySchema,
      response: { 200: inboxPageSchema },
    },
    handler: ({ caller, query }) => getInboxPage(dependencies, caller.userId, query.cursor),
  });

  router.get('/notifications/unread-count', {
    config: { access: { caller: 'enrolled' } },
    schema: { summary: 'Count unread notifications', response: { 200: unreadCountSchema } },
    handler: ({ caller }) => getUnreadCount(dependencies, caller.userId),
  });

  router.post('/notifications/read', {
    config: { access: { caller: 'enrolled' } },
    schema: { summary: 'Mark notifications as read', body: markReadRequestSchema },
    handler: async ({ caller, body }, reply) => {
      await markInboxRead(dependencies, caller.userId, body.throughSequence);
      return reply.status(204).send();
    },
  });

  router.get(
    '/push',
    {
      config: { access: { caller: 'public' } },
      schema: { summary: 'Open the push socket, which authenticates in its first message' },
      websocket: true,
    },
    createSocketHandler(router, dependencies)
  );

  router.get('/open/*', {
    config: { access: { caller: 'public' } },
    schema: {
      summary: 'Show a page that opens a screen of the app',
      params: z.object({ '*': z.string() }),
    },
    exposeHeadRoute: true,
    handler: ({ params }, reply) =>
      reply.type('text/html; charset=utf-8').send(renderLinkPage(params['*'])),
  });
}
