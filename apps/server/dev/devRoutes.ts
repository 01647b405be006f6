import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Router } from '../src/http/Router';
import { advanceClock } from './advanceClock';
import type { DevDependencies } from './createDevDependencies';
import { runJobsOnce } from './runJobsOnce';

const PUBLIC_CONFIG = { access: { caller: 'public' } } as const;

const inboxSchema = z.array(
  z.object({
    id: z.string(),
    to: z.array(z.object({ address: z.string() })),
    subject: z.string(),
    text: z.string(),
  })
);

interface InboxMessage {
  id: string;
  to: string | undefined;
  subject: string;
  text: string;
  code: string | undefined;
}

/** Lists the inbox, newest first. */
async function listInboxMessages(inboxUrl: string): Promise<InboxMessage[]> {
  const response = await fetch(`${inboxUrl}/api/email`);
  return inboxSchema
    .parse(await response.json())
    .map((message) => ({
      ...message,
      to: message.to[0]?.address,
      code: /^\d{6}$/m.exec(message.text)?.[0],
    }))
    .reverse();
}

/** Routes for the preview's panel. */
export async function registerDevRoutes(
  router: Router,
  dependencies: DevDependencies,
  inboxUrl: string
): Promise<void> {
  const { database, clock } = dependencies;

  // Stored rows carry the advanced time, so the offset has to survive a restart.
  await database.execute(sql`CREATE TABLE IF NOT EXISTS dev_clock_advances (duration_ms float8)`);
  const { rows } = await database.execute(sql`SELECT sum(duration_ms) FROM dev_clock_advances`);
  clock.offsetMs = Number(rows[0]?.sum);

  router.get('/dev/state', { config: PUBLIC_CONFIG }, async () => ({
    clockOffsetMs: clock.offsetMs,
    inboxUrl,
    messages: await listInboxMessages(inboxUrl),
  }));

  router.post('/dev/clock', {
    config: PUBLIC_CONFIG,
    schema: { body: z.object({ durationMs: z.int().min(0) }) },
    handler: async ({ body }) => {
      await database.execute(sql`INSERT INTO dev_clock_advances VALUES (${body.durationMs})`);
      await advanceClock(dependencies, body.durationMs);
      // The second pass starts the windows whose warnings the first pass delivered.
      await runJobsOnce(dependencies);
      await runJobsOnce(dependencies);
      return { clockOffsetMs: clock.offsetMs };
    },
  });
}
