import { randomUUID } from 'node:crypto';
import { DEMO_ACCOUNTS } from '@kinrelay/shared/dev/demoAccounts';
import { DEMO_STAFF_PLAN } from '@kinrelay/shared/dev/demoStaffPlan';
import type { Grant } from '@kinrelay/shared/members/grants';
import type { MemberRole } from '@kinrelay/shared/members/memberSchemas';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../src/dependencies';
import { createDemoUser, type DemoUser } from './createDemoUser';
import { seedDemoDocuments } from './seedDemoDocuments';
import { buildKeyDelivery, seedDemoRecord } from './seedDemoRecord';

export interface DemoFamily {
  recordId: string;
  owner: DemoUser;
  successor: DemoUser;
  worker: DemoUser;
}

async function addMember(
  owner: DemoUser,
  recordId: string,
  user: DemoUser,
  access: { role: MemberRole; grants: Grant[] }
): Promise<string> {
  const { id } = await owner.sendRequest<{ id: string }>({
    method: 'POST',
    url: `/records/${recordId}/members`,
    data: { email: user.email, ...access },
  });
  await user.sendRequest({ method: 'POST', url: `/invitations/${id}/accept` });
  return id;
}

/** Creates an Emergency-ready record with a successor on a check-in rule and a respite worker. */
export async function seedDemoFamily(
  app: FastifyInstance,
  dependencies: Dependencies
): Promise<DemoFamily> {
  const owner = await createDemoUser(app, dependencies, DEMO_ACCOUNTS.owner);
  const successor = await createDemoUser(app, dependencies, DEMO_ACCOUNTS.successor);
  const worker = await createDemoUser(app, dependencies, DEMO_ACCOUNTS.worker);
  const recordKey = await seedDemoRecord(owner, dependencies.clock.now());
  const { recordId } = recordKey;
  const recordUrl = `/records/${recordId}`;
  await seedDemoDocuments(owner, recordId);

  const successorId = await addMember(owner, recordId, successor, {
    role: 'successor',
    grants: [],
  });
  await owner.sendRequest({
    method: 'PUT',
    url: `${recordUrl}/key/copies/${successor.id}`,
    data: await buildKeyDelivery(recordKey, successor),
  });
  await owner.sendRequest({
    method: 'POST',
    url: `${recordUrl}/successors/${successorId}/rules`,
    data: { trigger: 'missed_checkin', intervalDays: 7, graceDays: 2 },
  });

  const workerId = await addMember(owner, recordId, worker, { role: 'viewer', grants: [] });
  const planUrl = `${recordUrl}/staff-plans/${randomUUID()}`;
  await owner.sendRequest({
    method: 'PUT',
    url: planUrl,
    data: { fields: DEMO_STAFF_PLAN, baseVersion: 0 },
  });
  await owner.sendRequest({ method: 'PUT', url: `${planUrl}/assignments/${workerId}` });
  return { recordId, owner, successor, worker };
}
