import type { NoticeTemplates } from './noticeTypes';

/** For every active member other than the successor concerned. */
export const CIRCLE_NOTICES: NoticeTemplates = {
  'ownership_transfer.claimed': ({ ownerName, successorName, recordName, deadline }) => ({
    title: `${successorName} is asking to take over ${recordName}’s record`,
    paragraphs: [
      `${ownerName} allowed this in advance, and can object until ${deadline}.`,
      `If this does not seem right, please contact ${ownerName}.`,
    ],
    screen: 'record',
  }),
  'ownership_transfer.cancelled': ({ ownerName, successorName, recordName }) => ({
    title: `${ownerName} still owns ${recordName}’s record`,
    paragraphs: [`The transfer to ${successorName} was stopped.`],
    screen: 'record',
  }),
  'ownership_transfer.completed': ({ ownerName, successorName, recordName }) => ({
    title: `${successorName} now owns ${recordName}’s record`,
    paragraphs: [
      'You are still in the circle, and what you can see has not changed.',
      `Hand-off dates and check-in rules that ${ownerName} set are turned off. Successors can still ask for emergency access.`,
    ],
    screen: 'record',
  }),
};
