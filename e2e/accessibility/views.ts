import { randomUUID } from 'node:crypto';
import { SCOPE_LABELS } from '@kinrelay/shared/records/scopes';
import { updateItemFixture } from '../../apps/server/test/recordFixtures';
import { submitEmailedCode } from '../support/accounts';
import { chooseFiles } from '../support/chooseFiles';

/** Between them, these parts use every kind of field and item card. */
const SAMPLE_SCOPES = [
  'medications',
  'protocols',
  'contacts',
  'coverage',
  'communication',
  'benefits',
];

/**
 * Every screen and dialog, by the user who sees it. A view opens `route`, or else continues from
 * the view above it with its dialog closed. It then runs `act`, presses the buttons in `press`, and
 * is ready when `heading` shows.
 */
export function listViewsByUser(server, { record, users, emptyRecordId, reminderId }) {
  const medication = record.lists.medications.items[0];
  const successor = {
    memberId: record.members.find(({ email }) => email === users.successor.email).id,
  };
  const plan = { planId: record.staffPlans[0].id };
  const card = { documentId: record.documents.find(({ title }) => title === 'Medicaid card').id };
  const emptyRecord = { recordId: emptyRecordId };
  const medicationParams = { scope: 'medications', itemId: medication.id };
  const fillField = (name, text) => (phone) => phone.getByRole('textbox', { name }).fill(text);
  const submitEmail = (name, email) => async (phone) => {
    await fillField(name, email)(phone);
    await submitEmailedCode(phone, server, 'Send code', email);
  };

  async function createDoseConflict(phone) {
    await phone.setAirplaneMode(true);
    await fillField(/^Dose/, '500 mg')(phone);
    await phone.pressButton('Done');
    await updateItemFixture(users.owner, record.id, 'medications', medication.id, { dose: '1 g' });
    await phone.setAirplaneMode(false);
  }

  return {
    signedOut: [
      { heading: 'Kinrelay' },
      { heading: 'Start with your e-mail', press: ['Get started', 'Send code'] },
      {
        heading: 'Check your e-mail',
        act: fillField('E-mail', 'a@example.org'),
        press: ['Send code'],
      },
      { heading: 'Start with your e-mail', press: ['Back'] },
      { heading: 'One more step', act: submitEmail('E-mail', users.worker.email) },
      { heading: 'One more step', press: ['Use my recovery key'] },
      { heading: 'Reset your sign-in', press: ['Use another way', 'I cannot use any of these'] },
      { heading: 'Your reset has started', press: ['Start the reset'] },
      { heading: 'Start with your e-mail', press: ['Done', 'Get started'] },
      { heading: 'What is your name?', act: submitEmail('E-mail', 'lee@example.org') },
      {
        heading: 'Add a second sign-in step',
        act: fillField('Your name', 'Lee'),
        press: ['Continue'],
      },
      { heading: 'Choose a second address', press: ['Use a second e-mail address'] },
      { heading: 'Save your recovery key', act: submitEmail('Second e-mail', 'lee@example.net') },
      { heading: 'Check your copy', press: ['I have saved it', 'Finish'] },
    ],
    invitee: [
      { heading: 'invited you', route: 'Home' },
      { heading: 'Decline this invitation?', press: ['Decline'] },
      { heading: 'Who is this record for?', press: ['New record'] },
      { heading: 'Reminders start with a care record', route: 'Reminders' },
    ],
    worker: [
      { heading: 'Care records', route: 'Home' },
      { heading: 'Care record', route: 'RecordOverview' },
      { heading: 'Friday evening respite', route: 'StaffPlan', params: plan },
      { heading: 'Shift notes', route: 'ShiftNotes', params: plan },
      { heading: 'Not shared with you', route: 'LetterOfIntent' },
      { heading: 'Your access', route: 'Circle' },
      { heading: 'circle?', press: ['Leave this circle'] },
    ],
    successor: [
      { heading: 'Care records', route: 'Home' },
      { heading: 'Need the record now?', route: 'RecordOverview' },
      { heading: 'This is only a practice', route: 'Drill' },
      { heading: 'Can you find the rescue plan?', press: ['Begin'] },
      { heading: 'That was all five', press: Array(5).fill('I found it') },
    ],
    requestingSuccessor: [
      { heading: 'Waiting for Maria Alvarez', route: 'Handoff' },
      { heading: 'Withdraw your request?', press: ['Withdraw request'] },
      { heading: 'Sign out iPhone?', route: 'Devices', press: ['Sign out iPhone'] },
      { heading: 'Restore your personal key', route: 'RestoreKey' },
      { heading: 'Replace your personal key?', press: ['I have lost my recovery key'] },
      {
        heading: 'Confirm that it is you',
        press: ['I have lost my recovery key', 'Replace my key'],
      },
    ],
    releasedSuccessor: [
      { heading: 'Start here', route: 'StartHere' },
      { heading: 'You can read the whole record', route: 'RecordOverview' },
      { heading: 'Take ownership?', press: ['Take ownership'] },
      { heading: 'Diet and nutrition', route: 'RecordScope', params: { scope: 'diet' } },
    ],
    owner: [
      { heading: 'Care records', route: 'Home' },
      { heading: 'Inbox', route: 'Inbox' },
      { heading: 'emergency access', press: [/^Tomas Alvarez.*emergency access/] },
      { heading: 'Readiness checklist', route: 'RecordOverview' },
      { heading: 'Readiness checklist', route: 'RecordOverview', params: emptyRecord },
      { heading: 'Step 6 of 6', press: ['Continue setup', ...Array(5).fill('Continue')] },
      { heading: 'Medications', route: 'RecordSearch', act: fillField('Search', 'seizure') },
      { heading: 'Step 1 of 6', route: 'IntakeWizard', press: Array(5).fill('Back') },
      { heading: 'Remove this photo?', press: ['Remove photo'] },
      { heading: 'Date of birth', press: [/^Date of birth/] },
      { heading: 'Time zone', press: ['Add more detail', /^Time zone/] },
      ...[2, 3, 4, 5, 6].map((step) => ({ heading: `Step ${step} of 6`, press: ['Continue'] })),
      ...SAMPLE_SCOPES.map((scope) => ({
        heading: SCOPE_LABELS[scope],
        route: 'RecordScope',
        params: { scope },
      })),
      { heading: 'Remove this benefit?', press: ['Remove benefit 1'] },
      {
        heading: 'New contact',
        route: 'ItemEditor',
        params: { scope: 'contacts', itemId: randomUUID() },
        press: ['Done'],
      },
      { heading: 'Discard this draft?', act: fillField(/^Name/, 'Lee'), press: ['Discard'] },
      { heading: 'Review 1 of 7', route: 'EssentialsReview' },
      { heading: 'Emergency sheet', route: 'EmergencySheet' },
      { heading: 'Letter of intent', route: 'LetterOfIntent' },

      {
        heading: 'Delete Daniel Alvarez’s record?',
        route: 'RecordOverview',
        press: ['Delete record'],
      },
      { heading: 'Vault', route: 'Vault' },
      { heading: 'Medicaid card', route: 'DocumentPreview', params: card },
      { heading: 'Document details', route: 'DocumentDetails', params: card },
      { heading: 'Linked to', press: [/^Linked to/] },
      { heading: 'Delete this document?', press: ['Delete document'] },
      { heading: 'Add documents', route: 'AddDocuments' },
      { heading: 'Add more', act: (phone) => chooseFiles(phone, /^Files/, { 'IEP.txt': 'Goals' }) },

      { heading: 'Reminders', route: 'Reminders' },
      { heading: 'Who is it for?', press: ['Add reminder'] },
      { heading: 'Reminders', route: 'RecordReminders' },
      {
        heading: 'Delete this reminder?',
        route: 'ReminderEditor',
        params: { reminderId },
        press: ['Delete reminder'],
      },

      { heading: 'Circle', route: 'Circle' },
      { heading: 'Invite someone', route: 'InviteMember' },
      { heading: 'Parts to share', press: [/^Parts to share/] },
      { heading: 'Circle member', route: 'EditMember', params: successor },
      { heading: 'Remove Sofia Alvarez?', press: ['Remove from the circle'] },
      { heading: 'What they will see', route: 'MemberPreview', params: successor },

      { heading: 'Hand-off', route: 'Handoff' },
      { heading: 'Give Tomas Alvarez access?', press: ['Approve'] },
      { heading: 'Pause check-ins', press: ['Pause check-ins'] },
      { heading: 'End Ruth Kowalski', press: ['End access for Ruth Kowalski'] },
      ...['emergency', 'scheduled', 'missed_checkin'].map((trigger) => ({
        heading: /request|date|check-in/i,
        route: 'HandoffRule',
        params: { ...successor, trigger },
      })),
      { heading: 'Turn off this rule?', press: ['Turn off this rule'] },
      { heading: 'Check-in', route: 'CheckIn' },
      { heading: 'Rehearse once a year', route: 'Drill' },
      { heading: 'Activity log', route: 'AuditLog', press: ['Filter'] },
      { heading: 'Upgrade your plan', press: ['Export all'] },

      { heading: 'Staff plans', route: 'StaffPlans' },
      { heading: 'Assign to staff', route: 'AssignStaffPlan', params: plan },
      { heading: 'Edit staff plan', route: 'StaffPlanEditor', params: plan, press: [/^1\. /] },
      { heading: 'Remove this task?', press: ['Remove, task 1'] },
      {
        heading: 'Discard this draft?',
        act: fillField('Plan name', 'Saturday'),
        press: ['Discard draft'],
      },
      { heading: 'Delete this plan?', press: ['Delete plan'] },

      { heading: 'Settings', route: 'Settings' },
      { heading: /^(Sign out\?|Some work has not been sent)/, press: ['Sign out'] },
      { heading: 'Profile', route: 'Profile' },
      { heading: 'Plans', route: 'Plan' },
      { heading: 'Theme and text size', route: 'Appearance' },
      { heading: 'Export data', route: 'DataExport' },
      { heading: 'Contact support', route: 'Support' },
      { heading: 'Delete account', route: 'DeleteAccount' },
      { heading: 'Delete your account?', press: ['Delete my account'] },
      { heading: 'How you sign in', route: 'Security' },
      { heading: 'Change your sign-in address', route: 'SignInAddress' },
      { heading: 'Choose a second address', route: 'SecondAddress' },
      { heading: 'No passkeys yet', route: 'Passkeys' },
      { heading: 'Signed-in phones', route: 'Devices' },
      { heading: 'Save your recovery key', route: 'NewRecoveryKey' },
      { heading: 'First, confirm your e-mail', route: 'ResetSignIn' },
      { heading: 'Welcome back', route: 'SignIn' },

      { heading: 'All changes are synced', route: 'SyncStatus' },
      { heading: 'Edit medication', route: 'ItemEditor', params: medicationParams },
      { heading: /^Delete .*\?/, press: ['Delete medication'] },
      { heading: 'To decide', act: createDoseConflict, press: ['1 change needs your decision'] },
      { heading: 'History', route: 'ItemHistory', params: medicationParams },
      { heading: 'Restore this?', press: [/^Undo this change/] },

      // These come last, because a reminder with unsaved changes blocks navigation.
      { heading: 'Reminder', route: 'ReminderEditor', press: ['Save reminder'] },
      { heading: 'Link to', press: [/^Linked to/] },
      {
        heading: 'Leave without saving?',
        act: fillField('What is it for?', 'Dentist'),
        press: ['Back'],
      },
    ],
  };
}
