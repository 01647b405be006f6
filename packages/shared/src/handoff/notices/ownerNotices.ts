import type { NoticeTemplate, NoticeTemplates } from './noticeTypes';

function createReleaseTemplate(cause: string): NoticeTemplate {
  return ({ successorName, recordName }) => ({
    title: `${successorName} can now read ${recordName}’s record`,
    paragraphs: [cause, 'To undo this, open Hand-off in Kinrelay and choose “End access”.'],
    screen: 'handoff',
  });
}

const createRequestNotice: NoticeTemplate = ({
  successorName,
  recordName,
  deadline,
  isDeniedByDefault,
}) => ({
  title: `${successorName} is asking for emergency access`,
  paragraphs: [
    `${successorName} has asked to read all of ${recordName}’s record. Open Kinrelay to see why, and to approve or deny.`,
    isDeniedByDefault
      ? `If you do not reply by ${deadline}, the request is denied.`
      : `If you do not reply by ${deadline}, they get access.`,
  ],
  screen: 'handoff',
});

export const OWNER_NOTICES: NoticeTemplates = {
  'handoff_rule.advance_notice': ({ successorName, recordName, deadline }) => ({
    title: `${successorName} gets access to ${recordName}’s record soon`,
    paragraphs: [
      `As you planned, ${successorName} can read the whole record from ${deadline}.`,
      'To change the date or turn it off, open Hand-off in Kinrelay before then.',
    ],
    screen: 'handoff',
  }),
  'handoff_rule.expired': ({ successorName, recordName }) => ({
    title: `Choose a new hand-off date for ${successorName}`,
    paragraphs: [
      `The date passed while your account was due to be deleted, so ${successorName} was not given ${recordName}’s record.`,
    ],
    screen: 'handoff',
  }),
  'handoff_rule.pending': ({ successorName, recordName, deadline }) => ({
    title: 'Final notice: check in within 48 hours',
    paragraphs: [
      `You have missed your check-in. ${successorName} will be able to read all of ${recordName}’s record on ${deadline}.`,
      'To stop this, open Kinrelay and tap “I’m here” before then.',
    ],
    screen: 'checkIn',
  }),
  'handoff_rule.released': createReleaseTemplate('A hand-off rule that you set has taken effect.'),
  'handoff.interrupted': ({ successorName, recordName, deadline }) => ({
    title: `Still waiting for you: the hand-off to ${successorName}`,
    paragraphs: [
      'Kinrelay was unavailable for a while, so you may not have been able to respond.',
      `You have until ${deadline} to respond about ${recordName}’s record. Open Hand-off in Kinrelay.`,
    ],
    screen: 'handoff',
  }),
  'handoff.tested': ({ successorName, recordName }) => ({
    title: 'Test: this is how Kinrelay will warn you',
    paragraphs: [
      'This is only a test. Nothing has changed and nobody has new access.',
      `You will get a message like this before ${successorName} is given ${recordName}’s record. If it went to spam, mark it as safe.`,
    ],
    screen: 'handoff',
  }),
  'emergency_request.created': createRequestNotice,
  'emergency_request.restarted': createRequestNotice,
  'emergency_request.approved': createReleaseTemplate('You approved their emergency request.'),
  'emergency_request.auto_released': createReleaseTemplate(
    'Their emergency request had no reply for 72 hours.'
  ),
  'emergency_request.denied': ({ successorName, recordName }) => ({
    title: `You denied ${successorName}’s emergency request`,
    paragraphs: [`Their access to ${recordName}’s record has not changed.`],
    screen: 'handoff',
  }),
  'emergency_request.auto_denied': ({ successorName, recordName }) => ({
    title: `${successorName}’s emergency request was denied`,
    paragraphs: [
      `It had no reply for 72 hours, and you chose to deny by default. Their access to ${recordName}’s record has not changed.`,
    ],
    screen: 'handoff',
  }),
  'emergency_request.cancelled': ({ successorName, recordName }) => ({
    title: `${successorName}’s emergency request was withdrawn`,
    paragraphs: [`You no longer need to reply about ${recordName}’s record.`],
    screen: 'handoff',
  }),
  'ownership_transfer.claimed': ({ successorName, recordName, deadline }) => ({
    title: `${successorName} is asking to take over ${recordName}’s record`,
    paragraphs: [
      `${successorName} becomes the owner on ${deadline}, and you will no longer have access.`,
      'To stop this, open Hand-off in Kinrelay and choose “Keep ownership” before then.',
    ],
    screen: 'handoff',
  }),
  'ownership_transfer.cancelled': ({ successorName, recordName }) => ({
    title: `You still own ${recordName}’s record`,
    paragraphs: [`The transfer to ${successorName} was stopped.`],
    screen: 'handoff',
  }),
  'ownership_transfer.completed': ({ successorName, recordName }) => ({
    title: `${successorName} now owns ${recordName}’s record`,
    paragraphs: [
      'You allowed this in advance, and there was no objection for 7 days. Your letter of intent is kept in the vault.',
      `To read the record again, ask ${successorName} to invite you.`,
    ],
    screen: 'home',
  }),
};
