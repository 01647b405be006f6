import { parseArgs } from 'node:util';
import { PAID_PLANS } from '@kinrelay/shared/billing/plans';
import { calendarDateSchema, emailSchema } from '@kinrelay/shared/common/schemas';
import { z } from 'zod';
import { closeDependencies } from './closeDependencies';
import { readConfig } from './config';
import { createDependencies } from './createDependencies';
import type { Dependencies } from './dependencies';
import { grantPlan } from './features/billing/grantPlan';
import { reencryptContent } from './services/encryption/reencryptContent';

const USAGE = `Usage:
  npm run operator -- grant-plan --email <address> --plan <family|guardian> --until <YYYY-MM-DD>
  npm run operator -- rotate-keys`;

const commandSchema = z.discriminatedUnion('command', [
  z.object({
    command: z.literal('grant-plan'),
    email: emailSchema,
    plan: z.enum(PAID_PLANS),
    until: calendarDateSchema,
  }),
  z.object({ command: z.literal('rotate-keys') }),
]);

async function runCommand(
  dependencies: Dependencies,
  input: z.infer<typeof commandSchema>
): Promise<string> {
  if (input.command === 'grant-plan') {
    await grantPlan(dependencies, { ...input, until: new Date(input.until) });
    return `Granted plan "${input.plan}" to ${input.email} until ${input.until}`;
  }
  const rowCount = await reencryptContent(dependencies);
  return `Re-encrypted ${rowCount} rows with key id ${dependencies.keyRing.activeKeyId}`;
}

async function runOperator(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { email: { type: 'string' }, plan: { type: 'string' }, until: { type: 'string' } },
  });
  const input = commandSchema.safeParse({ command: positionals[0], ...values });
  if (!input.success) {
    throw new Error(`${z.prettifyError(input.error)}\n\n${USAGE}`);
  }

  const dependencies = await createDependencies(readConfig(process.env));
  console.log(await runCommand(dependencies, input.data));
  await closeDependencies(dependencies);
}

runOperator().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
