import { randomUUID } from 'node:crypto';
import type { DemoAccount } from '@kinrelay/shared/dev/demoAccounts';
import type { EditRequest } from '@kinrelay/shared/sync/editRequest';
import type { FastifyInstance } from 'fastify';
import { runInTransaction } from '../../src/database/runInTransaction';
import type { Dependencies } from '../../src/dependencies';
import { createSession } from '../../src/features/auth/createSession';
import { createEnrolledUser, type EnrolledUser } from '../createEnrolledUser';

export interface DemoUser extends EnrolledUser {
  token: string;
  /** Calls the API as this user. Throws unless the request succeeds. */
  sendRequest<Body>(request: EditRequest): Promise<Body>;
}

export async function createDemoUser(
  app: FastifyInstance,
  dependencies: Dependencies,
  account: DemoAccount
): Promise<DemoUser> {
  const user = await createEnrolledUser(dependencies, { ...account, timeZone: 'America/Chicago' });
  const token = await runInTransaction(dependencies, (context) =>
    createSession(context, { userId: user.id, deviceName: 'iPhone', hasPassedSecondFactor: true })
  );

  async function sendRequest<Body>({ method, url, data }: EditRequest): Promise<Body> {
    const headers = { authorization: `Bearer ${token}`, 'idempotency-key': randomUUID() };
    const response = await app.inject({ method, url, headers, payload: data });
    if (response.statusCode >= 300) {
      throw new Error(`${method} ${url} returned ${response.statusCode}: ${response.body}`);
    }
    return JSON.parse(response.body || 'null');
  }
  return { ...user, token, sendRequest };
}
