import { z } from 'zod';

/** The REST request that a queued edit becomes. */
export interface EditRequest {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  data?: object;
}

/** A snapshot with at least this `revision` contains the edit. */
export const editResponseSchema = z.object({ revision: z.int() });
export type EditResponse = z.infer<typeof editResponseSchema>;
