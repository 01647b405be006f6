import { z } from 'zod';
import { idSchema, sequenceCursorSchema, timestampSchema } from '../common/schemas';

export const NOTIFICATION_CATEGORIES = [
  'handoff',
  'security',
  'access',
  'circle',
  'change',
  'document',
  'reminder',
  'account',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

const inboxNotificationSchema = z.object({
  id: idSchema,
  /** Increases with each notification. It orders the inbox and is its paging cursor. */
  sequence: z.int(),
  category: z.enum(NOTIFICATION_CATEGORIES),
  title: z.string(),
  paragraphs: z.array(z.string()),
  linkPath: z.string().optional(),
  createdAt: timestampSchema,
  isRead: z.boolean(),
});
export type InboxNotification = z.infer<typeof inboxNotificationSchema>;

export const inboxQuerySchema = z.object({ cursor: sequenceCursorSchema });

export const inboxPageSchema = z.object({
  notifications: z.array(inboxNotificationSchema),
  nextCursor: z.int().nullable(),
});
export type InboxPage = z.infer<typeof inboxPageSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.int() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

export const markReadRequestSchema = z.object({ throughSequence: z.int().positive() });
