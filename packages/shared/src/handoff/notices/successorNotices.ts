import type { NoticeTemplate, NoticeTemplates } from './noticeTypes';

function createReleaseTemplate(getCause: (ownerName: string) => string): NoticeTemplate {
  return ({ ownerName, recordName }) => ({
    title: `You can now read ${recordName}’s record`,
    paragraphs: [
      getCause(ownerName),
      'Sign in to Kinrelay on any phone and open “Start here”. It shows what matters today and whom to call.',
    ],
    screen: 'startHere',
  });
}

export const SUCCESSOR_NOTICES: NoticeTemplates = {
  'handoff_rule.pending': ({ ownerName, recordName, deadline }) => ({
    title: `${ownerName} has missed a check-in`,
    paragraphs: [
      `Please try to reach ${ownerName}, and make sure that ${recordName} is safe.`,
      `Unless ${ownerName} checks in, you can read the whole record from ${deadline}.`,
    ],
    screen: 'record',
  }),
  'handoff_rule.rearmed': ({ ownerName, recordName }) => ({
    title: `${ownerName} has responded`,
    paragraphs: [`The hand-off of ${recordName}’s record has stopped. You do not need to act.`],
    screen: 'record',
  }),
  'handoff_rule.released': createReleaseTemplate(
    (ownerName) => `A hand-off rule that ${ownerName} set has taken effect.`
  ),
  'handoff.interrupted': ({ ownerName, recordName, deadline }) => ({
    title: `An update on the hand-off of ${recordName}’s record`,
    paragraphs: [
      `Kinrelay was unavailable for a while, so ${ownerName} has been told again and has until ${deadline} to respond.`,
    ],
    screen: 'record',
  }),
  'handoff.tested': ({ ownerName, recordName }) => ({
    title: `Test: ${ownerName} is checking that Kinrelay can reach you`,
    paragraphs: [
      'This is only a test. Nothing has happened and your access has not changed.',
      `You will get a message like this if ${recordName}’s record is handed to you. Please tell ${ownerName} that it arrived.`,
    ],
    screen: 'record',
  }),
  'handoff.access_ended': ({ ownerName, recordName }) => ({
    title: `${ownerName} has ended your full access`,
    paragraphs: [`You are still a successor for ${recordName}.`],
    screen: 'record',
  }),
  'emergency_request.approved': createReleaseTemplate(
    (ownerName) => `${ownerName} approved your emergency request.`
  ),
  'emergency_request.auto_released': createReleaseTemplate(
    (ownerName) => `${ownerName} did not reply to your emergency request within 72 hours.`
  ),
  'emergency_request.denied': ({ ownerName, recordName }) => ({
    title: `${ownerName} denied your emergency request`,
    paragraphs: [`You are still a successor for ${recordName}, and you can ask again.`],
    screen: 'record',
  }),
  'emergency_request.auto_denied': ({ ownerName, recordName }) => ({
    title: 'Your emergency request was denied',
    paragraphs: [
      `${ownerName} did not reply within 72 hours, and had chosen to deny requests that get no reply.`,
      `If you think ${recordName} or ${ownerName} is in danger, call emergency services.`,
    ],
    screen: 'record',
  }),
  'ownership_transfer.cancelled': ({ ownerName, recordName }) => ({
    title: `${ownerName} still owns ${recordName}’s record`,
    paragraphs: ['The transfer of ownership to you was stopped.'],
    screen: 'record',
  }),
  'ownership_transfer.completed': ({ ownerName, recordName }) => ({
    title: `You now own ${recordName}’s record`,
    paragraphs: [
      'Please name the next successor, so that someone can step in for you.',
      `Dates and check-in rules that ${ownerName} set are turned off; set your own in Hand-off. Their letter of intent is kept in the vault.`,
    ],
    screen: 'circle',
  }),
};
