import { beforeAll, expect, it } from 'vitest';
import { generateEmail, passFirstCode } from '../authFixtures';
import { listVisibleDocuments } from '../documentFixtures';
import { listNotificationKinds } from '../fixtures';
import { fetchRecord } from '../recordFixtures';
import { createDeployment } from './createDeployment';
import { hashContent, RECORD_TEXT } from './recordWorkload';
import { runFaultScenario } from './runFaultScenario';

const deployment = await createDeployment();
const { processGroup, queryRows, mailbox, keyRing } = deployment;
let medications, uploads, handoffs;

beforeAll(async () => {
  ({ medications, uploads, handoffs } = await runFaultScenario(deployment));
});

function listAuditEvents(target, actionPattern) {
  return queryRows('SELECT at FROM audit_events WHERE target = $1 AND action LIKE $2', [
    target,
    actionPattern,
  ]);
}

function listLogLines() {
  return processGroup.processes.flatMap(({ log }) => log.split('\n'));
}

it('keeps the last acknowledged dose of every medication', async () => {
  for (const { owner, recordId, id, doses } of medications) {
    const { items } = (await fetchRecord(owner, recordId)).lists.medications;

    expect(items.find((item) => item.id === id).fields.dose).toBe(doses.at(-1));
  }
});

it('applies every edit exactly once', async () => {
  for (const { id, doses } of medications) {
    expect(await listAuditEvents(id, 'item.%')).toHaveLength(doses.length);
  }
});

it('returns the bytes of every acknowledged clean upload', async () => {
  for (const { owner, id, contentHash } of uploads.filter((upload) => !upload.isInfected)) {
    const response = await owner.get(`/documents/${id}/file`);

    expect(hashContent(response.rawPayload)).toBe(contentHash);
  }
});

it('applies every upload exactly once', async () => {
  for (const { id } of uploads) {
    expect(await listAuditEvents(id, 'document.uploaded')).toHaveLength(1);
  }
});

it('rejects every infected upload', async () => {
  for (const { owner, recordId, id } of uploads.filter((upload) => upload.isInfected)) {
    const documents = await listVisibleDocuments(owner, recordId);

    expect(documents.find((document) => document.id === id).scanState).toBe('rejected');
  }
});

it('leaves no orphaned file', async () => {
  const rows = await queryRows('SELECT file_key FROM documents WHERE file_key IS NOT NULL');

  expect(await deployment.bucket.listFileKeys()).toEqual(rows.map((row) => row.file_key).sort());
});

it('releases every unanswered hand-off', async () => {
  for (const handoff of handoffs.unansweredHandoffs) {
    expect(await handoff.isReleased()).toBe(true);
  }
});

it('releases no hand-off twice', async () => {
  for (const { successor } of handoffs.unansweredHandoffs) {
    expect(await listAuditEvents(successor.memberId, '%released')).toHaveLength(1);
  }
});

it('releases no hand-off before its deadline', async () => {
  for (const { successor } of handoffs.unansweredHandoffs) {
    const deadline = handoffs.deadlineByMemberId.get(successor.memberId);

    const [release] = await listAuditEvents(successor.memberId, '%released');

    expect(release.at.getTime()).toBeGreaterThanOrEqual(deadline.getTime());
  }
});

it('releases no hand-off that the owner denied', async () => {
  for (const handoff of handoffs.deniedHandoffs) {
    expect(await handoff.isReleased()).toBe(false);
  }
});

it('notifies the owner and the successor once of every release', async () => {
  const users = handoffs.unansweredHandoffs.flatMap(({ owner, successor }) => [owner, successor]);

  for (const user of users) {
    const kinds = await listNotificationKinds(deployment, user);

    expect(kinds.filter((kind) => kind.endsWith('released'))).toHaveLength(1);
  }
});

it('e-mails every notice, and a hand-off notice to both addresses', async () => {
  // The scenario ends with no pending e-mail, so a notice that has one is from after it.
  const notices = await queryRows(`
    SELECT notifications.id, notifications.content, category, users.email, second_email
    FROM notifications JOIN users ON users.id = user_id
    WHERE digest_id IS NULL AND notifications.id NOT IN (SELECT notification_id FROM pending_emails)`);

  expect(notices.length).toBeGreaterThan(handoffs.unansweredHandoffs.length);
  for (const notice of notices) {
    const addresses =
      notice.category === 'handoff' ? [notice.email, notice.second_email] : [notice.email];
    for (const address of addresses) {
      const subjects = mailbox.getMessages(address).map((message) => message.subject);
      expect(subjects).toContain(keyRing.decrypt(notice).title);
    }
  }
});

it('returns no server error but 503', () => {
  const statusCodes = processGroup.retriedResponses.map((response) => response.statusCode);

  expect(new Set(statusCodes)).toEqual(new Set([503]));
});

it('has no process that exited by itself', () => {
  const crashedProcesses = processGroup.processes.filter(({ hasCrashed }) => hasCrashed);

  expect(crashedProcesses.map(({ log }) => log)).toEqual([]);
});

it.each([
  ['record content', () => Object.values(RECORD_TEXT)],
  ['e-mail address', () => ['@example.org', '@example.net']],
  ['session token', () => medications.map(({ owner }) => owner.token)],
  ['content key', () => [deployment.environment.CONTENT_KEYS]],
])('logs no %s', (_description, listSecrets) => {
  const secrets = listSecrets();

  const lines = listLogLines().filter((line) => secrets.some((secret) => line.includes(secret)));

  expect(lines).toEqual([]);
});

it('logs no sign-in code', async () => {
  await passFirstCode(deployment, generateEmail());
  const codes = mailbox.messages.flatMap((message) => message.code ?? []);
  const codePattern = new RegExp(`(?<!"pid":)\\b(${codes.join('|')})\\b`);

  expect(listLogLines().filter((line) => codePattern.test(line))).toEqual([]);
});
