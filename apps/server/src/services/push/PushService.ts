/** Carries ids only. The phone fetches the content over HTTP. */
export type PushEvent =
  | { type: 'record_changed'; recordId: string }
  | { type: 'notification'; userId: string; notificationId: string }
  /** This process has started or resumed listening, and missed any earlier event. */
  | { type: 'listening' };

export type PushListener = (events: PushEvent[]) => void;

/** Fans an event out to every API process, which forwards it to its connected phones. */
export interface PushService {
  /** Best effort: never throws, because e-mail and the next sync cover a lost event. */
  publish(event: PushEvent): void;
  /** Returns a function that removes `listener`. */
  onMessage(listener: PushListener): () => void;
  close(): Promise<void>;
}
