/** Carries ids only. The phone fetches the content over HTTP. */
export type PushEvent =
  | { type: 'record_changed'; recordId: string }
  | { type: 'notification'; userId: string; notificationId: string };

/** Fans an event out to every API process, which forwards it to its connected phones. */
export interface PushService {
  /** Best effort: never throws, because e-mail and the next sync cover a lost event. */
  publish(event: PushEvent): void;
  /** Returns a function that removes `listener`. */
  onMessage(listener: (event: PushEvent) => void): () => void;
  close(): Promise<void>;
}
