import { z } from 'zod';
import { SECOND_MS } from '../common/dates';
import { idSchema } from '../common/schemas';

export const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;

/** The socket's counterpart of HTTP 401. */
export const SESSION_INVALID_CLOSE_CODE = 4401;

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('register'), token: z.string() }),
  z.object({ type: z.literal('acknowledge'), notificationId: idSchema }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export type PushMessage =
  /** Follows registration, and any gap in which the server may have lost events. */
  | { type: 'connected' }
  | { type: 'record_changed'; recordId: string }
  | { type: 'notification'; notificationId: string; title: string; linkPath?: string };

export type ServerMessage = PushMessage | { type: 'heartbeat' };
