import { randomUUID } from 'node:crypto';
import { listFieldDifferences } from '@kinrelay/shared/sync/fieldDifferences';
import { needsDecision } from '@kinrelay/shared/sync/queuedEdits';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import {
  createMemberFixture,
  createOwnerFixture,
  setSubscriptionFixture,
} from '../../../test/fixtures';
import { addItemFixture, fetchRecord } from '../../../test/recordFixtures';
import { NETWORK_FAULTS, SimulatedPhone } from '../../../test/SimulatedPhone';

const server = await createTestServer();

const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 30 };

/** Each builder returns an edit of what `record` shows, or nothing when there is no such item. */
const EDIT_BUILDERS = {
  addMedication: ({ text }) => ({
    type: 'createItem',
    scope: 'medications',
    itemId: randomUUID(),
    fields: { name: text, kind: 'scheduled' },
  }),
  changeDose: (input) => buildMedicationUpdate('dose', input),
  changeSchedule: (input) => buildMedicationUpdate('schedule', input),
  deleteMedication: ({ medication }) =>
    medication && {
      type: 'deleteItem',
      scope: 'medications',
      itemId: medication.id,
      baseFields: medication.fields,
    },
  changeRules: ({ routines, text }) => buildRoutinesUpdate(routines, 'householdRules', text),
  addStep: ({ routines, text }) =>
    buildRoutinesUpdate(routines, 'dailySteps', [
      ...(routines.dailySteps ?? []),
      { id: randomUUID(), activity: text },
    ]),
  changeStep: ({ routines, text }) =>
    routines.dailySteps &&
    buildRoutinesUpdate(
      routines,
      'dailySteps',
      routines.dailySteps.with(0, { ...routines.dailySteps[0], activity: text })
    ),
};

function buildMedicationUpdate(key, { medication, text }) {
  return (
    medication && {
      type: 'updateItem',
      scope: 'medications',
      itemId: medication.id,
      baseFields: { [key]: medication.fields[key] },
      fields: { [key]: text },
    }
  );
}

function buildRoutinesUpdate(routines, key, value) {
  return {
    type: 'updateForm',
    scope: 'routines',
    baseFields: { [key]: routines[key] },
    fields: { [key]: value },
  };
}

const stepsArbitrary = fc.array(
  fc.record({
    phoneIndex: fc.nat(1),
    action: fc.oneof(
      { weight: 10, arbitrary: fc.constantFrom(...Object.keys(EDIT_BUILDERS)) },
      { weight: 6, arbitrary: fc.constant('sync') },
      { weight: 3, arbitrary: fc.constantFrom('restart', 'toggleNetwork', 'syncWhileLapsed') }
    ),
    itemIndex: fc.nat(1),
    faults: fc.array(fc.constantFrom(...NETWORK_FAULTS), { maxLength: 3 }),
  }),
  { minLength: 25, maxLength: 40 }
);

async function runStep(owner, phone, { action, itemIndex, faults }, text) {
  if (action === 'sync') {
    await phone.sync(faults);
  } else if (action === 'restart') {
    phone.restart();
  } else if (action === 'toggleNetwork') {
    phone.isOnline = !phone.isOnline;
  } else if (action === 'syncWhileLapsed') {
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });
    await phone.sync(faults);
    await setSubscriptionFixture(server, owner);
  } else {
    const { lists, forms } = phone.getRecord();
    const medication = lists.medications.items[itemIndex];
    const edit = EDIT_BUILDERS[action]({
      medication,
      routines: forms.routines?.fields ?? {},
      text,
    });
    if (edit) {
      await phone.enqueueEdit(edit);
    }
  }
}

/** Runs `steps` on two phones, then reconnects both and syncs until they have seen everything. */
async function runScenario(steps) {
  const { owner, recordId } = await createOwnerFixture(server);
  const contributor = await createMemberFixture(server, recordId, {
    role: 'contributor',
    grants: ['medications:write', 'routines:write'],
  });
  await addItemFixture(owner, recordId, 'medications', { name: 'Lamotrigine', kind: 'scheduled' });
  const phones = [owner, contributor].map((client) => new SimulatedPhone(client, recordId));
  await Promise.all(phones.map((phone) => phone.sync()));

  for (const [index, step] of steps.entries()) {
    await runStep(owner, phones[step.phoneIndex], step, `typed in step ${index}`);
  }
  for (const phone of [...phones, ...phones]) {
    phone.isOnline = true;
    await phone.sync();
  }
  return { owner, recordId, phones };
}

/** Every typed text is unique, so it identifies its edit. */
function listTypedValues({ baseFields = {}, fields = {} }) {
  return listFieldDifferences({ baseFields, fields }).filter(({ value }) =>
    value?.startsWith('typed')
  );
}

async function listAppliedValues({ owner, recordId }) {
  const responses = await Promise.all(
    ['medications', 'routines'].map((scope) =>
      owner.get(`/records/${recordId}/history?scope=${scope}`)
    )
  );
  return responses.flatMap((response) => response.json().versions).flatMap(listTypedValues);
}

function sortByValue(differences) {
  return differences.toSorted((left, right) => left.value.localeCompare(right.value));
}

it('converges on two phones despite lost responses, restarts and reconnections', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { owner, recordId, phones } = await runScenario(steps);

      const { lists, forms } = await fetchRecord(owner, recordId);
      for (const phone of phones) {
        expect(phone.getRecord().lists.medications).toEqual(lists.medications);
        expect(phone.getRecord().forms.routines).toEqual(forms.routines);
      }
    }),
    PROPERTY_OPTIONS
  );
});

it('applies each edit once over the value that its author saw, or holds it for a decision', async () => {
  const heldStates = new Set();

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const scenario = await runScenario(steps);

      const submittedEntries = scenario.phones.flatMap((phone) => phone.submittedEntries);
      const heldEntries = scenario.phones.flatMap((phone) => phone.entries.filter(needsDecision));
      heldEntries.forEach(({ status }) => heldStates.add(status.state));
      const heldValues = heldEntries.flatMap(({ edit }) => listTypedValues(edit));
      expect(sortByValue([...(await listAppliedValues(scenario)), ...heldValues])).toEqual(
        sortByValue(submittedEntries.flatMap(({ edit }) => listTypedValues(edit)))
      );
    }),
    PROPERTY_OPTIONS
  );

  expect(heldStates).toEqual(new Set(['conflicted', 'refused']));
});
