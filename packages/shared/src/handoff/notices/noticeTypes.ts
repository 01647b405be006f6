import type { HandoffEvent } from '../auditSentences';

/** A request's reason is not among these, because it may hold health details. */
export interface NoticeValues {
  ownerName: string;
  successorName: string;
  recordName: string;
  /** Formatted in the recipient's time zone. Empty for an event that has no deadline. */
  deadline: string;
  isDeniedByDefault: boolean;
}

export interface HandoffNotice {
  title: string;
  paragraphs: string[];
  screen: 'home' | 'checkIn' | 'record' | 'handoff' | 'circle' | 'startHere';
}

export type NoticeTemplate = (values: NoticeValues) => HandoffNotice;

/** An event with no template is not sent to that recipient. */
export type NoticeTemplates = Partial<Record<HandoffEvent, NoticeTemplate>>;
