import { expect, it } from 'vitest';
import { buildForm, buildId, buildList, buildRecordSnapshot } from '../../test/buildRecordSnapshot';
import { findSection, listSectionTexts } from '../../test/exportBuilders';
import { buildReminder } from '../../test/reminderBuilders';
import { buildStartHereGuide } from './startHere';

function listGuideTexts(overrides, sectionKey) {
  const guide = buildStartHereGuide(buildRecordSnapshot(overrides), '2027-03-01');
  return listSectionTexts(findSection(guide, sectionKey));
}

it('lists open deadlines that are overdue or at most 60 days away', () => {
  const reminders = [
    buildReminder({ title: 'Day 61', dueOn: '2027-05-01' }),
    buildReminder({ title: 'Day 60', dueOn: '2027-04-30' }),
    buildReminder({ title: 'Completed', dueOn: '2027-03-02', done: true }),
    buildReminder({ title: 'Refill', dueOn: '2027-02-20' }),
  ];

  const texts = listGuideTexts({ reminders }, 'deadlines');

  expect(texts).toEqual(['Refill', 'Overdue since February 20, 2027', 'Day 60', 'April 30, 2027']);
});

it('lists only emergency contacts, in calling order', () => {
  const contacts = buildList(
    { kind: 'pharmacy', name: 'Corner Pharmacy' },
    { kind: 'emergency', name: 'Ruth', callOrder: 'second' },
    { kind: 'emergency', name: 'Sofia', callOrder: 'first' }
  );

  const texts = listGuideTexts({ lists: { contacts } }, 'contacts');

  expect(texts).toEqual(['Sofia', 'Call first', 'Ruth', 'Call second']);
});

it('lists a task with no timeframe last', () => {
  const handoffTasks = [
    { id: buildId(), description: 'Cancel the gym' },
    { id: buildId(), description: 'Meet the van', timeframe: 'immediately' },
  ];

  const texts = listGuideTexts({ forms: { future: buildForm({ handoffTasks }) } }, 'tasks');

  expect(texts).toEqual(['Right away', 'Meet the van', 'Later', 'Cancel the gym']);
});
