import fc from 'fast-check';
import { generateEmail } from '../authFixtures';
import { createOwnerFixture } from '../fixtures';
import { FAULTS, startRole } from './faults';
import { HandoffWorkload } from './HandoffWorkload';
import { editMedication, uploadFiles } from './recordWorkload';
import { waitForScans } from './scanFixtures';
import { waitUntil } from './waitUntil';

const SEED = Number(process.env.FAULT_SEED ?? 1);

const repeatArbitrary = (arbitrary, count) =>
  fc.array(arbitrary, { minLength: count, maxLength: count });
const doseAmountsArbitrary = fc.uniqueArray(fc.nat(999), { minLength: 4, maxLength: 8 });
const fileArbitrary = fc.record({
  sizeBytes: fc.integer({ min: 100, max: 300_000 }),
  isInfected: fc.constantFrom(false, false, false, false, true),
});
const loadArbitrary = fc.record({
  doseAmountsByEditor: repeatArbitrary(doseAmountsArbitrary, 4),
  filesByUploader: repeatArbitrary(repeatArbitrary(fileArbitrary, 4), 2),
});
const planArbitrary = fc.record({
  faults: fc.shuffledSubarray(FAULTS, { minLength: FAULTS.length }),
  loads: repeatArbitrary(loadArbitrary, FAULTS.length),
});

/** Editors and uploaders work on one record concurrently, while hand-offs start on others. */
async function runLoad(deployment, handoffs, { doseAmountsByEditor, filesByUploader }) {
  const record = await createOwnerFixture(deployment);
  const [medications, uploads] = await Promise.all([
    Promise.all(doseAmountsByEditor.map((doseAmounts) => editMedication(record, doseAmounts))),
    Promise.all(filesByUploader.map((files) => uploadFiles(record, files))),
    deployment.createClient().post('/auth/start', { email: generateEmail() }),
    handoffs.startHandoffs(),
  ]);
  return { medications, uploads: uploads.flat() };
}

/** Waits until the jobs have nothing left to do. Retry delays and reservations are skipped. */
async function waitForIdleJobs(deployment, handoffs) {
  const { queryRows } = deployment;
  await waitForScans(deployment);
  await queryRows(
    `UPDATE stored_files SET reserved_until = 'epoch' WHERE reserved_until IS NOT NULL`
  );
  await waitUntil(async () => {
    await handoffs.shortenDeadlines();
    await queryRows(`UPDATE pending_emails SET due_at = 'epoch' WHERE due_at > 'epoch'`);
    const pendingRows = await queryRows(`
      SELECT FROM handoff_rules WHERE next_evaluation_at IS NOT NULL
      UNION ALL SELECT FROM emergency_requests WHERE next_evaluation_at IS NOT NULL
      UNION ALL SELECT FROM stored_files WHERE document_id IS NULL
      UNION ALL SELECT FROM pending_emails`);
    return pendingRows.length === 0;
  });
}

/** Injects each fault into a round of load, and returns what the server acknowledged. */
export async function runFaultScenario(deployment) {
  const [{ faults, loads }] = fc.sample(planArbitrary, { seed: SEED, numRuns: 1, unbiased: true });
  await Promise.all([startRole(deployment, 'api'), startRole(deployment, 'worker')]);
  const handoffs = new HandoffWorkload(deployment);

  const rounds = [];
  for (const [index, { trigger, injectFault }] of faults.entries()) {
    const triggerTraffic = deployment.proxies[trigger.service].waitForTraffic(trigger.pattern);
    const [round] = await Promise.all([
      runLoad(deployment, handoffs, loads[index]),
      triggerTraffic.then(() => injectFault(deployment)),
    ]);
    rounds.push(round);
  }
  await waitForIdleJobs(deployment, handoffs);

  return {
    handoffs,
    medications: rounds.flatMap((round) => round.medications),
    uploads: rounds.flatMap((round) => round.uploads),
  };
}
