import { runInTransaction } from '../src/database/runInTransaction';
import { enqueueNotification } from '../src/features/notifications/enqueueNotification';

/** Enqueues an access notification for `user` and returns its id. */
export function createNotificationFixture(server, user, overrides = {}) {
  return runInTransaction(server.dependencies, (context) =>
    enqueueNotification(context, {
      recipient: { userId: user.id },
      category: 'access',
      kind: 'record_read',
      title: 'Sofia viewed Daniel’s record',
      paragraphs: ['There is nothing you need to do.'],
      linkPath: 'inbox',
      ...overrides,
    })
  );
}
