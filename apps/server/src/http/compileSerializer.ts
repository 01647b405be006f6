import { z } from 'zod';

/**
 * Validates a response and drops the keys that its schema does not declare. The type provider's
 * serializer does so with `encode`, which bypasses the fast path of `z.compile`.
 */
export function compileSerializer({ schema }: { schema: z.ZodType }): (data: unknown) => string {
  const compiledSchema = z.compile(schema);
  return (data) => JSON.stringify(compiledSchema.parse(data));
}
