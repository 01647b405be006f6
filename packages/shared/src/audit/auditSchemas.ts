import { z } from 'zod';
import { calendarDateSchema, idSchema, timestampSchema, timeZoneSchema } from '../common/schemas';

export const AUDIT_KINDS = ['read', 'edit', 'circle', 'handoff'] as const;
export type AuditKind = (typeof AUDIT_KINDS)[number];

export const AUDIT_KIND_LABELS: Record<AuditKind, string> = {
  read: 'Views',
  edit: 'Changes',
  circle: 'Circle',
  handoff: 'Hand-off',
};

export const auditEventSchema = z.object({
  id: idSchema,
  at: timestampSchema,
  kind: z.enum(AUDIT_KINDS),
  action: z.string(),
  actorName: z.string(),
  sentence: z.string(),
  /** Set only on the caller's own events. */
  ip: z.string().nullable(),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

export const auditQuerySchema = z
  .object({
    actorId: idSchema.optional(),
    kind: z.enum(AUDIT_KINDS).optional(),
    /** Both dates are inclusive, and are days in `timeZone`. */
    fromDate: calendarDateSchema.optional(),
    toDate: calendarDateSchema.optional(),
    timeZone: timeZoneSchema.default('UTC'),
    /** The `nextCursor` of the previous page. */
    cursor: idSchema.optional(),
  })
  .refine(({ fromDate, toDate }) => !fromDate || !toDate || fromDate <= toDate, {
    path: ['toDate'],
    message: 'The last day cannot be before the first day.',
  });
export type AuditQuery = z.infer<typeof auditQuerySchema>;
export type AuditFilter = Pick<AuditQuery, 'actorId' | 'kind' | 'fromDate' | 'toDate'>;

export const auditPageSchema = z.object({
  events: z.array(auditEventSchema),
  nextCursor: idSchema.nullable(),
});
export type AuditPage = z.infer<typeof auditPageSchema>;

export const auditActorSchema = z.object({ id: idSchema, name: z.string() });
export type AuditActor = z.infer<typeof auditActorSchema>;
