import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kinrelay/shared/common/dates';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { listNotificationKinds } from '../../../test/fixtures';
import {
  createPendingRuleFixture,
  getFutureTimestamp,
  runJobsAfter,
  simulateOutage,
} from '../../../test/handoffFixtures';
import { createLogger } from '../../services/logging/createLogger';
import { careRecords } from '../records/tables';
import { getAvailability, getHandoffJobHeartbeat, recordHeartbeat } from './heartbeats';
import { heartbeats } from './tables';

// The API's heartbeat timer would otherwise end a simulated outage.
vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
afterAll(() => vi.useRealTimers());
const server = await createTestServer({ logger: createLogger('error') });

// The rules of earlier tests would otherwise keep sending e-mail as the clock advances.
afterEach(() => server.database.delete(careRecords));

describe('an outage', () => {
  it('from Monday 10:00 to Thursday 09:00 moves a Wednesday deadline to Friday 09:00', async () => {
    const { owner, getRule } = await createPendingRuleFixture(server);
    const expectedDecideBy = getFutureTimestamp(server, 4 * DAY_MS);
    await runJobsAfter(server, HOUR_MS);

    await simulateOutage(server, 71 * HOUR_MS);
    await runJobsAfter(server, 0);

    expect(await getRule('missed_checkin')).toMatchObject({
      state: 'pending',
      decideBy: expectedDecideBy,
    });
    const kinds = await listNotificationKinds(server, owner);
    expect(kinds.filter((kind) => kind === 'handoff_interrupted')).toHaveLength(1);
  });

  it('extends the window when the job starts before the API', async () => {
    const { getRule } = await createPendingRuleFixture(server);

    server.clock.offsetMs += 3 * DAY_MS;
    await server.runJobs();
    await recordHeartbeat(server.dependencies, 'api');

    expect((await getRule('missed_checkin')).decideBy).toBe(getFutureTimestamp(server, DAY_MS));
  });

  it('of the API alone holds the release while it lasts', async () => {
    const { isReleased } = await createPendingRuleFixture(server);
    const lastAt = server.clock.now();
    await server.advanceClock(49 * HOUR_MS);

    await server.database
      .update(heartbeats)
      .set({ lastAt })
      .where(eq(heartbeats.processRole, 'api'));
    await server.runJobs();
    await recordHeartbeat(server.dependencies, 'api');

    expect(await isReleased()).toBe(false);
  });

  it('of 15 minutes does not extend the window', async () => {
    const { isReleased } = await createPendingRuleFixture(server);
    await runJobsAfter(server, 48 * HOUR_MS - MINUTE_MS);

    await simulateOutage(server, 15 * MINUTE_MS);
    await server.runJobs();

    expect(await isReleased()).toBe(true);
  });

  it('extends a window at most three times', async () => {
    const { getRule } = await createPendingRuleFixture(server);
    const states = [];

    for (let outageCount = 0; outageCount < 4; outageCount += 1) {
      await simulateOutage(server, 3 * DAY_MS);
      await server.runJobs();
      states.push((await getRule('missed_checkin')).state);
    }

    expect(states).toEqual(['pending', 'pending', 'pending', 'released']);
  });
});

it('reports when the job last ran', async () => {
  await runJobsAfter(server, HOUR_MS);

  const heartbeatAt = await getHandoffJobHeartbeat(server.dependencies);

  expect(heartbeatAt).toEqual(server.clock.now());
});

it("records the API's heartbeat every 15 seconds", async () => {
  server.clock.offsetMs += 15_000;

  vi.advanceTimersByTime(15_000);

  await expect
    .poll(() => getAvailability(server.dependencies))
    .toMatchObject({ apiHeartbeatAt: server.clock.now() });
});
