export interface AuditSubjects {
  /** The actor's name at the time of the event, or "Kinrelay" for a job. */
  actorName: string;
  /** The name of the person, document or item that the event concerns. */
  targetLabel: string;
}

/** Maps an audit action to the sentence that the audit log shows for it. */
export type AuditSentences = Record<string, (subjects: AuditSubjects) => string>;
