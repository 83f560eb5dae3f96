import { assertNotFrozen } from '../auth/permissions.js';
import { createDeletionService } from './deletionService.js';

export function createDeletionFeature(context) {
  const service = createDeletionService(context);
  return {
    service,
    handlers: {
      requestDeletion: ({ session }) => service.requestDeletion(session.userId),
      async cancelDeletion({ session }) {
        await service.cancelDeletion(session.userId);
        return context.services.accounts.getAccount(session);
      },
      forfeitDust({ session, body }) {
        assertNotFrozen(session);
        return service.forfeitDust(session.userId, body);
      },
    },
    jobs: { purge_due_users: service.purgeDueUsers },
    schedules: { purge_due_users: '20 * * * *' },
  };
}
