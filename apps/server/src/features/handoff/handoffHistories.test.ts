import { HOUR_MS } from '@kinrelay/shared/common/dates';
import {
  getActionType,
  historyArbitrary,
  includesTick,
  outagesArbitrary,
  TICK_COUNT,
  TICK_HOURS,
} from '@kinrelay/shared/test/handoffHistories/arbitraries';
import { findViolation } from '@kinrelay/shared/test/handoffHistories/oracle';
import { eq, inArray } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, it, vi } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { createHandoffFixture, getFutureTimestamp } from '../../../test/handoffFixtures';
import { createLogger } from '../../services/logging/createLogger';
import { sendDueEmails } from '../notifications/sendDueEmails';
import { notifications } from '../notifications/tables';
import { careRecords } from '../records/tables';
import { recordHeartbeat } from './heartbeats';
import { processDueHandoffs } from './processDueHandoffs';
import { emergencyRequests, handoffRules, heartbeats } from './tables';

const TICK_MS = TICK_HOURS * HOUR_MS;
const HISTORIES_PER_SEED = 25;
const SEED_COUNT = Number(process.env.HANDOFF_SEED_COUNT ?? 2);

const failingAddresses = new Set();

// The API's heartbeat timer would otherwise end a simulated outage.
vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
afterAll(() => vi.useRealTimers());
const server = await createTestServer({
  logger: createLogger('error'),
  mailer: {
    async sendMail({ to }) {
      if (failingAddresses.has(to)) {
        throw new Error('The SMTP connection timed out');
      }
      return 'accepted';
    },
  },
});

async function createHistoryRun(history) {
  const fixture = await createHandoffFixture(server);
  const { intervalDays, graceDays, releaseTick, isDeniedByDefault } = history;
  await fixture.armRule({ trigger: 'missed_checkin', intervalDays, graceDays });
  await fixture.armRule({
    trigger: 'scheduled',
    releaseAt: getFutureTimestamp(server, releaseTick * TICK_MS),
  });
  await fixture.owner.put(`${fixture.successorPath}/deny-by-default`, { isDeniedByDefault });
  return { ...fixture, history, observations: [] };
}

const ACTIONS = {
  checkIn: ({ owner }) => owner.post('/check-in'),
  pause: ({ owner }) => owner.put('/check-in/pause', { days: 10 }),
  request: ({ requestAccess }) => requestAccess(),
  approve: async ({ getRequest, decideRequest }) =>
    (await getRequest()) && decideRequest('approve'),
  deny: async ({ getRequest, decideRequest }) => (await getRequest()) && decideRequest('deny'),
  endAccess: ({ owner, successorPath }) => owner.post(`${successorPath}/end-access`),
  revoke: ({ owner, recordPath, successor }) =>
    owner.delete(`${recordPath}/members/${successor.memberId}`),
};

async function advanceToTick(outages, tick) {
  server.clock.offsetMs += TICK_MS;
  const runningRoles = ['api', 'worker'].filter(
    (role) => !includesTick(outages[role], tick - 1) && !includesTick(outages[role], tick)
  );
  await server.database
    .update(heartbeats)
    .set({ lastAt: server.clock.now() })
    .where(inArray(heartbeats.processRole, runningRoles));
  if (!includesTick(outages.api, tick)) {
    await recordHeartbeat(server.dependencies, 'api');
  }
}

async function recordObservations(runs, tick) {
  const { database, clock } = server;
  const rules = await database.select().from(handoffRules);
  const requests = await database.select().from(emergencyRequests);
  const notices = await database
    .select()
    .from(notifications)
    .where(eq(notifications.createdAt, clock.now()));
  const listNotices = (label, user) =>
    notices.filter(({ userId }) => userId === user.id).map(({ kind }) => `${label}:${kind}`);

  for (const { owner, successor, observations } of runs) {
    const states = [...rules, ...requests]
      .filter((row) => row.memberId === successor.memberId)
      .map((row) => row.state);
    observations[tick] = {
      isReleased: states.includes('released'),
      isPending: states.includes('pending'),
      isRequestOpen: states.includes('open'),
      notices: [...listNotices('owner', owner), ...listNotices('successor', successor)],
    };
  }
}

/** Runs `histories` side by side, through the same outages. */
async function runHistories(histories, outages) {
  await server.database.delete(careRecords);
  await recordHeartbeat(server.dependencies, 'api');
  await recordHeartbeat(server.dependencies, 'worker');
  const runs = await Promise.all(histories.map(createHistoryRun));

  for (let tick = 1; tick <= TICK_COUNT; tick += 1) {
    await advanceToTick(outages, tick);
    failingAddresses.clear();
    for (const { owner } of runs.filter(({ history }) =>
      includesTick(history.mailFailures, tick)
    )) {
      failingAddresses.add(owner.email).add(owner.secondEmail);
    }
    await Promise.all(runs.map((run) => ACTIONS[getActionType(run.history, outages, tick)]?.(run)));
    if (!includesTick(outages.worker, tick)) {
      await processDueHandoffs(server.dependencies);
      await sendDueEmails(server.dependencies);
    }
    await recordObservations(runs, tick);
  }
  return runs;
}

it.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'makes no early, missed or unnotified transition in the histories of seed %i',
  { timeout: 120_000 },
  async (seed) => {
    const [outages] = fc.sample(outagesArbitrary, { seed, numRuns: 1, unbiased: true });
    const histories = fc.sample(historyArbitrary, {
      seed,
      numRuns: HISTORIES_PER_SEED,
      unbiased: true,
    });

    const runs = await runHistories(histories, outages);

    const violations = runs
      .map(({ history, observations }) => ({
        violation: findViolation(history, outages, observations),
        history,
        outages,
      }))
      .filter(({ violation }) => violation);
    expect(violations).toEqual([]);
  }
);
