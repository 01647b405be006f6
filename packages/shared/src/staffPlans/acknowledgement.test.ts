import { expect, it } from 'vitest';
import { buildForm, buildId, buildList, buildRecordSnapshot } from '../../test/buildRecordSnapshot';
import {
  buildAcknowledgement,
  buildAssignment,
  buildStaffPlan,
} from '../../test/staffPlanBuilders';
import { getAcknowledgementStatus } from './acknowledgement';

const medicationId = buildId();

function buildRecord({ medication, lists, ...overrides } = {}) {
  const fields = { name: 'Levetiracetam', kind: 'scheduled', dose: '500 mg', ...medication };
  const medications = { items: [{ id: medicationId, ...buildForm(fields) }], isNoneKnown: false };
  return buildRecordSnapshot({ lists: { medications, ...lists }, ...overrides });
}

const plan = buildStaffPlan();
const assignment = buildAssignment({ acknowledgement: buildAcknowledgement(buildRecord(), plan) });

it('is unread before the first acknowledgement', () => {
  expect(getAcknowledgementStatus(buildRecord(), plan, buildAssignment())).toEqual({
    state: 'unread',
  });
});

it.each([
  ['Medications: Levetiracetam', { medication: { dose: '750 mg' } }],
  ['Medications: something was taken off the list', { medication: { isStopped: true } }],
  ['Allergies: Latex', { lists: { allergies: buildList({ substance: 'Latex' }) } }],
  ['Allergies', { lists: { allergies: { items: [], isNoneKnown: true } } }],
  ['Safety', { forms: { safety: buildForm({ choking: false }) } }],
  ['Photo', { photoDocId: buildId() }],
])('reports the change "%s"', (expectedLabel, changes) => {
  const status = getAcknowledgementStatus(buildRecord(changes), plan, assignment);

  expect(status).toEqual({ state: 'changed', changeLabels: [expectedLabel] });
});

it('reports a new order of tasks', () => {
  const fields = { ...plan.fields, tasks: [...plan.fields.tasks].reverse() };

  const status = getAcknowledgementStatus(buildRecord(), { ...plan, fields }, assignment);

  expect(status).toEqual({ state: 'changed', changeLabels: ['Tasks'] });
});

it.each([
  ['a refill date', { medication: { refillDue: '2027-04-01' } }],
  ['a blank field', { medication: { instructions: '' } }],
  ['the trust', { forms: { trust: buildForm({ trustStatus: 'funded' }) } }],
  ['a pharmacy', { lists: { contacts: buildList({ kind: 'pharmacy', name: 'Corner' }) } }],
])('stays current after a change to %s', (_description, changes) => {
  expect(getAcknowledgementStatus(buildRecord(changes), plan, assignment).state).toBe('current');
});
