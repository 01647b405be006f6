import { idSchema } from '@kinrelay/shared/common/schemas';
import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import type { Queryable } from '../database/database';
import { definePreparedQuery } from '../database/definePreparedQuery';
import type { Dependencies } from '../dependencies';
import {
  assertReverified,
  hashBearerToken,
  SESSION_COLUMNS,
  verifySession,
  type Caller,
} from '../features/auth/authenticateSession';
import { sessions, users } from '../features/auth/tables';
import { selectAccessRows, type AccessRows } from '../features/records/accessRows';
import {
  assertPlanActive,
  decideRecordAccess,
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

/** Reads the session together with its user's access to the record in the path, if there is one. */
const getCallerQuery = definePreparedQuery((database) =>
  database
    .select({ ...SESSION_COLUMNS, accessRows: selectAccessRows(sessions.userId) })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_caller')
);

function getPathId({ params }: FastifyRequest, parameterName: 'id' | 'recordId'): string | null {
  const value = (params as Record<string, string | undefined>)[parameterName];
  return value && idSchema.safeParse(value).success ? value : null;
}

async function getRecordAccess(
  dependencies: Dependencies,
  request: FastifyRequest,
  { findRecordId }: RecordPolicy,
  pathAccessRows: AccessRows
): Promise<RecordAccess> {
  if (!findRecordId) {
    return decideRecordAccess(pathAccessRows, request.caller, dependencies.clock.now());
  }
  const id = getPathId(request, 'id');
  const recordId = id && (await findRecordId(dependencies.database, id));
  if (!recordId) {
    throw new NotFoundError(
      'record_not_found',
      'The path names no record in the circles of the caller'
    );
  }
  return resolveRecordAccess(dependencies, request.caller, recordId);
}

function enforceRecordPolicy(access: RecordAccess, policy: RecordPolicy): void {
  if (policy.caller !== 'circle' && policy.caller !== access.permissions.role) {
    throw new ForbiddenError(
      'access_denied',
      `role "${access.permissions.role}" is not "${policy.caller}"`
    );
  }
  if (policy.requiresActivePlan) {
    assertPlanActive(access);
  }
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
    const [session] = await getCallerQuery(dependencies.database).execute({
      tokenHash: hashBearerToken(request.headers.authorization),
      recordId: getPathId(request, 'recordId'),
      now: dependencies.clock.now(),
    });
    request.caller = await verifySession(dependencies, session, request.ip);
    if (policy.caller !== 'signedIn' && !request.caller.mfaEnrolled) {
      throw new ForbiddenError('mfa_enrolment_required', 'mfaEnrolled is false for the caller');
    }
    if (isRecordPolicy(policy)) {
      const accessRows = session?.accessRows ?? [];
      request.recordAccess = await getRecordAccess(dependencies, request, policy, accessRows);
      enforceRecordPolicy(request.recordAccess, policy);
    }
    if (policy.requiresReverification) {
      assertReverified(request.caller, dependencies.clock.now());
    }
  });
}
