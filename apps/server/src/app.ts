import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { fastify, LogController, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { Dependencies } from './dependencies';
import { registerAuditRoutes } from './features/audit/routes';
import { registerAuthRoutes } from './features/auth/routes';
import { registerBillingRoutes } from './features/billing/routes';
import { registerDocumentRoutes } from './features/documents/routes';
import { registerDrillRoutes } from './features/drills/routes';
import { registerExportRoutes } from './features/exports/routes';
import { registerHandoffRoutes } from './features/handoff/routes';
import { registerKeyRoutes } from './features/keys/routes';
import { registerMemberRoutes } from './features/members/routes';
import { registerNotificationRoutes } from './features/notifications/routes';
import { registerRecordRoutes } from './features/records/routes';
import { registerReminderRoutes } from './features/reminders/routes';
import { registerSettingsRoutes } from './features/settings/routes';
import { registerStaffPlanRoutes } from './features/staffPlans/routes';
import { registerSyncRoutes } from './features/sync/routes';
import { registerAccessPolicies } from './http/accessPolicy';
import { NotFoundError } from './http/errors';
import { handleError } from './http/handleError';
import { registerHealthRoutes } from './http/healthRoutes';
import type { Router } from './http/Router';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
const IDLE_CONNECTION_TIMEOUT_MS = 120_000;
const MAX_SOCKET_MESSAGE_BYTES = 1024;

const ROUTE_REGISTRARS: ((router: Router, dependencies: Dependencies) => void | Promise<void>)[] = [
  registerHealthRoutes,
  registerAuthRoutes,
  registerRecordRoutes,
  registerSyncRoutes,
  registerDocumentRoutes,
  registerReminderRoutes,
  registerMemberRoutes,
  registerKeyRoutes,
  registerHandoffRoutes,
  registerNotificationRoutes,
  registerAuditRoutes,
  registerDrillRoutes,
  registerBillingRoutes,
  registerStaffPlanRoutes,
  registerExportRoutes,
  registerSettingsRoutes,
];

export async function createApp(dependencies: Dependencies): Promise<FastifyInstance> {
  const { logger, settings } = dependencies;
  const app = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies,
    // Frees the socket and the partial file of an upload whose phone lost its signal.
    connectionTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    bodyLimit: MAX_JSON_BODY_BYTES,
    // A generated HEAD route would run a download handler, and audit it, without sending the file.
    exposeHeadRoutes: false,
    frameworkErrors: handleError,
    // Fastify's own 503 has no error `code`, and the database stays open until requests finish.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new NotFoundError('not_found', `No ${request.method} route matches the path`);
  });
  // Built once; the @fastify/helmet plugin would build it again for every request.
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  // Otherwise a connection that is busy at shutdown delays the exit by the keep-alive timeout.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });

  await app.register(rateLimit, { max: settings.maxRequestsPerMinute, timeWindow: '1 minute' });
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  await app.register(swagger, {
    openapi: { info: { title: 'Kinrelay API', version: '1.0.0' } },
    transform: jsonSchemaTransform,
  });
  registerAccessPolicies(app, dependencies);

  app.get('/openapi.json', { config: { access: { caller: 'public' } } }, () => app.swagger());
  for (const registerRoutes of ROUTE_REGISTRARS) {
    await app.register(async (router: Router) => registerRoutes(router, dependencies));
  }
  return app;
}
