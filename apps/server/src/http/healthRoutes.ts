import { MINUTE_MS } from '@kinrelay/shared/common/dates';
import { sql } from 'drizzle-orm';
import type { Dependencies } from '../dependencies';
import { getHandoffJobHeartbeat } from '../features/handoff/heartbeats';
import { ServiceUnavailableError } from './errors';
import type { Router } from './Router';

const MAX_HANDOFF_JOB_SILENCE_MS = 5 * MINUTE_MS;
const PROBE_CONFIG = { access: { caller: 'public' } } as const;

export function registerHealthRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/health', {
    config: PROBE_CONFIG,
    schema: { summary: 'Liveness: the process answers' },
    handler: () => ({ status: 'ok' }),
  });

  router.get('/ready', {
    config: PROBE_CONFIG,
    schema: { summary: 'Readiness: PostgreSQL answers' },
    handler: async () => {
      await dependencies.database.execute(sql`SELECT 1`).catch(() => {
        throw new ServiceUnavailableError('service_unavailable', 'PostgreSQL is unreachable');
      });
      return { status: 'ok' };
    },
  });

  // Separate from readiness: a stalled job must raise an alert, not take the API out of service.
  router.get('/health/handoff', {
    config: PROBE_CONFIG,
    schema: { summary: 'The hand-off job has run in the last 5 minutes' },
    handler: async () => {
      const lastRunAt = await getHandoffJobHeartbeat(dependencies);
      if (
        !lastRunAt ||
        dependencies.clock.now().getTime() - lastRunAt.getTime() > MAX_HANDOFF_JOB_SILENCE_MS
      ) {
        throw new ServiceUnavailableError('service_unavailable', 'The hand-off job has stalled', {
          lastRunAt,
        });
      }
      return { status: 'ok', lastRunAt };
    },
  });
}
