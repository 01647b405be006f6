import { idSchema } from '@kinrelay/shared/common/schemas';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import type { Queryable } from '../database/database';
import type { Dependencies } from '../dependencies';
import {
  assertReverified,
  authenticateSession,
  type Caller,
} from '../features/auth/authenticateSession';
import {
  assertPlanActive,
  resolveRecordAccess,
  type RecordAccess,
} from '../features/records/resolveRecordAccess';
import { ForbiddenError, NotFoundError } from './errors';

interface AccountPolicy {
  /** `signedIn` also admits a user who has not enrolled a second factor. */
  caller: 'public' | 'signedIn' | 'enrolled';
  requiresReverification?: boolean;
}

interface RecordPolicy {
  /** `circle` is the owner or any active member; the operation then checks the scope. */
  caller: 'circle' | 'owner' | 'successor';
  requiresReverification?: boolean;
  /** Responds 402 while the owner's plan has lapsed. */
  requiresActivePlan?: boolean;
  /** For a path with no `:recordId`: maps its `:id` parameter to the record. */
  findRecordId?: (database: Queryable, id: string) => Promise<string | undefined>;
}

export type AccessPolicy = AccountPolicy | RecordPolicy;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessPolicy;
  }
  interface FastifyRequest {
    /** Set unless the route is public. */
    caller: Caller;
    /** Set on routes with a record policy. */
    recordAccess: RecordAccess;
  }
  interface FastifyInstance {
    routeTable: RouteOptions[];
  }
}

export function isRecordPolicy(policy: AccessPolicy): policy is RecordPolicy {
  return ['circle', 'owner', 'successor'].includes(policy.caller);
}

async function getRecordId(
  database: Queryable,
  request: FastifyRequest,
  { findRecordId }: RecordPolicy
): Promise<string> {
  const params = request.params as { recordId?: string; id?: string };
  const pathId = idSchema.safeParse(findRecordId ? params.id : params.recordId).data;
  const recordId = pathId && findRecordId ? await findRecordId(database, pathId) : pathId;
  if (!recordId) {
    throw new NotFoundError(
      'record_not_found',
      'The path names no record in the circles of the caller'
    );
  }
  return recordId;
}

async function enforceRecordPolicy(
  dependencies: Dependencies,
  request: FastifyRequest,
  policy: RecordPolicy
): Promise<void> {
  const recordId = await getRecordId(dependencies.database, request, policy);
  const access = await resolveRecordAccess(dependencies, request.caller, recordId);
  if (policy.caller !== 'circle' && policy.caller !== access.permissions.role) {
    throw new ForbiddenError(
      'access_denied',
      `role "${access.permissions.role}" is not "${policy.caller}"`
    );
  }
  if (policy.requiresActivePlan) {
    assertPlanActive(access);
  }
  request.recordAccess = access;
}

/** Enforces `config.access` before the body is read. A route that declares none fails at start-up. */
export function registerAccessPolicies(app: FastifyInstance, dependencies: Dependencies): void {
  app.decorateRequest('caller');
  app.decorateRequest('recordAccess');
  app.decorate('routeTable', []);

  app.addHook('onRoute', (route) => {
    if (!route.config?.access) {
      throw new Error(`Route ${route.method} ${route.url} declares no config.access`);
    }
    app.routeTable.push(route);
  });

  // `preParsing` follows the rate limiter's `onRequest` hook, so a refused request costs no query.
  app.addHook('preParsing', async (request) => {
    const policy = request.routeOptions.config.access;
    if (!policy || policy.caller === 'public') {
      return;
    }
    request.caller = await authenticateSession(
      dependencies,
      request.headers.authorization,
      request.ip
    );
    if (policy.caller !== 'signedIn' && !request.caller.mfaEnrolled) {
      throw new ForbiddenError('mfa_enrolment_required', 'mfaEnrolled is false for the caller');
    }
    if (isRecordPolicy(policy)) {
      await enforceRecordPolicy(dependencies, request, policy);
    }
    if (policy.requiresReverification) {
      assertReverified(request.caller, dependencies.clock.now());
    }
  });
}
